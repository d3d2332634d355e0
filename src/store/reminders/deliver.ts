import { listDueBlades } from '../../db/blades/blade-queries';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { getNextOccurrence } from '../../services/clock/clock';
import { selectSettings, updateSettings } from '../settings';
import type { AppThunk } from '../types';
import { buildNotification } from './build-notification';
import { waitForPermissionPrompt } from './permission';
import { reconcileReminders } from './reconcile';
import { refreshReminderStatus } from './reminder-endpoints';
import { repeatPlans, undeliveredPieceIds } from './stored-values';

/** Plans the one repeat of a blade's reminder, or cancels it when the setting is off. */
const planRepeat =
  (blade: BladeSummary): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { services: { notifications, keyValue, clock } }) => {
    const { repeatTime } = selectSettings(getState());
    const plans = repeatPlans
      .read(keyValue)
      .filter(({ pieceId, deliverAt }) => pieceId !== blade.pieceId && deliverAt > clock.now());
    if (repeatTime)
      plans.push({ pieceId: blade.pieceId, deliverAt: getNextOccurrence(clock, repeatTime) });
    repeatPlans.write(keyValue, plans);
    await notifications.withdrawNotification(buildNotification('repeat', blade).id);
  };

export const deliverReminder =
  (blade: BladeSummary): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services: { notifications, keyValue, system } }) => {
    try {
      await dispatch(waitForPermissionPrompt());
      await notifications.sendNotification(buildNotification('due', blade));
      await dispatch(planRepeat(blade));
    } catch (error) {
      system.logError(error);
      undeliveredPieceIds.write(keyValue, [...undeliveredPieceIds.read(keyValue), blade.pieceId]);
      dispatch(refreshReminderStatus());
    }
  };

export const setRepeatTime =
  (repeatTime: string | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { core }) => {
    dispatch(updateSettings({ repeatTime }));
    for (const blade of await core.runQuery(listDueBlades, undefined)) {
      if (blade.reminded) await dispatch(planRepeat(blade));
    }
    await dispatch(reconcileReminders());
  };
