import type { Grant } from '@third-pass/protocol';
import { RefusalError } from '../../domain/errors';
import { hasReason } from '../../services/backend/backend';
import { attemptTask } from '../attempt-task';
import { showToast } from '../toasts';
import type { AppThunk } from '../types';
import { selectIsSignedIn } from './account-slice';
import { saveAccount, SESSION_KEY } from './session';

const ATTEMPT_OPTIONS = { errorMessage: 'Signing in did not work. Try again.' };

const explainFailure = (error: unknown): never => {
  if (hasReason(error, 'unavailable'))
    throw new RefusalError('The server could not be reached. Sign in again when you are online.');
  if (hasReason(error, 'refused'))
    throw new RefusalError('That sign-in is no longer valid. Sign in again.');
  throw error;
};

/** Exchanges the sign-in page's `grant` for a session, and shows any failure. */
export const completeSignIn =
  (grant: Grant): AppThunk<Promise<void>> =>
  (dispatch, _getState, { services }) => {
    const startSession = async () => {
      const session = await services.backend.createSession(grant).catch(explainFailure);
      await services.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
      dispatch(saveAccount({ email: session.email, isExpired: false }));
      dispatch(showToast(`Signed in as ${session.email}`));
    };
    return dispatch(attemptTask(startSession, ATTEMPT_OPTIONS));
  };

/** Opens the sign-in page, and shows any failure. Resolves to whether the user is now signed in. */
export const signIn =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services }) => {
    const grant = await dispatch(attemptTask(services.signIn.requestGrant, ATTEMPT_OPTIONS));
    if (grant) await dispatch(completeSignIn(grant));
    return selectIsSignedIn(getState());
  };
