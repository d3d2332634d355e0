import { RefusalError } from '../../domain/errors';
import { BackendError, hasReason } from '../../services/backend/backend';
import { showToast } from '../toasts';
import type { AppThunk } from '../types';
import { expireSession, readSession, saveAccount, SESSION_KEY } from './session';

/** Removes any token from the phone and asks the server to revoke it. It never rejects. */
export const discardSession =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { services: { backend, secureStore, system } }) => {
    try {
      const { token } = await readSession(secureStore);
      await secureStore.removeItem(SESSION_KEY);
      await backend.revokeSession(token);
    } catch (error) {
      // Offline, the token's only copy is gone all the same, and the server expires the session.
      if (!(error instanceof BackendError)) system.logError(error);
    }
  };

/** The den and its queue stay on the phone. */
export const signOut = (): AppThunk<Promise<void>> => (dispatch) => {
  dispatch(saveAccount(null));
  dispatch(showToast('Signed out. Your den stays on this phone.'));
  return dispatch(discardSession());
};

export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    try {
      const { token } = await readSession(services.secureStore);
      await services.backend.deleteAccount(token);
    } catch (error) {
      if (hasReason(error, 'unavailable'))
        throw new RefusalError('The server could not be reached. Try again when you are online.');
      if (!hasReason(error, 'unauthorized')) throw error;
      dispatch(expireSession());
      throw new RefusalError('Sign in again, then delete your account.');
    }
    dispatch(saveAccount(null));
    dispatch(showToast('Account deleted. Your den stays on this phone.'));
    await dispatch(discardSession());
  };
