import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { settingsSchema, type Settings } from '../../validation/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse(undefined),
  reducers: { settingsChanged: (_state, { payload }: PayloadAction<Settings>) => payload },
  selectors: {
    selectSettings: (settings) => settings,
    selectDefaultThreshold: (settings) => settings.preferences.defaultBladeThreshold,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectDefaultThreshold } = settingsSlice.selectors;
