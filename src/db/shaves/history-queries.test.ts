import { buildShave } from '../../../test/support/builders';
import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { createTestCore } from '../../../test/support/test-core';
import { createRecords } from '../records';
import { countShavesByDay, listShaveKeys } from './history-queries';
import { deleteShave } from './shave-actions';

let core, razor, tabac;

beforeEach(async () => {
  core = await createTestCore();
  razor = await core.seedItem('razor', 'R41', { brand: 'Mühle' });
  tabac = await core.seedItem('soap', 'Tabac');
  const cade = await core.seedItem('soap', 'Cade', { brand: "L'Occitane" });
  const seedDaysAgo = (days, usedItems, fields?) =>
    core.seedShave(usedItems, { performedAt: START_INSTANT - days * DAY, ...fields });
  await seedDaysAgo(3, [razor, tabac], { rating: 0, notes: '100% smooth' });
  await seedDaysAgo(1, [tabac], { area: 'head' });
  await seedDaysAgo(2, [razor, cade], { rating: 4.5 });
  await core.runAction(deleteShave, (await seedDaysAgo(0, [razor, tabac])).id);
});

const listDaysOfMonth = async (filter) =>
  (await core.runQuery(listShaveKeys, { limit: 3, ...filter })).map(({ day }) =>
    Number(day.slice(8)),
  );

test.each([
  [{}, [7, 6, 5]],
  [{ limit: 2 }, [7, 6]],
  [{ area: 'head' }, [7]],
  [{ rating: 4 }, [6]],
  [{ rating: 'unrated' }, [7]],
  [{ period: '2027-01-06' }, [6]],
  [{ period: '2026-12' }, []],
  [{ search: 'muhle r41' }, [6, 5]],
  [{ search: 'tabac r41' }, [5]],
  [{ search: 'SMOOTH' }, [5]],
  [{ search: '%' }, [5]],
  [{ search: '_' }, []],
  [{ search: 'l’occ' }, [6]],
  [{ search: '"' }, []],
])('the filter %j lists the days %j', async (filter, expected) => {
  expect(await listDaysOfMonth(filter)).toEqual(expected);
});

test("an item's shaves are listed newest first", async () => {
  expect(await listDaysOfMonth({ itemId: tabac.id })).toEqual([7, 5]);
});

test('a search for an item with thousands of uses lists the same newest shaves', async () => {
  const oldShaves = Array.from({ length: 5_001 }, () =>
    buildShave([tabac], {}, Date.UTC(2020, 0, 20)),
  );
  await core.runAction((tx) => createRecords(tx, 'shave', oldShaves));
  expect(await listDaysOfMonth({ search: 'tabac' })).toEqual([7, 5, 20]);
});

test('the calendar counts the live shaves of each day', async () => {
  expect(await core.runQuery(countShavesByDay, { period: '2027-01' })).toEqual({
    '2027-01-05': 1,
    '2027-01-06': 1,
    '2027-01-07': 1,
  });
});
