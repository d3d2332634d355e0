import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  breakFallbackFont,
  getPreview,
  navigateToShare,
  openShare,
  PHOTO_KEY,
} from './support/share';

const PREMIUM = { device: { tier: 'premium' } };
const REDDIT_POST = [
  '**January 8, 2026**',
  '',
  '* **Brush:** Mühle Silvertip',
  '* **Razor:** Karve CB (Plate C)',
  '* **Blade:** Рапира Platinum Lux (3)',
  '* **Lather:** Barrister and Mann - Seville',
].join('\n');
const PICTURE_CENTER = { left: 540, top: 500 };
const PICTURE_LEFT_EDGE = { left: 10, top: 500 };

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const createRedPhoto = () =>
  sharp({ create: { width: 600, height: 600, channels: 3, background: '#ff0000' } })
    .jpeg()
    .toBuffer();

/** The browser's stand-in for the share sheet downloads the file. */
const shareFile = async (phone, buttonName = 'Share image') => {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonName),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
};

const isRedAt = async ({ path }, position) => {
  const [red, green] = await sharp(path)
    .extract({ ...position, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 240 && green < 15;
};

const readClipboard = (phone) => phone.page.evaluate(() => navigator.clipboard.readText());

test.describe('the image', () => {
  test('a free user shares a 1080x1350 JPEG named after the day', async ({ phone }) => {
    await openShare(phone);
    const file = await shareFile(phone);
    expect(file.name).toBe('shave-2026-01-08.jpg');
    expect(await sharp(file.path).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1080,
      height: 1350,
    });
  });

  test('the preview has a text alternative', async ({ phone }) => {
    await openShare(phone);
    await expect(getPreview(phone)).toHaveAccessibleName(
      'Shave of the day, January 8, 2026. Karve CB, Рапира Platinum Lux, Mühle Silvertip, Barrister and Mann Seville. Blade use 3. Rated 4.5 of 5',
    );
  });

  test('the photo is cropped to fill the picture', async ({ phone }) => {
    await openShare(phone, { photo: await createRedPhoto() });
    expect(await isRedAt(await shareFile(phone), PICTURE_LEFT_EDGE)).toBe(true);
  });

  test('"Show the whole photo" shares it without the crop', async ({ phone }) => {
    await openShare(phone, { photo: await createRedPhoto() });
    await phone.tapCheckbox('Show the whole photo');
    const file = await shareFile(phone);
    expect(await isRedAt(file, PICTURE_CENTER)).toBe(true);
    expect(await isRedAt(file, PICTURE_LEFT_EDGE)).toBe(false);
  });

  test('a missing photo is reported, and the image can still be shared', async ({ phone }) => {
    await openShare(phone, { shave: { photoKey: PHOTO_KEY } });
    await expect(phone.getText(/The photo is not on this phone, so the image/)).toBeVisible();
    expect((await shareFile(phone)).name).toBe('shave-2026-01-08.jpg');
  });

  test('an unreadable photo is reported, and the image can still be shared', async ({ phone }) => {
    await openShare(phone, { photo: Buffer.from('not an image') });
    await expect(phone.getText(/The photo could not be read, so the image/)).toBeVisible();
    expect((await shareFile(phone)).name).toBe('shave-2026-01-08.jpg');
  });

  test('"Save to photos" adds it to the photo library', async ({ phone }) => {
    await openShare(phone);
    await phone.tapButton('Save to photos');
    await expect(phone.getText('Saved to photos')).toBeVisible();
    expect((await phone.getDeviceState()).savedImageNames).toEqual(['shave-2026-01-08.jpg']);
  });

  test('denied photo access gives a toast that opens the settings', async ({ phone }) => {
    await openShare(phone, { device: { isPhotoSavingDenied: true } });
    await phone.tapButton('Save to photos');
    await phone.tapButton('Open settings');
    await expect
      .poll(phone.getDeviceState)
      .toMatchObject({ settingsOpenCount: 1, savedImageNames: [] });
  });

  test('a failure to draw gives an error whose Retry works', async ({ phone }) => {
    const restoreFont = await breakFallbackFont(phone.page);
    await openShare(phone);
    await expect(phone.getText('The image could not be drawn')).toBeVisible();
    await expect(phone.getByRole('button', 'Share image')).toBeDisabled();

    await restoreFont();
    await phone.tapButton('Retry');
    await expect(getPreview(phone)).toBeVisible();
  });

  test('Skia is not loaded before Share is opened', async ({ phone }) => {
    const isSkiaLoaded = () => phone.page.evaluate(() => 'CanvasKit' in globalThis);
    await openShare(phone);
    await expect.poll(isSkiaLoaded).toBe(true);

    await phone.page.reload({ waitUntil: 'networkidle' });
    await phone.tapTab('History');
    expect(await isSkiaLoaded()).toBe(false);
  });
});

test.describe('Share to a group', () => {
  test('a free user gets the upgrade sheet and no post text', async ({ phone }) => {
    await openShare(phone);
    await phone.tapButton('Share to a group');
    await expect(phone.getByRole('dialog', 'Third Pass Premium')).toBeVisible();
    await phone.tapButton('Close');
    await expect(phone.getByRole('dialog')).toHaveCount(0);
  });

  test('subscribing leads on to the post text', async ({ phone }) => {
    await openShare(phone);
    await phone.tapButton('Share to a group');
    await phone.tapButton('Subscribe');
    await expect(phone.getText(REDDIT_POST)).toBeVisible();
  });

  test('"Copy and share" copies a Reddit post without notes and shares the image', async ({
    phone,
  }) => {
    await openShare(phone, PREMIUM);
    await phone.tapButton('Share to a group');
    expect((await shareFile(phone, 'Copy and share')).name).toBe('shave-2026-01-08.jpg');
    expect(await readClipboard(phone)).toBe(REDDIT_POST);
  });

  test('notes are copied when ticked', async ({ phone }) => {
    await openShare(phone, PREMIUM);
    await phone.tapButton('Share to a group');
    await phone.tapCheckbox('Include my notes');
    await phone.tapButton('Copy text');
    await expect.poll(() => readClipboard(phone)).toBe(`${REDDIT_POST}\n\nSmooth and close.`);
  });

  test('a restart keeps the format, but not the ticked notes', async ({ phone }) => {
    await openShare(phone, PREMIUM);
    await phone.tapButton('Share to a group');
    await phone.tapRadio('BBCode');
    await phone.tapCheckbox('Include my notes');
    await shareFile(phone, 'Copy and share');

    await phone.page.reload();
    await navigateToShare(phone);
    await phone.tapButton('Share to a group');
    await expect(phone.getText(/^\[b\]January 8, 2026\[\/b\]/)).toBeVisible();
    await expect(phone.getByRole('checkbox', 'Include my notes')).not.toBeChecked();
  });
});
