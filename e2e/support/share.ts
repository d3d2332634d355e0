import { buildItem, buildLoad, buildShave } from '../../test/support/builders';

const PERFORMED_AT = Date.UTC(2026, 0, 8, 7);

export const PHOTO_KEY = '00000000-0000-4000-8000-000000000001.jpg';

const ITEMS = [
  buildItem('razor', 'CB', { brand: 'Karve' }),
  buildItem('blade', 'Platinum Lux', { brand: 'Рапира' }),
  buildItem('brush', 'Silvertip', { brand: 'Mühle' }),
  buildItem('soap', 'Seville', { brand: 'Barrister and Mann' }),
];

const writePhoto = (page, bytes) =>
  page.evaluate(
    async ([key, base64]) => {
      const response = await fetch(`data:image/jpeg;base64,${base64}`);
      await (await caches.open('photos')).put(`/${key}`, response);
    },
    [PHOTO_KEY, Buffer.from(bytes).toString('base64')],
  );

export const getPreview = (phone) => phone.getByRole('img', /^Shave of the day/);

export const navigateToShare = async (phone) => {
  await phone.tapTab('History');
  await phone.tapButton(/Karve|Seville/);
  await phone.tapButton('Share');
};

/** Opens Share for a shave with a blade's third use. `photo` is the bytes of its photo file. */
export const openShare = async (phone, { shave = {}, extraItems = [], photo, device } = {}) => {
  const [razor, blade] = ITEMS;
  const items = [...ITEMS, ...extraItems];
  const load = buildLoad(razor, blade, { startUses: 2 }, PERFORMED_AT);
  const fields = {
    bladeLoadId: load.id,
    setting: 'Plate C',
    rating: 4.5,
    notes: 'Smooth and close.',
    photoKey: photo ? PHOTO_KEY : null,
    ...shave,
  };
  await phone.openApp({
    records: { item: items, bladeLoad: [load], shave: [buildShave(items, fields, PERFORMED_AT)] },
    device,
  });
  if (photo) await writePhoto(phone.page, photo);
  await navigateToShare(phone);
};

/** Serves an empty file for the image's fallback font. Resolves to a function that stops doing so. */
export const breakFallbackFont = async (page) => {
  // The app logs this failure. Any other console error still fails the test.
  await page.addInitScript(() => {
    const logError = console.error;
    console.error = (...values) => /Font asset/.test(values[0]?.message) || logError(...values);
  });
  await page.route(/NotoSansMono/, (route) => route.fulfill({ body: '' }));
  return () => page.unroute(/NotoSansMono/);
};
