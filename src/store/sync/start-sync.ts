import { createSyncScheduler, type SyncScheduler } from '../../sync';
import {
  accountChanged,
  completeSignIn,
  discardSession,
  selectAccount,
  selectIsSignedIn,
} from '../account';
import { recordsChanged } from '../events';
import { addActionListener } from '../listeners';
import { settingsChanged } from '../settings';
import type { BackgroundTask } from '../types';
import { runSync } from './run-sync';
import { syncRequested } from './sync-slice';

/** Lets the screen update first, and sends a burst of edits together. */
export const CHANGE_DELAY_MS = 1_000;

/** While the user is signed in, syncs at start-up, after changes, on return to the app and on request. */
export const startSync =
  (): BackgroundTask =>
  (dispatch, getState, { services }) => {
    let scheduler: SyncScheduler | null = null;
    const syncImmediately = () => scheduler?.scheduleSync(0);
    const syncAfterDelay = () => scheduler?.scheduleSync(CHANGE_DELAY_MS);

    // Each session has its own scheduler, so a request that hangs cannot hold up the next session.
    const restartScheduler = () => {
      scheduler?.stop();
      scheduler = selectIsSignedIn(getState())
        ? createSyncScheduler((signal) => dispatch(runSync(signal)), services.getRandom)
        : null;
      syncImmediately();
    };

    // The iOS keychain survives a reinstall, so it can hold the token of an earlier installation.
    if (selectAccount(getState()) === null) dispatch(discardSession());
    restartScheduler();

    const unsubscribeFunctions = [
      dispatch(addActionListener(accountChanged.match, restartScheduler)),
      dispatch(addActionListener(syncRequested.match, syncImmediately)),
      dispatch(addActionListener(settingsChanged.match, syncAfterDelay)),
      dispatch(
        addActionListener(recordsChanged.match, ({ payload }) => {
          if (payload.source === 'local') syncAfterDelay();
        }),
      ),
      services.system.addForegroundListener(syncImmediately),
      services.signIn.addGrantListener(
        (grant) => dispatch(completeSignIn(grant)),
        services.system.logError,
      ),
    ];

    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      scheduler?.stop();
    };
  };
