import { listDueBlades } from '../../db/blades/blade-queries';
import type { AppThunk } from '../types';
import { buildNotification } from './build-notification';
import { repeatPlans, undeliveredPieceIds } from './stored-values';

/** Schedules the planned repeats of due blades, and withdraws all that concerns any other blade. */
export const reconcileReminders =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { core, services: { notifications, keyValue, clock } }) => {
    const staleIds = new Set(await notifications.listActiveIds());
    const undelivered = undeliveredPieceIds.read(keyValue);
    const plans = repeatPlans.read(keyValue).filter(({ deliverAt }) => deliverAt > clock.now());
    if (staleIds.size + undelivered.length + plans.length === 0) return;

    const dueBlades = await core.runQuery(listDueBlades, undefined);
    const stillUndelivered = undelivered.filter((id) =>
      dueBlades.some(({ pieceId }) => pieceId === id),
    );
    if (stillUndelivered.length < undelivered.length)
      undeliveredPieceIds.write(keyValue, stillUndelivered);

    for (const blade of dueBlades) {
      const repeat = buildNotification('repeat', blade);
      const plan = plans.find(({ pieceId }) => pieceId === blade.pieceId);
      if (plan && !staleIds.has(repeat.id))
        await notifications.sendNotification({ ...repeat, deliverAt: plan.deliverAt });
      staleIds.delete(repeat.id);
      staleIds.delete(buildNotification('due', blade).id);
    }
    for (const id of staleIds) await notifications.withdrawNotification(id);
  };
