import { randomUUID } from 'node:crypto';
import {
  tabac,
  DEN,
  buildPastShave,
  openItem,
  openShave,
  startShave,
  saveShave,
  chooseFromLibrary,
} from './support/den';
import { expect, test } from './support/fixtures';

const openPhotoSheet = async (phone, device = {}) => {
  await phone.openApp({ records: DEN, device });
  await startShave(phone, 'Tabac');
  await phone.tapButton('Photo');
};

const openShaveWithPhoto = async (phone, device?) => {
  await openPhotoSheet(phone, device);
  await chooseFromLibrary(phone);
  await saveShave(phone);
  await phone.page.reload();
  await openShave(phone);
};

test("a shave's photo survives a restart, opens full screen and can be saved", async ({
  phone,
}) => {
  await openShaveWithPhoto(phone);
  await phone.tapButton('View photo');
  await expect(phone.getByRole('img', 'Your photo')).toBeVisible();
  await phone.tapButton('Save to photos');
  await expect.poll(async () => (await phone.getDeviceState()).savedImageNames).toHaveLength(1);
});

test('with photo saving denied, a toast links to the settings', async ({ phone }) => {
  await openShaveWithPhoto(phone, { isPhotoSavingDenied: true });
  await phone.tapButton('Save photo');
  await phone.tapButton('Open settings');
  await expect.poll(async () => (await phone.getDeviceState()).settingsOpenCount).toBe(1);
});

test('with the camera denied, the library is offered instead', async ({ phone }) => {
  await openPhotoSheet(phone, { isCameraDenied: true });
  await phone.tapButton('Take a photo');
  await expect(phone.getText(/not allowed to use the camera/)).toBeVisible();
  await chooseFromLibrary(phone);
  await expect(phone.getByRole('button', 'View photo')).toBeVisible();
});

test('an unreadable picture gives a message and keeps the form', async ({ phone }) => {
  await openPhotoSheet(phone);
  await chooseFromLibrary(phone, 'not a picture');
  await expect(phone.getText(/That picture could not be read/)).toBeVisible();
  await phone.tapButton('Close');
  await expect(phone.getByRole('checkbox', 'Tabac')).toBeChecked();
});

test('a shave whose photo file is missing says so', async ({ phone }) => {
  await phone.openApp({
    records: { ...DEN, shave: [buildPastShave(1, [tabac], { photoKey: `${randomUUID()}.jpg` })] },
  });
  await openShave(phone);
  await expect(phone.getText('This photo is not on this phone.')).toBeVisible();
});

test('an item image needs premium, and is added after the purchase', async ({ phone }) => {
  await phone.openApp({ records: DEN });
  await openItem(phone, 'Soaps', 'Tabac');
  await phone.tapButton('Edit');
  await phone.tapButton('Add image');
  await phone.tapButton('Subscribe');
  await chooseFromLibrary(phone);
  await phone.tapButton('Save');
  await phone.tapButton('Save to photos');
  await expect(phone.getText('Saved to photos')).toBeVisible();
});
