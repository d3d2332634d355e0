import { createCsvCore } from '../../../test/support/csv';
import { HOUR } from '../../../test/support/test-clock';
import { updateRecord } from '../records';
import { items, shaves } from '../schema';

const HEADER = 'Date,Razor,Soap,Notes';
const ROW = '2024-03-01,Tech,Tabac,Morning';

let core;
beforeEach(async () => {
  core = await createCsvCore();
  await core.importFile([HEADER, ROW]);
  core.clock.advanceBy(HOUR);
});

const countShavesAfterImport = async (file, options?) => {
  await core.importFile(file, options);
  return (await core.readTable(shaves)).length;
};

describe('a second import adds nothing', () => {
  test('of the same file', async () => {
    expect(await countShavesAfterImport([HEADER, ROW])).toBe(1);
  });

  test('in another time zone', async () => {
    core.clock.utcOffsetMinutes = 13 * 60;
    expect(await countShavesAfterImport([HEADER, ROW])).toBe(1);
  });

  test('with other defaults', async () => {
    expect(await countShavesAfterImport([HEADER, ROW], { area: 'head', passes: 1 })).toBe(1);
  });

  test('with one more column', async () => {
    expect(await countShavesAfterImport([`${HEADER},Brush`, `${ROW},Omega`])).toBe(1);
  });

  test('after the shave was edited', async () => {
    const [shave] = await core.readTable(shaves);
    await core.runAction((tx) => updateRecord(tx, 'shave', shave.id, { notes: 'Early morning' }));
    expect(await countShavesAfterImport([HEADER, ROW])).toBe(1);
  });

  test('after one of its items was renamed', async () => {
    const [item] = await core.readTable(items);
    await core.runAction((tx) => updateRecord(tx, 'item', item.id, { name: 'Renamed' }));
    expect(await countShavesAfterImport([HEADER, ROW])).toBe(1);
  });
});

test.each([
  ['an identical row', [ROW, ROW]],
  ['a row with another razor', ['2024-03-01,Slim,Tabac,Morning']],
  ['a row with other notes', ['2024-03-01,Tech,Tabac,Evening']],
  ['a row with another time', ['2024-03-01 19:00,Tech,Tabac,Morning']],
])('%s is a second shave on that day', async (_description, rows) => {
  expect(await countShavesAfterImport([HEADER, ...rows])).toBe(2);
});

test('a row without a time matches the same shave logged in the app', async () => {
  await core.seedShave(await core.readTable(items), {
    performedAt: Date.parse('2024-03-02T07:10Z'),
    rating: 4,
  });
  expect(await countShavesAfterImport([HEADER, '2024-03-02,Tech,Tabac,'])).toBe(2);
});
