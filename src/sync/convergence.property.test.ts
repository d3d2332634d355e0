import { randomUUID } from 'node:crypto';
import { getNextUpdatedAt } from '@third-pass/protocol';
import { isTable } from 'drizzle-orm';
import fc from 'fast-check';
import { openDevCore } from '../../dev/open-dev-core';
import { isSimulatedFault, SimulatedFault } from '../../dev/stand-ins/faulty-database';
import { startMemoryHost, startServerHost } from '../../test/support/backend-hosts';
import { recountFromFacts } from '../../test/support/recount';
import { createJpeg, createPhotoKey } from '../../test/support/sync-builders';
import { createSyncedDen, syncInOrder } from '../../test/support/synced-den';
import { createTestClock, DAY, HOUR, START_INSTANT } from '../../test/support/test-clock';
import { createEmail } from '../../test/support/test-server';
import { correctCount, moveBlade } from '../db/blades/blade-actions';
import { deleteItem } from '../db/items/item-actions';
import { saveItem } from '../db/items/save-item';
import * as schema from '../db/schema';
import { deleteShave } from '../db/shaves/shave-actions';
import { RefusalError } from '../domain/errors';
import { hasReason } from '../services/backend/backend';

// Ids break ties, so they must follow from the seed for a failure to repeat.
let mockIdCount = 0;
jest.mock('node:crypto', () => {
  const actual = jest.requireActual('node:crypto');
  const createId = () => {
    const hex = actual.hash('sha1', String((mockIdCount += 1)));
    return `${hex.slice(0, 8)}-0000-4000-8000-${hex.slice(8, 20)}`;
  };
  return { ...actual, randomUUID: createId };
});

const SEED = 20270108;
const DEVICE_COUNT = 3;

const isLive = ({ deletedAt }) => deletedAt === null;

/** Runs a sync in a process that dies at its `statementCount`th SQL statement. */
const syncUntilRestart = async (den, statementCount) => {
  let remainingCount = Infinity;
  const executeStatement = async (...inputs) => {
    remainingCount -= 1;
    if (remainingCount < 0) throw new SimulatedFault('The app was closed');
    return den.driver.executeStatement(...inputs);
  };
  const core = await openDevCore({ ...den.driver, executeStatement }, { clock: den.clock });
  remainingCount = statementCount;
  await den.sync([], { core });
};

/** Each does nothing when the den lacks its target. */
const STEPS = {
  sync: (den, { faults }) => den.sync(faults),
  restartDuringSync: (den, { number }) => syncUntilRestart(den, number),
  logShave: async (den, { flag }, { razor, soap }, model) => {
    if (!razor) return;
    const photoKey = flag ? createPhotoKey() : null;
    if (photoKey) await den.photoFiles.writePhoto(photoKey, model.jpeg);
    const items = [razor, soap]
      .filter(Boolean)
      .map(({ id, category }) => ({ itemId: id, slot: category }));
    model.keptShaveIds.add((await den.logShave(razor, { items, photoKey })).id);
  },
  editShave: (den, { number }, { shave }) => shave && den.editShave(shave, { notes: `${number}` }),
  deleteShave: async (den, _step, { shave }, model) => {
    if (!shave) return;
    await den.performAction(deleteShave, shave.id);
    model.keptShaveIds.delete(shave.id);
  },
  loadBlade: (den, _step, { razor, blade }) => razor && blade && den.loadBlade(razor, blade),
  moveBlade: (den, _step, { razor, piece }) =>
    razor && piece && den.performAction(moveBlade, { pieceId: piece.id, razorId: razor.id }),
  correctCount: (den, { number }, { piece }) =>
    piece && den.performAction(correctCount, { pieceId: piece.id, uses: number }),
  saveSoap: (den, { number, flag }, { soap }) =>
    den.performAction(saveItem, {
      id: (flag && soap?.id) || randomUUID(),
      category: 'soap',
      brand: '',
      name: `Soap ${number}`,
      tags: [`Tag ${number % 3}`],
    }),
  deleteItem: (den, { number }, { razor, blade, soap }) => {
    const item = [razor, blade, soap][number % 3];
    return item && den.performAction(deleteItem, item.id);
  },
  setThreshold: (den, { number }) => {
    const updatedAt = getNextUpdatedAt(den.clock.now(), den.preferences.updatedAt);
    den.preferences = { defaultBladeThreshold: number + 1, updatedAt };
  },
};

const scenarioArbitrary = fc.record({
  clockSkews: fc.array(fc.constantFrom(0, 0, HOUR, -3 * DAY, 40 * DAY), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(STEPS), 'sync', 'sync', 'logShave', 'logShave'),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      faults: fc.array(fc.constantFrom({}, { failure: 'unavailable' }, { isReplyLost: true }), {
        maxLength: 4,
      }),
      targetIndex: fc.nat(2),
      number: fc.nat(80),
      flag: fc.boolean(),
    }),
    { minLength: 10, maxLength: 60, size: 'max' },
  ),
});

/** Every synced or derived row, in a fixed order. `reminded` belongs to one device. */
const readTables = async (den) => {
  const { outbox, syncState, photoStates, ...tables } = schema;
  const rowsByTable = {};
  for (const [name, table] of Object.entries(tables)) {
    if (!isTable(table)) continue;
    const rows = (await den.readTable(table)).map(({ reminded, ...row }) => JSON.stringify(row));
    rowsByTable[name] = rows.sort().map((json) => JSON.parse(json));
  }
  return rowsByTable;
};

const pickTargets = ({ items, shaves, bladePieces }, index) => {
  const pickRow = (rows) => rows[index % rows.length];
  const pickItem = (category) =>
    pickRow(items.filter((item) => isLive(item) && item.category === category));
  return {
    razor: pickItem('razor'),
    blade: pickItem('blade'),
    soap: pickItem('soap'),
    shave: pickRow(shaves.filter(isLive)),
    piece: pickRow(bladePieces),
  };
};

const playStep = async (den, step, model) => {
  try {
    await STEPS[step.name](den, step, pickTargets(await readTables(den), step.targetIndex), model);
  } catch (error) {
    const isExpected =
      error instanceof RefusalError || hasReason(error, 'unavailable') || isSimulatedFault(error);
    if (!isExpected) throw error;
  }
};

const indexBy = (rows, field) => Object.fromEntries(rows.map((row) => [row.id, row[field]]));

const playScenario = async (host, jpeg, { clockSkews, steps }) => {
  const email = createEmail();
  const model = { jpeg, keptShaveIds: new Set() };
  const dens = [];
  for (const skew of clockSkews) {
    dens.push(
      await createSyncedDen(host, email, {
        clock: createTestClock(START_INSTANT + skew),
        createId: randomUUID,
      }),
    );
  }
  await syncInOrder(...dens, ...dens);
  for (const step of steps) await playStep(dens[step.deviceIndex], step, model);
  await syncInOrder(...dens, ...dens, ...dens);

  const tables = await readTables(dens[0]);
  const liveShaves = tables.shaves.filter(isLive);
  const photoKeys = liveShaves.flatMap(({ photoKey }) => photoKey ?? []);
  for (const den of dens) {
    expect(await readTables(den)).toEqual(tables);
    expect(den.preferences).toEqual(dens[0].preferences);
    expect(await den.photoFiles.listPhotoKeys()).toEqual(expect.arrayContaining(photoKeys));
    expect(await den.getSummary()).toMatchObject({ waitingCount: 0, refusedRecordCount: 0 });
    await den.close();
  }

  const expected = recountFromFacts({ ...tables, loads: tables.bladeLoads, shaves: liveShaves });
  expect(indexBy(liveShaves, 'bladeUseNumber')).toEqual(expected.useNumbers);
  expect(indexBy(tables.bladePieces, 'uses')).toEqual(expected.bladeUses);
  expect(indexBy(tables.items, 'useCount')).toEqual(expected.itemUses);
  expect(liveShaves.map(({ id }) => id)).toEqual(expect.arrayContaining([...model.keptShaveIds]));
  expect(tables.items.filter((item) => !isLive(item) && item.useCount > 0)).toEqual([]);
};

test.each([
  ['the in-memory stand-in with pages of 3', 80, () => startMemoryHost({ pageSize: 3 })],
  ['the real server', 15, startServerHost],
])(
  'three devices converge through %s, in %i runs with skewed clocks, lost messages and restarts',
  async (_name, numRuns, startHost) => {
    const host = await startHost();
    const restoreEmptyServer = await host.createBackup();
    const jpeg = await createJpeg();
    const resetRun = async () => {
      mockIdCount = 0;
      host.clock?.advanceBy(HOUR);
      await restoreEmptyServer();
    };
    const property = fc
      .asyncProperty(scenarioArbitrary, (scenario) => playScenario(host, jpeg, scenario))
      .beforeEach(resetRun);
    await fc.assert(property, { seed: SEED, numRuns }).finally(host.close);
  },
  300_000,
);
