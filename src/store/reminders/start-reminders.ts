import { isAnyOf } from '@reduxjs/toolkit';
import { createTaskQueue } from '../../utils/task-queue';
import { recordsChanged } from '../events';
import { addActionListener } from '../listeners';
import { shaveEndpoints } from '../shaves';
import type { BackgroundTask } from '../types';
import { deliverReminder } from './deliver';
import { reconcileReminders } from './reconcile';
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
    // Overlapping runs would each schedule the same repeat.
    const enqueueTask = createTaskQueue();
    const queueReconciliation = () =>
      enqueueTask(() => dispatch(reconcileReminders())).catch(system.logError);
    queueReconciliation();

    const stopFunctions = [
      dispatch(addActionListener(recordsChanged.match, queueReconciliation)),
      dispatch(
        addActionListener(isShaveSaved, ({ payload: { result } }) => {
          // The shave can be undone while its reminder waits for the permission prompt.
          if (result.reminder)
            dispatch(deliverReminder(result.reminder)).then(queueReconciliation, system.logError);
        }),
      ),
      system.addForegroundListener(() => dispatch(refreshReminderStatus())),
    ];
    return () => stopFunctions.forEach((stopListening) => stopListening());
  };
