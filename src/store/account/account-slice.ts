import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../validation/account';

export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: { accountChanged: (_state, { payload }: PayloadAction<Account | null>) => payload },
  selectors: {
    selectAccount: (account) => account,
    selectIsSignedIn: (account) => account !== null && !account.isExpired,
  },
});

export const { accountChanged } = accountSlice.actions;
export const { selectAccount, selectIsSignedIn } = accountSlice.selectors;
