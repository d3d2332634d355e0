import type { Database } from '../connection';
import { bladePieces, IS_REMINDED_BUT_NOT_DUE } from '../schema';

/**
 * Lets the blades that are no longer due notify again. It runs only at the commit: a count that
 * dips in the middle of an edit is not a new crossing of the threshold.
 */
export const rearmReminders = (db: Database) =>
  db.update(bladePieces).set({ reminded: false }).where(IS_REMINDED_BUT_NOT_DUE).run();
