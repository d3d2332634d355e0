import { createTestCore } from '../../../test/support/test-core';
import { SLOT_ORDER } from '../../domain/categories';
import { deleteRecord, updateRecord } from '../records';
import { getGearStats } from '.';

let core;

beforeEach(async () => {
  core = await createTestCore();
});

const listItems = async (scope, fields) => {
  const filter = { period: 'allTime', area: null, today: '2027-01-08', ...fields };
  return (await core.runQuery(getGearStats, { filter, scope })).items;
};

test("an item's average is the mean of the rated shaves that include it", async () => {
  const razor = await core.seedItem('razor', 'Slant', { rating: 1 });
  const brush = await core.seedItem('brush', 'Boar');
  for (const rating of [5, 4, 3, null]) await core.seedShave([razor, brush], { rating });
  await core.seedShave([razor], { rating: 0 });
  expect(await listItems('hardware')).toMatchObject([
    { name: 'Boar', shaveCount: 4, ratedCount: 3, averageRating: (5 + 4 + 3) / 3 },
    { name: 'Slant', shaveCount: 5, ratedCount: 4, averageRating: (5 + 4 + 3 + 0) / 4 },
  ]);
});

test('two rated shaves give no average', async () => {
  const soap = await core.seedItem('soap', 'Cade');
  for (const rating of [5, 5, null]) await core.seedShave([soap], { rating });
  expect(await listItems('soap')).toMatchObject([{ ratedCount: 2, averageRating: null }]);
});

test.each([
  ['hardware', ['blade', 'bowl', 'brush', 'razor']],
  ['software', ['additionalCare', 'balm', 'fragrance', 'preshave', 'scentOil', 'soap', 'splash']],
  ['brush', ['brush']],
])('the scope %s selects its categories', async (scope, expected) => {
  for (const category of SLOT_ORDER) await core.seedItem(category, category);
  expect((await listItems(scope)).map(({ category }) => category)).toEqual(expected);
});

test('a never-used item is listed without a last use', async () => {
  await core.seedItem('soap', 'Cade');
  expect(await listItems('soap')).toMatchObject([{ shaveCount: 0, lastUsedDay: null }]);
});

test('an item keeps a last use from before the period', async () => {
  const soap = await core.seedItem('soap', 'Cade');
  await core.seedShave([soap], { performedAt: Date.parse('2024-03-05T08:00Z') });
  expect(await listItems('soap', { period: 'last30Days' })).toMatchObject([
    { shaveCount: 0, lastUsedDay: '2024-03-05' },
  ]);
});

test.each([
  ['2026-12-10T00:00+14:00', 840, 1],
  ['2026-12-09T23:59-12:00', -720, 0],
])(
  'the period takes the shave of %s by its local day',
  async (isoTime, utcOffsetMinutes, expected) => {
    const soap = await core.seedItem('soap', 'Cade');
    await core.seedShave([soap], { performedAt: Date.parse(isoTime), utcOffsetMinutes });
    expect(await listItems('soap', { period: 'last30Days' })).toMatchObject([
      { shaveCount: expected },
    ]);
  },
);

test('the area filter applies to uses and ratings', async () => {
  const soap = await core.seedItem('soap', 'Cade');
  for (const rating of [2, 3, 4]) await core.seedShave([soap], { rating, area: 'head' });
  await core.seedShave([soap], { rating: 5, area: 'face' });
  expect(await listItems('soap', { area: 'head' })).toMatchObject([
    { shaveCount: 3, averageRating: 3 },
  ]);
});

test('an archived item is listed only if the filtered shaves used it', async () => {
  const archived = { status: 'archived', archiveReason: 'notOwned' };
  await core.seedItem('soap', 'Unused', archived);
  await core.seedShave([await core.seedItem('soap', 'Used', archived)]);
  expect(await listItems('soap')).toMatchObject([{ name: 'Used' }]);
});

test('a deleted item is not listed', async () => {
  const soap = await core.seedItem('soap', 'Cade');
  await core.runAction((tx) => deleteRecord(tx, 'item', soap.id));
  expect(await listItems('soap')).toEqual([]);
});

test('a deleted shave is not a use', async () => {
  const shave = await core.seedShave([await core.seedItem('soap', 'Cade')]);
  await core.runAction((tx) => deleteRecord(tx, 'shave', shave.id));
  expect(await listItems('soap')).toMatchObject([{ shaveCount: 0 }]);
});

test('a fragrance moved to additional care takes its uses along', async () => {
  const fragrance = await core.seedItem('fragrance', 'Vetiver');
  await core.seedShave([fragrance]);
  await core.runAction((tx) =>
    updateRecord(tx, 'item', fragrance.id, { category: 'additionalCare' }),
  );
  expect(await listItems('additionalCare')).toMatchObject([{ name: 'Vetiver', shaveCount: 1 }]);
});
