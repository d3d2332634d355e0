import { createAction } from '@reduxjs/toolkit';
import { waitForAction } from '../listeners';
import { selectSettings, updateSettings } from '../settings';
import type { AppThunk } from '../types';
import { refreshReminderStatus } from './reminder-endpoints';

const promptAnswered = createAction('reminders/promptAnswered');

/** Shows the system's prompt while the system still allows it, and otherwise the phone's settings. */
export const changeNotificationPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    if ((await services.notifications.getPermission()) === 'undetermined')
      await services.notifications.requestPermission();
    else await services.system.openSettings();
    dispatch(refreshReminderStatus());
  };

export const answerPermissionPrompt =
  (isAccepted: boolean): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      if (isAccepted) await dispatch(changeNotificationPermission());
    } finally {
      dispatch(updateSettings({ hasSeenNotificationPrompt: true }));
      dispatch(promptAnswered());
    }
  };

/** The shave that loads a user's first blade can also make it due, while the prompt is still open. */
export const waitForPermissionPrompt =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const isUndetermined = (await services.notifications.getPermission()) === 'undetermined';
    if (isUndetermined && !selectSettings(getState()).hasSeenNotificationPrompt)
      await dispatch(waitForAction(promptAnswered.match));
  };
