import { listDueBlades } from '../../db/blades/blade-queries';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { formatReminderTitle } from '../../domain/blades/reminders';
import { formatItemName } from '../../domain/items';
import { getNextOccurrence } from '../../services/clock/clock';
import { formatCount } from '../../utils/format';
import { selectSettings, updateSettings } from '../settings';
import type { AppThunk } from '../types';
import { waitForPermissionPrompt } from './permission';
import { refreshReminderStatus } from './reminder-endpoints';
import { undeliveredPieceIds } from './undelivered';

// The id names the razor too, so moving a due blade withdraws the notification about its old razor.
const buildNotification = (
  kind: 'due' | 'repeat',
  { pieceId, razor, item, uses }: BladeSummary,
) => ({
  id: `${kind}_${pieceId}_${razor.id}`,
  title: formatReminderTitle(razor),
  body: `${formatItemName(item)} has done ${formatCount(uses, 'shave')}.`,
  razorId: razor.id,
});

const scheduleRepeat =
  (blade: BladeSummary): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { services: { notifications, clock } }) => {
    const { repeatTime } = selectSettings(getState());
    const repeat = buildNotification('repeat', blade);
    if (repeatTime)
      await notifications.sendNotification({
        ...repeat,
        deliverAt: getNextOccurrence(clock, repeatTime),
      });
    else await notifications.withdrawNotification(repeat.id);
  };

export const deliverReminder =
  (blade: BladeSummary): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services: { notifications, keyValue, system } }) => {
    try {
      await dispatch(waitForPermissionPrompt());
      await notifications.sendNotification(buildNotification('due', blade));
      await dispatch(scheduleRepeat(blade));
    } catch (error) {
      system.logError(error);
      undeliveredPieceIds.write(keyValue, [...undeliveredPieceIds.read(keyValue), blade.pieceId]);
      dispatch(refreshReminderStatus());
    }
  };

/** Withdraws whatever is pending or shown for a blade that is no longer due, however that came about. */
export const withdrawStaleReminders =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { core, services: { notifications, keyValue } }) => {
    const activeIds = await notifications.listActiveIds();
    const dueBlades = await core.runQuery(listDueBlades, undefined);

    const undelivered = undeliveredPieceIds.read(keyValue);
    const stillUndelivered = undelivered.filter((id) =>
      dueBlades.some(({ pieceId }) => pieceId === id),
    );
    if (stillUndelivered.length < undelivered.length)
      undeliveredPieceIds.write(keyValue, stillUndelivered);

    const dueIds = new Set(
      dueBlades.flatMap((blade) => [
        buildNotification('due', blade).id,
        buildNotification('repeat', blade).id,
      ]),
    );
    for (const id of activeIds) {
      if (!dueIds.has(id)) await notifications.withdrawNotification(id);
    }
  };

export const setRepeatTime =
  (repeatTime: string | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { core }) => {
    dispatch(updateSettings({ repeatTime }));
    for (const blade of await core.runQuery(listDueBlades, undefined)) {
      if (blade.reminded) await dispatch(scheduleRepeat(blade));
    }
  };
