import { BACKEND_HOSTS } from '../../test/support/backend-hosts';
import { createJpeg, createPhotoKey, toBase64 } from '../../test/support/sync-builders';
import { createSyncedDen, syncInOrder } from '../../test/support/synced-den';
import { HOUR } from '../../test/support/test-clock';
import { createEmail } from '../../test/support/test-server';
import { deleteShave } from '../db/shaves/shave-actions';
import { TRANSFERS_PER_BATCH } from './sync-photos';

/** Lets the records through, and fails the call that begins the photos. */
const RECORDS_ONLY = [{}, { failure: 'unavailable' }];

const logWithPhoto = async (den, bytes) => {
  const photoKey = createPhotoKey();
  await den.photoFiles.writePhoto(photoKey, bytes);
  const { id } = await den.logShave(den.razorR, { photoKey });
  return { id, photoKey, photo: toBase64(bytes) };
};
const readPhoto = (den, { photoKey }) => den.photoFiles.readPhoto(photoKey).then(toBase64);

describe.each(BACKEND_HOSTS)('with %s', (_name, startHost) => {
  let host, phone, otherPhone, shave;

  beforeAll(async () => {
    host = await startHost();
  });
  beforeEach(async () => {
    const email = createEmail();
    phone = await createSyncedDen(host, email);
    otherPhone = await createSyncedDen(host, email);
    shave = await logWithPhoto(phone, await createJpeg());
  });
  afterAll(() => host?.close());

  test('a second phone gets the photo as a file of its own', async () => {
    await syncInOrder(phone, otherPhone);
    expect(await readPhoto(otherPhone, shave)).toBe(shave.photo);
  });

  test("an item's image syncs too", async () => {
    const imageKey = createPhotoKey();
    await phone.photoFiles.writePhoto(imageKey, await createJpeg());
    await phone.seedItem('brush', 'Boar', { imageKey });
    await syncInOrder(phone, otherPhone);
    expect(await otherPhone.photoFiles.listPhotoKeys()).toContain(imageKey);
  });

  test('a photo is transferred once each way', async () => {
    const uploadPhoto = jest.spyOn(phone.backend, 'uploadPhoto');
    const downloadPhoto = jest.spyOn(otherPhone.backend, 'downloadPhoto');
    await syncInOrder(phone, otherPhone, phone, otherPhone);
    expect([uploadPhoto.mock.calls.length, downloadPhoto.mock.calls.length]).toEqual([1, 1]);
  });

  test('one sync transfers more photos than a batch holds', async () => {
    for (let count = 0; count < TRANSFERS_PER_BATCH; count += 1) {
      await logWithPhoto(phone, await createJpeg());
    }
    await syncInOrder(phone, otherPhone);
    expect(await otherPhone.photoFiles.listPhotoKeys()).toHaveLength(TRANSFERS_PER_BATCH + 1);
  });

  test('a photo that is not yet uploaded waits on its own phone alone, and arrives later', async () => {
    await phone.sync(RECORDS_ONLY).catch(() => {});
    expect((await otherPhone.sync()).hasMissingPhotos).toBe(true);
    expect((await phone.getSummary()).waitingCount).toBe(1);
    expect((await otherPhone.getSummary()).waitingCount).toBe(0);

    await syncInOrder(phone, otherPhone);
    expect(await readPhoto(otherPhone, shave)).toBe(shave.photo);
  });

  test('a download that a full disk cut short is repeated', async () => {
    const { writePhoto } = otherPhone.photoFiles;
    jest.spyOn(otherPhone.photoFiles, 'writePhoto').mockImplementationOnce(async (key, bytes) => {
      await writePhoto(key, bytes.slice(0, 10));
      throw new Error('No space left on device');
    });
    await expect(syncInOrder(phone, otherPhone)).rejects.toThrow('No space left');
    await otherPhone.sync();
    expect(await readPhoto(otherPhone, shave)).toBe(shave.photo);
  });

  test('a damaged file is reported and does not block the rest', async () => {
    await logWithPhoto(phone, new Uint8Array([1, 2, 3]));
    await syncInOrder(phone, otherPhone);
    expect(await phone.getSummary()).toMatchObject({ waitingCount: 0, refusedPhotoCount: 1 });
    expect(await readPhoto(otherPhone, shave)).toBe(shave.photo);
  });

  test('a photo over the quota waits until a deletion makes room', async () => {
    const older = await logWithPhoto(phone, await createJpeg(1_000));
    await phone.sync();
    const newer = await logWithPhoto(phone, await createJpeg(1_000));
    expect((await phone.sync()).photoStorage.isFull).toBe(true);

    await phone.performAction(deleteShave, older.id);
    await syncInOrder(phone, otherPhone);
    expect(await readPhoto(otherPhone, newer)).toBe(newer.photo);
  });

  test('a dump taken between a record and its photo gets the photo again', async () => {
    await phone.sync(RECORDS_ONLY).catch(() => {});
    const restoreBackup = await host.createBackup();
    await phone.sync();
    await restoreBackup();
    await syncInOrder(phone, otherPhone);
    expect(await readPhoto(otherPhone, shave)).toBe(shave.photo);
  });

  test('a deleted shave that a later edit revives gets its photo back', async () => {
    await syncInOrder(phone, otherPhone);
    await phone.performAction(deleteShave, shave.id);
    await phone.photoFiles.deletePhoto(shave.photoKey);
    otherPhone.clock.advanceBy(HOUR);
    await otherPhone.editShave(shave, { notes: 'Keep', photoKey: shave.photoKey });
    await syncInOrder(phone, otherPhone, phone);
    expect(await readPhoto(phone, shave)).toBe(shave.photo);
  });
});
