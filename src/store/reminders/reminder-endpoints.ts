import { hasLoadedBlade } from '../../db/blades/blade-queries';
import { api, toQueryFn } from '../api';
import { undeliveredPieceIds } from './stored-values';

export const reminderEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    getReminderStatus: build.query({
      queryFn: toQueryFn(async ({ services, core }) => {
        const permission = await services.notifications.getPermission();
        return {
          permission,
          shouldAskPermission:
            permission === 'undetermined' && (await core.runQuery(hasLoadedBlade, undefined)),
          undeliveredPieceIds: undeliveredPieceIds.read(services.keyValue),
        };
      }),
      providesTags: ['records', 'reminders'],
    }),
  }),
}).endpoints;

export const refreshReminderStatus = () => api.util.invalidateTags(['reminders']);
