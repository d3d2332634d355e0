import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { createTestCore } from '../../../test/support/test-core';
import { deleteRecord, readRecord, updateRecord } from '../records';
import { bladePieces, items, shaves } from '../schema';

let core, razor, blade;

beforeEach(async () => {
  core = await createTestCore();
  razor = await core.seedItem('razor', '34C');
  blade = await core.seedItem('blade', 'Nacet');
});

const findRow = async (table, id) => (await core.readTable(table)).find((row) => row.id === id);

test('a shave sets the use count and last used day of its items', async () => {
  await core.seedShave([razor], { performedAt: START_INSTANT - DAY });
  expect(await findRow(items, razor.id)).toMatchObject({ useCount: 1, lastUsedDay: '2027-01-07' });
});

test('deleting the only shave clears the usage', async () => {
  const shave = await core.seedShave([razor]);
  await core.runAction((tx) => deleteRecord(tx, 'shave', shave.id));
  expect(await findRow(items, razor.id)).toMatchObject({
    useCount: 0,
    lastUsedAt: null,
    lastUsedDay: null,
  });
});

test('recomputing leaves the item record unchanged', async () => {
  core.clock.advanceBy(DAY);
  await core.seedShave([razor]);
  expect(await core.runQuery((context) => readRecord(context, 'item', razor.id))).toEqual(razor);
});

test('a backdated shave renumbers the later ones', async () => {
  const load = await core.seedLoad(razor, blade, { startUses: 64 });
  const later = await core.seedShave([razor, blade], { bladeLoadId: load.id });
  await core.seedShave([razor, blade], { bladeLoadId: load.id, performedAt: START_INSTANT - DAY });
  expect((await findRow(shaves, later.id)).bladeUseNumber).toBe(66);
});

test('of two open loads in one razor, the later one is loaded', async () => {
  const later = await core.seedLoad(razor, blade);
  const earlier = await core.seedLoad(razor, blade, { loadedAt: START_INSTANT - DAY });
  expect((await findRow(bladePieces, later.pieceId)).state).toBe('loaded');
  expect((await findRow(bladePieces, earlier.pieceId)).state).toBe('setAside');
});

test('an open load in an archived razor reads as set aside', async () => {
  const load = await core.seedLoad(razor, blade);
  await core.runAction((tx) => updateRecord(tx, 'item', razor.id, { status: 'archived' }));
  expect((await findRow(bladePieces, load.pieceId)).state).toBe('setAside');
});

test('a deleted load counts while a live shave refers to it', async () => {
  const load = await core.seedLoad(razor, blade);
  const shave = await core.seedShave([razor, blade], { bladeLoadId: load.id });
  await core.runAction((tx) => deleteRecord(tx, 'bladeLoad', load.id));
  expect(await core.readTable(bladePieces)).toMatchObject([{ uses: 1 }]);
  await core.runAction((tx) => deleteRecord(tx, 'shave', shave.id));
  expect(await core.readTable(bladePieces)).toEqual([]);
});
