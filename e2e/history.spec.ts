import {
  merkur,
  rockwell,
  omega,
  tabac,
  seville,
  DEN,
  formatDaysAgo,
  buildPastShave,
  getShaveCards,
  openShave,
  saveShave,
  tapCalendarDay,
} from './support/den';
import { expect, test } from './support/fixtures';

const RECORDS = {
  ...DEN,
  shave: [
    buildPastShave(5, [merkur, tabac], { rating: 3 }),
    buildPastShave(3, [rockwell, omega, tabac], { rating: 5 }),
    buildPastShave(1, [merkur, seville], { area: 'head' }),
  ],
};

test.beforeEach(async ({ phone }) => {
  await phone.openApp({ records: RECORDS });
  await phone.tapTab('History');
  await expect(getShaveCards(phone)).toHaveCount(3);
});

test("acceptance 10: searching an item's name lists its latest shave first, with its pairing", async ({
  phone,
}) => {
  await phone.fillField('Search shaves', 'tabac');
  await expect(getShaveCards(phone)).toHaveCount(2);
  const latest = await phone.getText('Rockwell 6S • Omega').boundingBox();
  const earlier = await phone.getText('Merkur 34C').boundingBox();
  expect(latest.y).toBeLessThan(earlier.y);
});

test('the area filter keeps only that area', async ({ phone }) => {
  await phone.tapButton('Area: All');
  await phone.tapCheckbox('Head');
  await expect(getShaveCards(phone)).toHaveText([/Seville/]);
});

test('the rating filter keeps that rating and above', async ({ phone }) => {
  await phone.tapButton('Rating: Any');
  await phone.tapCheckbox('4+');
  await expect(getShaveCards(phone)).toHaveText([/Rockwell/]);
});

test('a calendar day shows its shave', async ({ phone }) => {
  await phone.tapButton('Show calendar');
  await tapCalendarDay(phone, 3);
  await expect(getShaveCards(phone)).toHaveText([/Rockwell/]);
});

test('an empty calendar day can be backfilled', async ({ phone }) => {
  await phone.tapButton('Show calendar');
  await tapCalendarDay(phone, 2);
  await phone.tapButton(`Log a shave on ${formatDaysAgo(2)}`);
  await phone.tapCheckbox('Omega');
  await saveShave(phone);
  await expect(getShaveCards(phone)).toHaveText([/^Omega/]);
});

test('a deleted shave comes back with Undo', async ({ phone }) => {
  await openShave(phone);
  await phone.tapButton('Delete');
  await expect(getShaveCards(phone)).toHaveCount(2);
  await phone.tapButton('Undo');
  await expect(getShaveCards(phone)).toHaveCount(3);
});
