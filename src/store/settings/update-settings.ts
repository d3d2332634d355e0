import { getNextUpdatedAt } from '@third-pass/protocol';
import { defineStoredValue } from '../../services/key-value/key-value';
import { parseOrRefuse } from '../../validation/parse-or-refuse';
import { settingsSchema, type Settings } from '../../validation/settings';
import type { AppThunk } from '../types';
import { selectSettings, settingsChanged } from './settings-slice';

export const storedSettings = defineStoredValue('settings', settingsSchema);

export const updateSettings =
  (changes: Partial<Settings>): AppThunk =>
  (dispatch, getState, { services }) => {
    const settings = parseOrRefuse(settingsSchema, { ...selectSettings(getState()), ...changes });
    storedSettings.write(services.keyValue, settings);
    dispatch(settingsChanged(settings));
  };

export const setDefaultThreshold =
  (defaultBladeThreshold: number): AppThunk =>
  (dispatch, getState, { services }) => {
    const { preferences } = selectSettings(getState());
    const updatedAt = getNextUpdatedAt(services.clock.now(), preferences.updatedAt);
    dispatch(updateSettings({ preferences: { defaultBladeThreshold, updatedAt } }));
  };
