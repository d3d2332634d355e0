import { openConnection } from '../src/db/connection';
import type { Environment } from '../src/db/context';
import { createCore } from '../src/db/core';
import { DEFAULT_BLADE_THRESHOLD } from '../src/domain/blades/wear';
import { systemClock } from '../src/services/clock/clock.adapter';
import type { SqlDriver } from '../src/services/sqlite/sql-driver';

/** The app's core without the app, for scripts, benchmarks and tests. The user is premium by default. */
export const openDevCore = async (driver: SqlDriver, overrides: Partial<Environment> = {}) =>
  createCore(await openConnection(driver), {
    clock: systemClock,
    createId: () => crypto.randomUUID(),
    getRandom: Math.random,
    getTier: () => 'premium',
    getDefaultThreshold: () => DEFAULT_BLADE_THRESHOLD,
    ...overrides,
  });
