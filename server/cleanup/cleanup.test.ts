import { createSignInRequest, submitForm } from '../../dev/server/sign-in-client';
import {
  buildShaveChange,
  buildSyncRequest,
  createJpeg,
  createPhotoKey,
} from '../../test/support/sync-builders';
import { DAY, HOUR } from '../../test/support/test-clock';
import { createEmail, setUpTestServer } from '../../test/support/test-server';
import { openDatabase } from '../database/open-database';
import { deleteExpiredRows } from './cleanup';

const server = setUpTestServer();

const cleanUpAfter = async (duration) => {
  server.clock.advanceBy(duration);
  const db = await openDatabase(server.databaseUrl, () => {});
  await deleteExpiredRows({ db, clock: server.clock });
  await db.$client.end();
};

test('an abandoned sign-in leaves no address behind once it has expired', async () => {
  const email = createEmail();
  await server.issueGrant(email);
  await submitForm(createSignInRequest(server.url).url, { email });

  await cleanUpAfter(1);
  expect(await server.dumpDatabase()).toContain(email);
  await cleanUpAfter(HOUR);
  expect(await server.dumpDatabase()).not.toContain(email);
  expect(await server.runSql('table rate_limits')).toEqual([]);
});

test('an upload goes after a day unless a record refers to it', async () => {
  const { token } = await server.signIn();
  const photoKey = createPhotoKey();
  await server.backend.exchangeChanges(token, buildSyncRequest([buildShaveChange({ photoKey })]));
  await server.backend.uploadPhoto(token, photoKey, await createJpeg());
  await server.backend.uploadPhoto(token, createPhotoKey(), await createJpeg());

  await cleanUpAfter(DAY);
  expect(await server.runSql('select key from photos')).toHaveLength(2);
  await cleanUpAfter(1);
  expect(await server.runSql('select key from photos')).toEqual([{ key: photoKey }]);
});
