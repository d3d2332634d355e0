import type { PooledDatabase } from './database/open-database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything that a route needs from outside. An entry point hands it in. */
export type Context = {
  db: PooledDatabase;
  settings: Settings;
  mailer: Mailer;
  clock: { now(): number };
};
