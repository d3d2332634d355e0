import { sessionSchema } from '@third-pass/protocol';
import { BackendError } from '../../services/backend/backend';
import { defineStoredValue } from '../../services/key-value/key-value';
import type { SecureStore } from '../../services/secure-store/secure-store';
import { accountSchema, type Account } from '../../validation/account';
import type { AppThunk } from '../types';
import { accountChanged, selectAccount } from './account-slice';

/** The secure store's key. The token is kept nowhere else. */
export const SESSION_KEY = 'session';

export const storedAccount = defineStoredValue('account', accountSchema);

/** Rejects as a 401 does when there is none, as on a phone that was restored from a backup. */
export const readSession = async (secureStore: SecureStore) => {
  const json = await secureStore.getItem(SESSION_KEY);
  if (json === null) throw new BackendError('unauthorized', 'The secure store holds no session');
  return sessionSchema.parse(JSON.parse(json));
};

export const saveAccount =
  (account: Account | null): AppThunk =>
  (dispatch, _getState, { services }) => {
    storedAccount.write(services.keyValue, account);
    dispatch(accountChanged(account));
  };

export const expireSession = (): AppThunk => (dispatch, getState) => {
  const account = selectAccount(getState());
  if (account) dispatch(saveAccount({ ...account, isExpired: true }));
};
