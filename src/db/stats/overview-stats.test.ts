import { seedRecords } from '../../../dev/sample-data/seed-records';
import { buildBladeRun } from '../../../test/support/stats-log';
import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { createTestCore } from '../../../test/support/test-core';
import { deleteRecord } from '../records';
import { getLastShaveDay, getOverviewStats } from '.';

let core, razor, blade;

beforeEach(async () => {
  core = await createTestCore();
  razor = await core.seedItem('razor', 'Slant');
  blade = await core.seedItem('blade', 'Astra');
});

const getOverview = (fields) =>
  core.runQuery(getOverviewStats, {
    filter: { period: 'allTime', area: null, today: '2027-01-08', ...fields },
    scope: 'hardware',
  });
const seedShaveAt = (isoTime, fields) =>
  core.seedShave([razor], { performedAt: Date.parse(isoTime), ...fields });

test('the average counts a rating of 0 and skips unrated shaves', async () => {
  for (const rating of [5, 2.5, 0, null]) await core.seedShave([razor], { rating });
  expect((await getOverview()).totals).toEqual({
    shaveCount: 4,
    averageRating: (5 + 2.5 + 0) / 3,
    pieceCount: 0,
  });
});

test('a log without ratings has no average', async () => {
  await core.seedShave([razor]);
  expect((await getOverview()).totals.averageRating).toBeNull();
});

test('a blade that moved between razors counts as one blade', async () => {
  const otherRazor = await core.seedItem('razor', 'Tech');
  const first = buildBladeRun([razor, blade], START_INSTANT - 9 * DAY, [4, 4], {
    load: { endReason: 'moved' },
  });
  const moved = buildBladeRun([otherRazor, blade], START_INSTANT - 7 * DAY, [4], {
    load: { pieceId: first.bladeLoad[0].pieceId },
  });
  const fresh = buildBladeRun([razor, blade], START_INSTANT - 5 * DAY, [4]);
  for (const run of [first, moved, fresh]) await core.runAction(seedRecords, run);
  expect((await getOverview()).totals.pieceCount).toBe(2);
});

test('a deleted shave does not count', async () => {
  const shave = await core.seedShave([razor], { rating: 5 });
  await core.runAction((tx) => deleteRecord(tx, 'shave', shave.id));
  expect(await getOverview()).toMatchObject({
    totals: { shaveCount: 0, averageRating: null },
  });
});

test('the last shave day skips a deleted shave', async () => {
  await seedShaveAt('2020-01-01T08:00Z');
  const shave = await seedShaveAt('2021-01-01T08:00Z');
  await core.runAction((tx) => deleteRecord(tx, 'shave', shave.id));
  expect(await core.runQuery(getLastShaveDay)).toBe('2020-01-01');
});

test('30 days are today and the 29 days before', async () => {
  await seedShaveAt('2026-12-09T23:59Z');
  await seedShaveAt('2026-12-10T00:00Z');
  await seedShaveAt('2027-01-08T07:00Z');
  await seedShaveAt('2027-01-08T08:00Z');
  const { timeline } = await getOverview({ period: 'last30Days' });
  expect(timeline.weeks.map(({ shaveCount }) => shaveCount)).toEqual([1, 0, 0, 0, 2]);
});

test('a shave counts in the month of the place where it happened', async () => {
  await seedShaveAt('2026-12-31T23:30-08:00', { utcOffsetMinutes: -480 });
  await seedShaveAt('2026-12-01T00:30+13:00', { utcOffsetMinutes: 780 });
  expect((await getOverview()).timeline.months.slice(-3)).toEqual([
    { month: '2026-11', shaveCount: 0 },
    { month: '2026-12', shaveCount: 2 },
    { month: '2027-01', shaveCount: 0 },
  ]);
});

test('the area filter applies to the totals and the months', async () => {
  await core.seedShave([razor], { area: 'head', rating: 3 });
  await core.seedShave([razor], { area: 'face', rating: 5 });
  const { totals, timeline } = await getOverview({ area: 'head' });
  expect(totals).toMatchObject({ shaveCount: 1, averageRating: 3 });
  expect(timeline.months.at(-1).shaveCount).toBe(1);
});
