import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/account-slice';
import { api } from './api';
import { feedSlice } from './feed/feed-slice';
import { premiumSlice } from './premium/premium-slice';
import { settingsSlice } from './settings/settings-slice';
import { syncSlice } from './sync/sync-slice';
import { toastSlice } from './toasts/toast-slice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  feedSlice,
  premiumSlice,
  settingsSlice,
  syncSlice,
  toastSlice,
);
