import fc from 'fast-check';
import { createCsvCore } from '../../../test/support/csv';
import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { toLocalDay } from '../../domain/local-time';
import { bladeLoads, bladePieces, items, shaves } from '../schema';
import { deleteShave } from '../shaves/shave-actions';

const HEADER = 'Date,Razor,Blade,Blade use';

let core;
beforeEach(async () => {
  core = await createCsvCore();
});

const formatDaysAgo = (dayCount) => toLocalDay(START_INSTANT - dayCount * DAY, 0);

/** Imports `rows` of "razor,blade,use" on consecutive days, the last of them `daysAgo`. */
const importDailyRows = (rows, daysAgo = 1) =>
  core.importFile([
    HEADER,
    ...rows.map((row, index) => `${formatDaysAgo(daysAgo + rows.length - 1 - index)},${row}`),
  ]);

const listUseNumbers = () => core.exportColumn('log', 'bladeUse');

/** Each physical blade as "blade(uses) state razor", oldest first. */
const describePieces = async () => {
  const names = new Map((await core.readTable(items)).map(({ id, name }) => [id, name]));
  return (await core.readTable(bladePieces))
    .sort((a, b) => a.firstLoadedAt - b.firstLoadedAt)
    .map(
      ({ bladeId, uses, state, razorId }) =>
        `${names.get(bladeId)}(${uses}) ${state} ${names.get(razorId)}`,
    );
};

test.each([
  [
    'a rising count continues the blade across razors',
    ['R,A,1', 'R,A,2', 'S,A,3'],
    ['A(3) loaded S'],
  ],
  ['a 1 starts another blade', ['R,A,1', 'R,A,1'], ['A(1) discarded R', 'A(1) loaded R']],
  ['a fall starts another blade', ['R,A,7', 'R,A,3'], ['A(7) discarded R', 'A(3) loaded R']],
  ['a skip is a correction', ['R,A,1', 'R,A,4'], ['A(4) loaded R']],
  ['a repeat is a correction', ['R,A,2', 'R,A,2'], ['A(2) loaded R']],
  [
    'a blade is resumed after another',
    ['R,A,1', 'R,B,1', 'R,A,2'],
    ['A(2) loaded R', 'B(1) discarded R'],
  ],
  [
    'two razors each keep their own blade of one item',
    ['R,A,1', 'S,A,1', 'R,A,2', 'S,A,2'],
    ['A(2) loaded R', 'A(2) loaded S'],
  ],
  ['a row without a count adds no use', ['R,A,1', 'R,A,'], ['A(1) loaded R']],
  ['another blade without a count empties the razor', ['R,A,1', 'R,B,'], ['A(1) discarded R']],
])('%s', async (_behaviour, rows, expectedPieces) => {
  await importDailyRows(rows);
  expect(
    (await core.exportRows('log')).map(
      ({ razor, blade, bladeUse }) => `${razor},${blade},${bladeUse}`,
    ),
  ).toEqual(rows);
  expect(await describePieces()).toEqual(expectedPieces);
});

test.each([
  [30, 'loaded'],
  [31, 'discarded'],
])('a blade last used %i days ago is %s', async (daysAgo, state) => {
  await importDailyRows(['R,A,1'], daysAgo);
  expect(await describePieces()).toEqual([`A(1) ${state} R`]);
});

test("a load takes its blade item's threshold, else the default", async () => {
  core.settings.defaultThreshold = 4;
  await core.seedItem('blade', 'A', { bladeThreshold: 9 });
  await importDailyRows(['R,A,1', 'S,B,1']);
  expect(await core.readTable(bladeLoads)).toMatchObject([{ threshold: 9 }, { threshold: 4 }]);
});

test('a blade first seen in mid-life is not a fresh one, which would count against stock', async () => {
  await importDailyRows(['R,A,39']);
  expect(await core.readTable(bladePieces)).toMatchObject([{ startUses: 38 }]);
});

test("deleting an imported blade's only shave takes the blade with it", async () => {
  await importDailyRows(['R,A,1']);
  const [shave] = await core.readTable(shaves);
  await core.runAction(deleteShave, shave.id);
  expect(await describePieces()).toEqual([]);
});

describe('the count', () => {
  test.each([
    'Astra (3),',
    'Astra #3,',
    'Astra [3rd use],',
    'Astra (3),3',
    'Astra,#3',
    'Astra,3/5',
    'Astra,3.0',
  ])('is read from "%s"', async (cells) => {
    await importDailyRows([`R,${cells}`]);
    expect(await core.exportRows('log')).toMatchObject([{ blade: 'Astra', bladeUse: '3' }]);
  });

  test('is not a number in the name that the count column contradicts', async () => {
    await importDailyRows(['R,Personna (74),', 'R,Personna (74),2']);
    expect(await core.exportColumn('log', 'blade')).toEqual(['Personna (74)', 'Personna (74)']);
  });

  test('continues the earlier blade where the row names no blade or no razor', async () => {
    await importDailyRows(['R,A,1', 'R,,2', ',A,3']);
    expect(await describePieces()).toEqual(['A(3) loaded R']);
  });

  test('gets a placeholder item where there is nothing to continue', async () => {
    await importDailyRows([',A,1', 'R,,4']);
    expect(await describePieces()).toEqual([
      'A(1) loaded Unknown razor',
      'Unknown blade(4) loaded R',
    ]);
  });
});

describe('when R already holds A(2)', () => {
  let storedLoad;
  beforeEach(async () => {
    await importDailyRows(['R,A,1', 'R,A,2'], 10);
    [storedLoad] = await core.readTable(bladeLoads);
  });

  test.each([
    ['a later use 3 continues it', ['R,A,3'], 1, ['A(3) loaded R']],
    ['a later blade does not displace it', ['R,B,1'], 1, ['A(2) loaded R', 'B(1) setAside R']],
    [
      'a later use in another razor does not move it',
      ['S,A,3'],
      1,
      ['A(2) loaded R', 'A(3) loaded S'],
    ],
    ['earlier rows do not renumber it', ['R,A,3'], 20, ['A(3) setAside R', 'A(2) loaded R']],
  ])('%s', async (_behaviour, rows, daysAgo, expectedPieces) => {
    await importDailyRows(rows, daysAgo);
    expect(await describePieces()).toEqual(expectedPieces);
    expect(await core.readTable(bladeLoads)).toContainEqual(storedLoad);
  });
});

test("a second file continues the first file's closed blade", async () => {
  await importDailyRows(['R,A,1'], 60);
  await importDailyRows(['S,A,2']);
  expect(await describePieces()).toEqual(['A(2) loaded S']);
});

test('any two files keep their use numbers, and leave at most one open load per razor', async () => {
  const row = fc.record({
    daysAgo: fc.constantFrom(1, 2, 3, 4, 5, 40, 41),
    razor: fc.constantFrom('R', 'S'),
    blade: fc.constantFrom('A', 'B'),
    use: fc.constantFrom('', '1', '2', '3', '4', '9'),
  });
  const file = fc.array(row, { maxLength: 20, size: 'max' });

  const property = fc.asyncProperty(file, file, async (...files) => {
    core = await createCsvCore();
    for (const [fileIndex, rows] of files.entries()) {
      const storedLoads = await core.readTable(bladeLoads);
      // The setting tells the files apart, and the notes carry the expected use number.
      const lines = rows.map(({ daysAgo, razor, blade, use }) =>
        [formatDaysAgo(daysAgo), razor, blade, use, fileIndex, use].join(),
      );
      await core.importFile([`${HEADER},Setting,Notes`, ...lines]);
      expect(await core.readTable(bladeLoads)).toEqual(expect.arrayContaining(storedLoads));
    }

    expect(await listUseNumbers()).toHaveLength(files.flat().length);
    expect(await listUseNumbers()).toEqual(await core.exportColumn('log', 'notes'));
    const openLoads = (await core.readTable(bladeLoads)).filter(
      ({ removedAt }) => removedAt === null,
    );
    expect(new Set(openLoads.map(({ razorId }) => razorId)).size).toBe(openLoads.length);
    await core.close();
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
