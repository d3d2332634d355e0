import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createTestServices } from '../../../test/support/test-services';
import { denEndpoints } from '../den';
import { openStore } from '../open-store';
import { pickPhoto, takeInterruptedForm } from '.';

const FORM = { name: 'LogShave', params: { draft: { notes: 'Smooth', photoKey: null } } };
const PICKED = { status: 'picked', uri: 'file:///cache/pick.jpg' };

let services, app;

const restartApp = async () => {
  await app.close();
  app = await openStore(services);
  await flushPromises();
};

beforeEach(async () => {
  services = createTestServices({ tier: 'premium' });
  services.photoPicker.pickPhoto.mockResolvedValue(PICKED);
  app = await openStore(services);
  await flushPromises();
});

afterEach(() => app.close());

test('a start deletes the photos that nothing refers to, and keeps the others', async () => {
  await app.store.dispatch(pickPhoto('library', FORM));
  const { photoKey } = await app.store.dispatch(pickPhoto('library', FORM));
  const soap = { id: randomUUID(), category: 'soap', brand: '', name: 'Cade', imageKey: photoKey };
  await app.store.dispatch(denEndpoints.saveItem.initiate(soap)).unwrap();
  await restartApp();
  expect(await services.photoFiles.listPhotoKeys()).toEqual([photoKey]);
});

test('a form comes back with its photo when the app was destroyed during the pick', async () => {
  services.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  services.photoPicker.getInterruptedPick.mockResolvedValue(PICKED);
  app.store.dispatch(pickPhoto('camera', FORM));
  await restartApp();

  const { params } = await app.store.dispatch(takeInterruptedForm());
  expect(params.draft.notes).toBe('Smooth');
  expect(await services.photoFiles.listPhotoKeys()).toEqual([params.draft.photoKey]);
});

test('a form does not come back after a pick that finished', async () => {
  await app.store.dispatch(pickPhoto('camera', FORM));
  await restartApp();
  expect(await app.store.dispatch(takeInterruptedForm())).toBeUndefined();
});
