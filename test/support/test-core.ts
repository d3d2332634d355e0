import { openBetterSqliteDriver } from '../../dev/stand-ins/better-sqlite-driver';
import { openDevCore } from '../../dev/open-dev-core';
import { createSeededRandom } from '../../dev/sample-data/seeded-random';
import { createRecord } from '../../src/db/records';
import { DEFAULT_BLADE_THRESHOLD } from '../../src/domain/blades/wear';
import { buildItem, buildLoad, buildShave } from './builders';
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
  const core = await openDevCore(driver, {
    clock,
    getRandom: createSeededRandom(1),
    getTier: () => settings.tier,
    getDefaultThreshold: () => settings.defaultThreshold,
    ...overrides,
  });

  const getResult = async (action, input?) => (await core.runAction(action, input)).result;
  const seedRecord = (kind, fields) => getResult((tx) => createRecord(tx, kind, fields));

  return {
    ...core,
    driver,
    clock,
    settings,
    /** Runs `action` and returns its result without the revisions. */
    getResult,
    readTable: (table) => core.runQuery(({ db }) => db.select().from(table)),
    seedItem: (category, name, fields?) =>
      seedRecord('item', buildItem(category, name, fields, clock.now())),
    seedLoad: (razor, blade, fields?) =>
      seedRecord('bladeLoad', buildLoad(razor, blade, fields, clock.now())),
    seedShave: (usedItems, fields?) =>
      seedRecord('shave', buildShave(usedItems, fields, clock.now())),
  };
};
