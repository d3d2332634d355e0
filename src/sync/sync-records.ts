import { isNewerVersion, type Change } from '@third-pass/protocol';
import { applyExchange, readOutgoingChanges, readSyncState, requeueAllRecords } from '../db/sync';
import { hasReason } from '../services/backend/backend';
import { callBackend, type SyncContext } from './sync-context';

/** Sends `changes` and applies the reply. Returns whether the server has more. */
const exchangePage = async (context: SyncContext, changes: Change[]) => {
  const { core } = context;
  const state = await core.runQuery(readSyncState, undefined);
  const request = { cursor: state?.cursor ?? null, changes, preferences: context.getPreferences() };
  const response = await callBackend(context, (backend, token) =>
    backend.exchangeChanges(token, request),
  );

  if (isNewerVersion(response.preferences, context.getPreferences())) {
    context.setPreferences(response.preferences);
  }
  const outcome = await core.runAction(applyExchange, { sent: changes, response });
  context.onPageApplied(outcome.result);
  return response.hasMore;
};

const exchangeAllPages = async (context: SyncContext) => {
  const readChanges = () => context.core.runQuery(readOutgoingChanges, undefined);
  let changes = await readChanges();
  do {
    let hasMore = await exchangePage(context, changes);
    // Changes sent while the phone is behind would come back to it, so it catches up first.
    while (hasMore) hasMore = await exchangePage(context, []);
    changes = await readChanges();
  } while (changes.length > 0);
};

/** Exchanges pages until the outbox is empty and the server has nothing new. */
export const syncRecords = async (context: SyncContext) => {
  try {
    await exchangeAllPages(context);
  } catch (error) {
    if (!hasReason(error, 'unknownCursor')) throw error;
    // The server was emptied or restored, so this phone may hold the only copy of any record.
    await context.core.runAction(requeueAllRecords, undefined);
    await exchangeAllPages(context);
  }
};
