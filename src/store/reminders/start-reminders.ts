import { isAnyOf } from '@reduxjs/toolkit';
import { recordsChanged } from '../events';
import { addActionListener } from '../listeners';
import { shaveEndpoints } from '../shaves';
import type { BackgroundTask } from '../types';
import { deliverReminder, withdrawStaleReminders } from './deliver';
import { refreshReminderStatus } from './reminder-endpoints';

// Only a shave saved on this phone notifies. A sync or an import does not.
const isShaveSaved = isAnyOf(
  shaveEndpoints.logShave.matchFulfilled,
  shaveEndpoints.logShaveAgain.matchFulfilled,
  shaveEndpoints.editShave.matchFulfilled,
);

export const startReminders =
  (): BackgroundTask =>
  (dispatch, _getState, { services: { system } }) => {
    const withdrawStale = () => dispatch(withdrawStaleReminders()).catch(system.logError);
    withdrawStale();

    const stopFunctions = [
      dispatch(addActionListener(recordsChanged.match, withdrawStale)),
      dispatch(
        addActionListener(isShaveSaved, ({ payload: { result } }) => {
          // The shave can be undone while its reminder waits for the permission prompt.
          if (result.reminder)
            dispatch(deliverReminder(result.reminder)).then(withdrawStale, system.logError);
        }),
      ),
      system.addForegroundListener(() => dispatch(refreshReminderStatus())),
    ];
    return () => stopFunctions.forEach((stopListening) => stopListening());
  };
