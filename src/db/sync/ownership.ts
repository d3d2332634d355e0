import type { QueryContext, Transaction } from '../context';
import { bladePieces, outbox, photoStates, syncState } from '../schema';
import { requeueAllRecords } from './outbox';
import { RECORD_TABLES } from './record-tables';

// The owner is an address and not an account id, because an emptied server gives the same person a new id.

export const readSyncState = ({ db }: QueryContext) => db.select().from(syncState).get();

const setOwner = async ({ db }: Transaction, ownerEmail: string) => {
  await db.delete(photoStates);
  await db.delete(syncState);
  await db.insert(syncState).values({ ownerEmail });
};

/** Gives a den that has never synced to `email`. Returns whether the den is now theirs. */
export const claimDen = async (tx: Transaction, email: string) => {
  const state = await readSyncState(tx);
  if (state) return state.ownerEmail === email;
  await setOwner(tx, email);
  return true;
};

/** Gives another account's den to `email`, and queues all of it for upload. */
export const adoptDen = async (tx: Transaction, email: string) => {
  await setOwner(tx, email);
  await requeueAllRecords(tx);
};

/** Removes another account's den from this phone, with no deletions to sync, and starts one for `email`. */
export const eraseDen = async (tx: Transaction, email: string) => {
  for (const table of [...Object.values(RECORD_TABLES), bladePieces, outbox]) {
    await tx.db.delete(table);
  }
  await setOwner(tx, email);
};
