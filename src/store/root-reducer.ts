import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { premiumSlice } from './premium/premium-slice';
import { settingsSlice } from './settings/settings-slice';
import { toastSlice } from './toasts/toast-slice';

export const rootReducer = combineSlices(api, premiumSlice, settingsSlice, toastSlice);
