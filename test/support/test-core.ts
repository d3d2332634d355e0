import { openBetterSqliteDriver } from '../../dev/node/better-sqlite-driver';
import { openNodeCore } from '../../dev/node/open-node-core';
import { createSeededRandom } from '../../dev/sample-data/seeded-random';
import { createRecord } from '../../src/db/records';
import { DEFAULT_BLADE_THRESHOLD } from '../../src/domain/blades/wear';
import { createBlankItem } from '../../src/domain/items';
import { createTestClock } from './test-clock';

/**
 * The core on an empty in-memory SQLite database. Tests change `settings` and `clock` directly.
 * The `seed` functions write records without going through a user action.
 */
export const createTestCore = async ({
  tier = 'premium',
  driver = openBetterSqliteDriver(),
  clock = createTestClock(),
  ...overrides
} = {}) => {
  const settings = { tier, defaultThreshold: DEFAULT_BLADE_THRESHOLD };
  const core = await openNodeCore({
    driver,
    clock,
    getRandom: createSeededRandom(1),
    getTier: () => settings.tier,
    getDefaultThreshold: () => settings.defaultThreshold,
    ...overrides,
  });

  const getResult = async (action, input?) => (await core.runAction(action, input)).result;

  return {
    ...core,
    driver,
    clock,
    settings,
    /** Runs `action` and returns its result without the revisions. */
    getResult,
    readTable: (table) => core.runQuery(({ db }) => db.select().from(table)),
    seedItem: (category, name, fields = {}) =>
      getResult((tx) =>
        createRecord(tx, 'item', {
          ...createBlankItem(category),
          name,
          createdAt: tx.now,
          ...fields,
        }),
      ),
    seedLoad: (razor, blade, fields = {}) =>
      getResult((tx) =>
        createRecord(tx, 'bladeLoad', {
          pieceId: tx.createId(),
          razorId: razor.id,
          bladeId: blade.id,
          loadedAt: tx.now,
          removedAt: null,
          endReason: null,
          startUses: null,
          threshold: settings.defaultThreshold,
          remindersOff: false,
          openedByShaveId: null,
          replacedLoadId: null,
          ...fields,
        }),
      ),
    seedShave: (usedItems, fields = {}) =>
      getResult((tx) =>
        createRecord(tx, 'shave', {
          performedAt: tx.now,
          utcOffsetMinutes: clock.utcOffsetMinutes,
          area: 'face',
          items: usedItems.map(({ id, category }) => ({ itemId: id, slot: category })),
          bladeLoadId: null,
          setting: null,
          passes: 3,
          rating: null,
          notes: null,
          photoKey: null,
          createdAt: tx.now,
          ...fields,
        }),
      ),
  };
};
