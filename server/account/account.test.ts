import { submitForm } from '../../dev/server/sign-in-client';
import {
  buildShaveChange,
  buildSyncRequest,
  createJpeg,
  createPhotoKey,
} from '../../test/support/sync-builders';
import { createEmail, setUpTestServer } from '../../test/support/test-server';

const server = setUpTestServer();

const createAccountWithData = async () => {
  const session = await server.signIn();
  const photoKey = createPhotoKey();
  const request = buildSyncRequest([buildShaveChange({ photoKey })]);
  await server.backend.exchangeChanges(session.token, request);
  await server.backend.uploadPhoto(session.token, photoKey, await createJpeg());
  const [{ id }] = await server.runSql(`select id from users where email = '${session.email}'`);
  return { ...session, id };
};

const requestDeletion = (email) => submitForm(`${server.url}/account/delete`, { email });

const deleteOnTheWeb = async ({ email }) =>
  submitForm((await requestDeletion(email)).url, { code: server.readCode(email) });

test.each([
  ['the app', ({ token }) => server.backend.deleteAccount(token)],
  ['the web page', deleteOnTheWeb],
])('deleting from %s leaves no row of the account', async (_origin, deleteAccount) => {
  const account = await createAccountWithData();
  expect(await server.dumpDatabase()).toContain(account.id);
  await deleteAccount(account);

  const dump = await server.dumpDatabase();
  expect(dump).not.toContain(account.id);
  expect(dump).not.toContain(account.email);
});

test('the web page deletes nothing without the mailed code', async () => {
  const account = await createAccountWithData();
  const codePage = await requestDeletion(account.email);
  await submitForm(codePage.url, { code: '00000000' });
  expect(await server.dumpDatabase()).toContain(account.id);
});

test('the mail says that its code deletes the account', async () => {
  await requestDeletion(createEmail());
  expect(server.mailer.sent[0].subject).toBe(
    'Your code to delete your Third Pass account for good',
  );
});

test('the web page does not reveal whether an address had an account', async () => {
  const readFinalPage = async (email) => (await deleteOnTheWeb({ email })).text.replace(email, '');
  const { email } = await server.signIn();
  expect(await readFinalPage(createEmail())).toBe(await readFinalPage(email));
});
