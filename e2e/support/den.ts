import { expect } from '@playwright/test';
import { drawSamplePhoto } from '../../dev/sample-data/draw-sample-photo';
import { buildItem, buildLoad, buildShave } from '../../test/support/builders';
import { DAY } from '../../test/support/test-clock';

export const PREMIUM = { tier: 'premium' } as const;
export const REMINDER = 'Time to change the blade in Merkur 34C';

export const merkur = buildItem('razor', '34C', { brand: 'Merkur' });
export const rockwell = buildItem('razor', '6S', { brand: 'Rockwell' });
export const astra = buildItem('blade', 'Astra');
export const feather = buildItem('blade', 'Feather');
export const omega = buildItem('brush', 'Omega');
export const tabac = buildItem('soap', 'Tabac');
export const seville = buildItem('soap', 'Seville');
const sevilleSplash = buildItem('splash', 'Seville');
export const vetiver = buildItem('fragrance', 'Vetiver');

export const DEN = {
  item: [merkur, rockwell, astra, feather, omega, tabac, seville, sevilleSplash, vetiver],
  matchPair: [{ itemAId: seville.id, itemBId: sevilleSplash.id }],
};

export const getInstantDaysAgo = (days) => Date.now() - days * DAY;

export const formatDaysAgo = (days, month: 'short' | 'long' = 'short') =>
  new Date(getInstantDaysAgo(days)).toLocaleDateString('en-US', {
    month,
    day: 'numeric',
    timeZone: 'UTC',
  });

export const buildPastShave = (days, usedItems, fields?) =>
  buildShave(usedItems, fields, getInstantDaysAgo(days));

/** The Merkur holds an Astra that was used once a day, up to yesterday. */
export const buildLoadedDen = ({ uses, threshold = 5, rating = null }) => {
  const load = buildLoad(merkur, astra, { threshold }, getInstantDaysAgo(uses + 1));
  const shave = Array.from({ length: uses }, (_, index) =>
    buildPastShave(index + 1, [merkur, astra, tabac], { bladeLoadId: load.id, rating }),
  );
  return { ...DEN, bladeLoad: [load], shave };
};

export const getBladeCard = (phone, razorName, bladeName, uses, threshold = 5) =>
  phone.getByRole(
    'button',
    new RegExp(`^${razorName}, ${bladeName}, ${uses} of ${threshold} uses`),
  );

export const getShaveCards = (phone) => phone.getByRole('button', /^Shave, /);
export const getUpgradeSheet = (phone) => phone.getByRole('dialog', 'Third Pass Premium');
export const listNotifications = async (phone) => (await phone.getDeviceState()).notifications;

export const openCategory = async (phone, plural) => {
  await phone.tapTab('Den');
  await phone.tapRadio(new RegExp(`^${plural} \\d`));
};

export const openItem = async (phone, plural, name) => {
  await openCategory(phone, plural);
  await phone.tapButton(new RegExp(`^${name}.* • `));
};

export const openShave = async (phone, index = 0) => {
  await phone.tapTab('History');
  await getShaveCards(phone).nth(index).click();
};

export const startShave = async (phone, ...itemNames) => {
  await phone.tapButton('Log a shave');
  for (const name of itemNames) await phone.tapCheckbox(name);
};

export const saveShave = async (phone) => {
  await phone.tapButton('Save shave');
  await expect(phone.getByRole('button', 'Save shave')).toBeHidden();
};

export const tapCalendarDay = async (phone, daysAgo) => {
  if (new Date().getUTCDate() <= daysAgo) await phone.tapButton('Previous month');
  await phone.tapRadio(new RegExp(`^${formatDaysAgo(daysAgo, 'long')}(,|$)`));
};

export const backdateShave = async (phone, daysAgo) => {
  await phone.tapButton(/^Date and time/);
  await tapCalendarDay(phone, daysAgo);
  await phone.tapButton('Done');
};

/** Picks a photo in the open "Add a photo" sheet. */
export const chooseFromLibrary = async (phone, content?) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose from library');
  const buffer = Buffer.from(
    content ?? (await drawSamplePhoto({ width: 1200, height: 900, tone: 'dark' })),
  );
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};

const LONG_BRAND = 'The Worshipful Company of Barbers and Perfumers of Köln and Sheffield';
const LONG_NAME =
  'Limited Anniversary Edition Mühle-Спутник Extraordinarilylongunbrokenproductname';

/** Every name is near its limit, and the blades stand at 1/1, 7/5 and 540/999. */
export const buildLongNameDen = () => {
  const buildLongItem = (category, suffix = '', fields = {}) =>
    buildItem(category, `${LONG_NAME}${suffix}`, {
      brand: LONG_BRAND,
      rating: 4.5,
      notes: `${LONG_BRAND} ${LONG_NAME}`,
      ...fields,
    });
  const [blade, ...others] = ['blade', 'brush', 'soap', 'splash', 'additionalCare'].map(
    (category) => buildLongItem(category),
  );
  const counts = [
    [1, 1],
    [7, 5],
    [540, 999],
    [9, 3],
  ];
  const razors = counts.map((_, index) =>
    buildLongItem('razor', ` ${index + 1}`, { material: LONG_BRAND }),
  );
  const bladeLoad = counts.map(([uses, threshold], index) =>
    buildLoad(razors[index], blade, { startUses: uses - 1, threshold }, getInstantDaysAgo(400)),
  );
  const shave = bladeLoad.map((load, index) =>
    buildPastShave(index + 1, [razors[index], blade, ...others], {
      bladeLoadId: load.id,
      rating: 4.5,
      setting: LONG_NAME,
      notes: LONG_NAME,
    }),
  );
  return { item: [...razors, blade, ...others], bladeLoad, shave };
};
