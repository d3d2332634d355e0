import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Toast = { message: string; tone: 'mint' | 'coral'; actionLabels: string[] };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
    /** The payload is the label of the action that the user chose, or null. */
    toastClosed: (_state, _action: PayloadAction<string | null>) => null,
  },
  selectors: { selectToast: (toast) => toast },
});

export const { toastShown, toastClosed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
