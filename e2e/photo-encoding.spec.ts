import sharp from 'sharp';
import { expect, test } from './support/fixtures';

/** The EXIF orientation of a photo that must be turned 90 degrees clockwise. */
const ROTATE_CLOCKWISE = 6;

/** A portrait photo as a camera stores it: 4000x3000, on its side. Upright, it is red above blue. */
const createCameraPhoto = () =>
  sharp({ create: { width: 2000, height: 3000, channels: 3, background: 'red' } })
    .extend({ right: 2000, background: 'blue' })
    .withMetadata({ orientation: ROTATE_CLOCKWISE })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

/** Attaches `buffer` to a shave, and returns the file that the app stored for it. */
const attachPhoto = async (phone, buffer) => {
  await phone.openApp();
  await phone.tapButton('Log a shave');
  await phone.tapButton('Photo');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose from library');
  await (await fileChooser).setFiles({ name: 'camera.jpg', mimeType: 'image/jpeg', buffer });
  await phone.getByRole('button', 'Remove photo').waitFor();

  const bytes = await phone.page.evaluate(async () => {
    const [response] = await (await caches.open('photos')).matchAll();
    return [...(await response.bytes())];
  });
  return Buffer.from(bytes);
};

test('a picked photo is stored as a JPEG without its location', async ({ phone }) => {
  const original = await createCameraPhoto();
  expect(await sharp(original).metadata()).toHaveProperty('exif');

  const metadata = await sharp(await attachPhoto(phone, original)).metadata();
  expect(metadata.format).toBe('jpeg');
  for (const block of ['exif', 'xmp', 'iptc']) expect(metadata).not.toHaveProperty(block);
});

test('a picked photo is stored upright, at 2048 px', async ({ phone }) => {
  const stored = sharp(await attachPhoto(phone, await createCameraPhoto()));
  expect(await stored.metadata()).toMatchObject({ width: 1536, height: 2048 });

  const topRightPixel = { left: 1535, top: 0, width: 1, height: 1 };
  const [red, , blue] = await stored.extract(topRightPixel).raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});
