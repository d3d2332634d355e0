import { randomUUID } from 'node:crypto';
import { openConnection } from '../../src/db/connection';
import type { Environment } from '../../src/db/context';
import { createCore } from '../../src/db/core';
import { DEFAULT_BLADE_THRESHOLD } from '../../src/domain/blades/wear';
import { systemClock } from '../../src/services/clock/clock.adapter';
import type { SqlDriver } from '../../src/services/sqlite/sql-driver';
import { openBetterSqliteDriver } from './better-sqlite-driver';

type Options = Partial<Environment> & { driver?: SqlDriver };

/** The app's core under Node: by default a premium user with an empty in-memory database. */
export const openNodeCore = async ({
  driver = openBetterSqliteDriver(),
  ...overrides
}: Options = {}) =>
  createCore(await openConnection(driver), {
    clock: systemClock,
    createId: randomUUID,
    getRandom: Math.random,
    getTier: () => 'premium',
    getDefaultThreshold: () => DEFAULT_BLADE_THRESHOLD,
    ...overrides,
  });
