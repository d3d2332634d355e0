import { isAnyOf } from '@reduxjs/toolkit';
import { waitForAction } from '../listeners';
import type { AppThunk } from '../types';
import { toastClosed, toastShown, type Toast } from './toast-slice';

export type ToastAction = { label: string; onPress(): void };

type Options = { tone?: Toast['tone']; actions?: ToastAction[] };

/** Replaces the current toast. The callbacks stay in this closure, so the state stays serializable. */
export const showToast =
  (message: string, { tone = 'mint', actions = [] }: Options = {}): AppThunk =>
  async (dispatch) => {
    dispatch(toastShown({ message, tone, actionLabels: actions.map(({ label }) => label) }));
    const { payload } = await dispatch(waitForAction(isAnyOf(toastClosed, toastShown)));
    actions.find(({ label }) => label === payload)?.onPress();
  };
