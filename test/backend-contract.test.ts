import { MAX_CHANGES_PER_PAGE, MAX_NOTES_LENGTH, MAX_PHOTO_BYTES } from '@third-pass/protocol';
import { BACKEND_HOSTS } from './support/backend-hosts';
import {
  buildItemChange,
  buildShaveChange,
  buildSyncRequest,
  createJpeg,
  createPhotoKey,
  editChange,
  toBase64,
} from './support/sync-builders';
import { createEmail } from './support/test-server';

const expectFailure = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

describe.each(BACKEND_HOSTS)('%s', (_name, startHost) => {
  let host;
  let user;

  const signIn = async (email = createEmail()) => {
    const { backend } = host;
    const { token } = await backend.createSession(await host.issueGrant(email));
    return {
      email,
      token,
      sync: (changes?, cursor?) =>
        backend.exchangeChanges(token, buildSyncRequest(changes, cursor)),
      syncPreferences: async (preferences) =>
        (await backend.exchangeChanges(token, { ...buildSyncRequest(), preferences })).preferences,
      getMediaStatus: () => backend.getMediaStatus(token),
      uploadPhoto: (key, bytes) => backend.uploadPhoto(token, key, bytes),
      downloadPhoto: (key) => backend.downloadPhoto(token, key).then(toBase64),
    };
  };

  beforeAll(async () => {
    host = await startHost();
  });
  beforeEach(async () => {
    user = await signIn();
  });
  afterAll(() => host?.close());

  describe('sessions', () => {
    test('a grant gives a session for its address', async () => {
      const session = await host.backend.createSession(await host.issueGrant(user.email));
      expect(session).toEqual({ email: user.email, token: expect.any(String) });
    });

    test('a grant works once', async () => {
      const grant = await host.issueGrant(user.email);
      await host.backend.createSession(grant);
      await expectFailure(host.backend.createSession(grant), 'refused');
    });

    test('a revoked token is refused by every call', async () => {
      await host.backend.revokeSession(user.token);
      await expectFailure(user.sync(), 'unauthorized');
      await expectFailure(user.getMediaStatus(), 'unauthorized');
      await expectFailure(user.uploadPhoto(createPhotoKey(), await createJpeg()), 'unauthorized');
      await expectFailure(user.downloadPhoto(createPhotoKey()), 'unauthorized');
      await expectFailure(host.backend.deleteAccount(user.token), 'unauthorized');
    });

    test("signing out leaves the user's other session and their data", async () => {
      const change = buildItemChange();
      const otherSession = await signIn(user.email);
      await user.sync([change]);
      await host.backend.revokeSession(user.token);
      expect((await otherSession.sync()).changes).toEqual([change]);
    });

    test('deleting the account ends all its sessions', async () => {
      const otherSession = await signIn(user.email);
      await host.backend.deleteAccount(user.token);
      await expectFailure(otherSession.sync(), 'unauthorized');
    });

    test('signing in after deleting the account starts empty', async () => {
      await user.sync([buildItemChange()]);
      await user.uploadPhoto(createPhotoKey(), await createJpeg());
      await host.backend.deleteAccount(user.token);

      const newUser = await signIn(user.email);
      expect((await newUser.sync()).changes).toEqual([]);
      expect((await newUser.getMediaStatus()).usedBytes).toBe(0);
    });
  });

  describe('sync', () => {
    test('a cursor gives only the changes after it', async () => {
      const { cursor } = await user.sync([buildItemChange()]);
      const later = buildShaveChange();
      await user.sync([later]);
      expect((await user.sync([], cursor)).changes).toEqual([later]);
    });

    test("a phone's own changes do not come back to it", async () => {
      const first = await user.sync([buildItemChange()]);
      expect(first.changes).toEqual([]);
      expect((await user.sync([], first.cursor)).changes).toEqual([]);
    });

    test('an older version does not replace a newer one', async () => {
      const older = buildItemChange();
      const newer = editChange(older, { name: 'Renamed' });
      await user.sync([newer]);
      await user.sync([older]);
      expect((await user.sync()).changes).toEqual([newer]);
    });

    test('of two versions in one request, the newer is kept', async () => {
      const older = buildItemChange();
      const newer = editChange(older, { name: 'Renamed' });
      await user.sync([older, newer, older]);
      expect((await user.sync()).changes).toEqual([newer]);
    });

    test.each([
      ['Alpha', 'Beta'],
      ['Beta', 'Alpha'],
    ])('an exact tie has the same winner when %s arrives before %s', async (first, second) => {
      const original = buildItemChange();
      for (const name of [first, second]) await user.sync([editChange(original, { name })]);
      expect((await user.sync()).changes[0].record.name).toBe('Beta');
    });

    test('a deletion travels as a record with deletedAt', async () => {
      const shave = buildShaveChange();
      const { cursor } = await user.sync([shave]);
      const deletion = editChange(shave, { deletedAt: 2_000 });
      await user.sync([deletion]);
      expect((await user.sync([], cursor)).changes).toEqual([deletion]);
    });

    test('a repeated request changes nothing', async () => {
      const change = buildShaveChange();
      const { cursor } = await user.sync([change]);
      await user.sync([change]);
      expect(await user.sync([], cursor)).toMatchObject({ cursor, changes: [] });
    });

    test('a long history comes in pages', async () => {
      const changes = Array.from({ length: MAX_CHANGES_PER_PAGE + 1 }, () => buildShaveChange());
      await user.sync(changes.slice(0, -1));
      await user.sync(changes.slice(-1));

      const first = await user.sync();
      const second = await user.sync([], first.cursor);
      expect([first.hasMore, second.hasMore]).toEqual([true, false]);
      expect([...first.changes, ...second.changes]).toEqual(changes);
    });

    test('pages of large records are limited by their bytes', async () => {
      const notes = '剃'.repeat(MAX_NOTES_LENGTH);
      await user.sync(Array.from({ length: 40 }, () => buildShaveChange({ notes })));

      const first = await user.sync();
      const second = await user.sync([], first.cursor);
      expect([first.changes.length, second.changes.length]).toEqual([32, 8]);
    });

    test('an invalid record is reported and the rest are stored', async () => {
      const [before, after] = [buildItemChange(), buildShaveChange()];
      const { refusals } = await user.sync([before, buildShaveChange({ passes: 7 }), after]);
      expect(refusals).toEqual([{ index: 1, reason: 'passes: Enter a whole number from 1 to 6' }]);
      expect((await user.sync()).changes).toEqual([before, after]);
    });

    test.each([
      ['NUL', 'a\u0000b'],
      ['a lone surrogate', 'a\ud83db'],
      ['SQL', "'); drop table records; --"],
      ['emoji and a backslash', '🪒 \\u0000'],
    ])('text with %s comes back unchanged', async (_description, notes) => {
      await user.sync([buildShaveChange({ notes })]);
      expect((await user.sync()).changes[0].record.notes).toBe(notes);
    });

    test('the newer preferences win', async () => {
      const newer = { defaultBladeThreshold: 3, updatedAt: 2_000 };
      const older = { defaultBladeThreshold: 9, updatedAt: 1_000 };
      await user.syncPreferences(older);
      await user.syncPreferences(newer);
      expect(await user.syncPreferences(older)).toEqual(newer);
    });

    test('a cursor from after the restored backup is unknown, even once the counter has passed it', async () => {
      const restoreBackup = await host.createBackup();
      const { cursor } = await user.sync([buildShaveChange()]);
      await restoreBackup();
      await user.sync([buildShaveChange(), buildShaveChange()]);
      await expectFailure(user.sync([], cursor), 'unknownCursor');
    });

    test('a cursor from before the restored backup stays valid', async () => {
      const { cursor } = await user.sync([buildShaveChange()]);
      const restoreBackup = await host.createBackup();
      await user.sync([buildShaveChange()]);
      await restoreBackup();
      expect(await user.sync([], cursor)).toMatchObject({ cursor, changes: [] });
    });
  });

  describe('photos', () => {
    const key = createPhotoKey();

    test('a photo comes back byte for byte', async () => {
      const jpeg = await createJpeg();
      await user.uploadPhoto(key, jpeg);
      expect(await user.downloadPhoto(key)).toBe(toBase64(jpeg));
    });

    test('a repeated upload is counted once', async () => {
      const jpeg = await createJpeg(1_000);
      await user.uploadPhoto(key, jpeg);
      await user.uploadPhoto(key, jpeg);
      expect((await user.getMediaStatus()).usedBytes).toBe(jpeg.length);
    });

    test("a record's photo is listed as missing until it is uploaded", async () => {
      await user.sync([buildItemChange({ imageKey: key })]);
      expect((await user.getMediaStatus()).missingKeys).toEqual([key]);
      await user.uploadPhoto(key, await createJpeg());
      expect((await user.getMediaStatus()).missingKeys).toEqual([]);
    });

    test('a file that is not an image is refused', async () => {
      await expectFailure(user.uploadPhoto(key, new TextEncoder().encode('<html>')), 'refused');
    });

    test('a photo over 10 MB is refused', async () => {
      const bytes = new Uint8Array(MAX_PHOTO_BYTES + 1);
      bytes.set(await createJpeg());
      await expectFailure(user.uploadPhoto(key, bytes), 'refused');
    });

    test('parallel uploads cannot exceed the quota', async () => {
      const jpeg = await createJpeg(1_000);
      const uploads = Array.from({ length: 4 }, () => user.uploadPhoto(createPhotoKey(), jpeg));
      const outcomes = await Promise.allSettled(uploads);
      expect(outcomes.filter(({ reason }) => reason?.reason === 'quotaExceeded')).toHaveLength(3);
    });

    test('deleting a shave frees its photo', async () => {
      const shave = buildShaveChange({ photoKey: key });
      await user.sync([shave]);
      await user.uploadPhoto(key, await createJpeg());
      await user.sync([editChange(shave, { deletedAt: 2_000 })]);
      expect(await user.getMediaStatus()).toEqual({
        missingKeys: [],
        usedBytes: 0,
        quotaBytes: 1_000_000,
      });
    });

    test('a photo stays while another record refers to it', async () => {
      const shave = buildShaveChange({ photoKey: key });
      const jpeg = await createJpeg();
      await user.sync([shave, buildItemChange({ imageKey: key })]);
      await user.uploadPhoto(key, jpeg);
      await user.sync([editChange(shave, { photoKey: null })]);
      expect(await user.downloadPhoto(key)).toBe(toBase64(jpeg));
    });
  });

  describe('another user', () => {
    const key = createPhotoKey();
    const shave = buildShaveChange({ photoKey: key });
    let jpeg;
    let cursor;
    let otherUser;

    beforeEach(async () => {
      jpeg = await createJpeg();
      ({ cursor } = await user.sync([shave]));
      await user.uploadPhoto(key, jpeg);
      otherUser = await signIn();
    });

    test('cannot read a record by sending an older version of it', async () => {
      const guess = editChange(shave, { updatedAt: 1, notes: 'Guess' });
      expect((await otherUser.sync([guess])).changes).toEqual([]);
      expect((await otherUser.sync()).changes).toEqual([guess]);
    });

    test("cannot use the user's cursor", async () => {
      await otherUser.sync([buildShaveChange(), buildShaveChange()]);
      await expectFailure(otherUser.sync([], cursor), 'unknownCursor');
    });

    test('cannot overwrite a record by its id', async () => {
      await otherUser.sync([editChange(shave, { deletedAt: 2_000 })]);
      expect((await user.sync()).changes).toEqual([shave]);
    });

    test('cannot read a photo by its key', async () => {
      await otherUser.sync([shave]);
      await expectFailure(otherUser.downloadPhoto(key), 'notFound');
    });

    test('cannot overwrite or free a photo by its key', async () => {
      await otherUser.sync([shave]);
      await otherUser.uploadPhoto(key, await createJpeg());
      await otherUser.sync([editChange(shave, { deletedAt: 2_000 })]);
      expect(await user.downloadPhoto(key)).toBe(toBase64(jpeg));
    });

    test("deleting their account leaves the user's data", async () => {
      await host.backend.deleteAccount(otherUser.token);
      expect((await user.sync()).changes).toEqual([shave]);
    });
  });

  test('the feed has a card from its publishedAt day on', async () => {
    const card = {
      id: 'c1',
      kind: 'video',
      title: 'Slant review',
      imageUrl: 'https://example.com/c1.jpg',
      targetUrl: 'https://example.com/v/c1',
      publishedAt: '2027-01-07',
    };
    await host.publishFeed([card]);
    expect(await host.backend.getFeed('2027-01-06')).toEqual([]);
    expect(await host.backend.getFeed('2027-01-07')).toEqual([card]);
    expect(await host.backend.getFeed('2027-01-08')).toEqual([card]);
  });
});
