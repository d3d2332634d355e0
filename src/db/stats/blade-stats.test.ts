import { seedRecords } from '../../../dev/sample-data/seed-records';
import { buildBladeRun } from '../../../test/support/stats-log';
import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { createTestCore } from '../../../test/support/test-core';
import { getAverageRating } from '../../domain/stats/ratings';
import { getBladeStats, getPairingStats } from '.';

let core, slant, tech, astra, feather;

beforeEach(async () => {
  core = await createTestCore();
  slant = await core.seedItem('razor', 'Slant');
  tech = await core.seedItem('razor', 'Tech');
  astra = await core.seedItem('blade', 'Astra');
  feather = await core.seedItem('blade', 'Feather');
});

const getStats = async (fields) => {
  const filter = { period: 'allTime', area: null, today: '2027-01-08', ...fields };
  return {
    ...(await core.runQuery(getBladeStats, filter)),
    ...(await core.runQuery(getPairingStats, filter)),
  };
};

/** Returns the load. */
const seedRun = async (usedItems, daysAgo, ratings, fields) => {
  const run = buildBladeRun(usedItems, START_INSTANT - daysAgo * DAY, ratings, fields);
  await core.runAction(seedRecords, run);
  return run.bladeLoad[0];
};

describe('average life', () => {
  test('is the mean final count of the discarded blades, longest first', async () => {
    await seedRun([slant, astra], 30, [null, null]);
    await seedRun([slant, feather], 20, [null, null, null]);
    await seedRun([slant, feather], 10, Array(6).fill(null));
    expect((await getStats()).lives).toMatchObject([
      { blade: { name: 'Feather' }, pieceCount: 2, averageUses: (3 + 6) / 2, maxUses: 6 },
      { blade: { name: 'Astra' }, pieceCount: 1, averageUses: 2, maxUses: 2 },
    ]);
  });

  test.each([
    ['is still loaded', [4], { removedAt: null, endReason: null }],
    ['is set aside', [4], { endReason: 'setAside' }],
    ['was discarded unused', [], {}],
  ])('leaves out a blade that %s', async (_name, ratings, load) => {
    await seedRun([slant, astra], 10, ratings, { load });
    expect((await getStats()).lives).toEqual([]);
  });

  test('includes a starting count', async () => {
    await seedRun([slant, astra], 10, [4, 4], { load: { startUses: 538 } });
    expect((await getStats()).lives).toMatchObject([{ averageUses: 540 }]);
  });

  test('follows a blade across razors', async () => {
    const { pieceId } = await seedRun([slant, astra], 10, [4, 4], { load: { endReason: 'moved' } });
    await seedRun([tech, astra], 8, [4, 4, 4], { load: { pieceId } });
    expect((await getStats()).lives).toMatchObject([{ pieceCount: 1, averageUses: 5 }]);
  });

  test('takes the blades used in the period, with their uses from before it', async () => {
    await seedRun([slant, astra], 60, [4]);
    await seedRun([slant, astra], 32, [4, 4, 4, 4]);
    expect((await getStats({ period: 'last30Days' })).lives).toMatchObject([
      { pieceCount: 1, averageUses: 4 },
    ]);
  });
});

describe('pairings', () => {
  test('average the rated shaves of each razor and blade, best first', async () => {
    await seedRun([slant, astra], 30, [3, 4, 3.5, null]);
    await seedRun([tech, astra], 20, [5, 4, 4.5]);
    await seedRun([slant, feather], 10, [4, 4, 5, 3]);
    expect((await getStats()).pairings).toMatchObject([
      { razor: { name: 'Tech' }, blade: { name: 'Astra' }, ratedCount: 3, averageRating: 4.5 },
      { razor: { name: 'Slant' }, blade: { name: 'Feather' }, ratedCount: 4, averageRating: 4 },
      { razor: { name: 'Slant' }, blade: { name: 'Astra' }, ratedCount: 3, averageRating: 3.5 },
    ]);
  });

  test('need three rated shaves', async () => {
    await seedRun([slant, astra], 10, [5, 5, null]);
    expect((await getStats()).pairings).toEqual([]);
  });

  test('include shaves that name a blade without a load', async () => {
    for (const rating of [3, 4, 5]) await core.seedShave([astra, slant], { rating });
    expect((await getStats()).pairings).toMatchObject([{ ratedCount: 3, averageRating: 4 }]);
  });

  test('leave out shaves without a blade', async () => {
    for (const rating of [3, 4, 5]) await core.seedShave([slant], { rating });
    expect((await getStats()).pairings).toEqual([]);
  });
});

describe('rating by use', () => {
  test('averages each use number per blade item, the most rated item first', async () => {
    await seedRun([slant, astra], 30, [1]);
    await seedRun([slant, feather], 20, [5, 4, 2]);
    await seedRun([tech, feather], 10, [4, null, 3]);
    const { curves } = await getStats();
    expect(curves.map(({ blade, ranges }) => [blade.name, ranges.map(getAverageRating)])).toEqual([
      ['Feather', [(5 + 4) / 2, 4, (2 + 3) / 2]],
      ['Astra', [1]],
    ]);
  });

  test.each([
    [[30, 20], null],
    [[30, 20, 10], 2],
  ])('with dulling blades from %j days ago, the last good use is %s', async (starts, expected) => {
    for (const daysAgo of starts) await seedRun([slant, astra], daysAgo, [5, 4.5, 3]);
    expect((await getStats()).curves).toMatchObject([{ lastGoodUse: expected }]);
  });

  test('reports no drop where the ratings scatter widely', async () => {
    await seedRun([slant, astra], 30, [5, 1]);
    await seedRun([slant, astra], 20, [2, 5]);
    await seedRun([slant, astra], 10, [5, 2]);
    expect((await getStats()).curves).toMatchObject([{ lastGoodUse: null }]);
  });

  test('is empty for a log without ratings', async () => {
    await seedRun([slant, astra], 10, [null, null, null]);
    expect((await getStats()).curves).toEqual([]);
  });
});

test.each([
  ['area', { area: 'head' }],
  ['period', { period: 'last30Days' }],
])('the %s filter applies to every blade figure', async (_name, filter) => {
  await seedRun([slant, astra], 60, [4, 4, 4]);
  await seedRun([slant, feather], 10, [4, 4, 4], { shave: { area: 'head' } });
  const expected = [{ blade: { name: 'Feather' } }];
  expect(await getStats(filter)).toMatchObject({
    curves: expected,
    lives: expected,
    pairings: expected,
  });
});
