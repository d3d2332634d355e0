import type { TextTone } from '../../../components';
import { toLocalTime } from '../../../domain/local-time';
import { useAppSelector, useQuery, useServices, useToday } from '../../../hooks';
import { getLocalDay, type Clock } from '../../../services/clock/clock';
import { selectSettings } from '../../../store/settings';
import { selectSync, syncEndpoints } from '../../../store/sync';
import { formatNumber, formatShortDay } from '../../../utils/format';
import type { Account } from '../../../validation/account';

export type SyncStatus = ReturnType<typeof useSyncStatus>;

/** The time of an `instant` today, else its day. */
const formatSyncTime = (clock: Clock, instant: number, today: string) => {
  const day = getLocalDay(clock, instant);
  return day === today
    ? toLocalTime(instant, clock.getUtcOffsetMinutes(instant))
    : formatShortDay(day, today);
};

/** Joins the running sync's state and the database's queue into what Settings shows. */
export const useSyncStatus = (account: Account) => {
  const { clock } = useServices();
  const today = useToday();
  const sync = useAppSelector(selectSync);
  const { preferences } = useAppSelector(selectSettings);
  const { data: summary, error } = useQuery(syncEndpoints.getSyncSummary, preferences.updatedAt);

  const waitingCount = summary?.waitingCount ?? 0;
  const refusedCount = summary ? summary.refusedRecordCount + summary.refusedPhotoCount : 0;
  const ownerEmail = summary?.ownerEmail ?? account.email;
  const otherOwnerEmail = ownerEmail === account.email ? null : ownerEmail;
  const lastSynced = summary?.lastSyncedAt
    ? formatSyncTime(clock, summary.lastSyncedAt, today)
    : null;

  const describeStatus = (): [label: string, tone: TextTone] => {
    if (account.isExpired) return ['Sign in again', 'coral'];
    if (otherOwnerEmail) return ['Paused', 'amber'];
    if (sync.isSyncing) return ['Syncing', 'mint'];
    if (waitingCount > 0) return [`Waiting (${formatNumber(waitingCount)})`, 'amber'];
    if (refusedCount > 0) return [`Refused (${formatNumber(refusedCount)})`, 'coral'];
    if (sync.failure === 'unavailable') return ['Offline', 'amber'];
    if (sync.failure || error) return ['Failed', 'coral'];
    return [lastSynced ? `Up to date ${lastSynced}` : 'Syncing', 'mint'];
  };

  const [label, tone] = describeStatus();
  const unsyncedCount = waitingCount + refusedCount;
  return { ...sync, summary, label, tone, lastSynced, otherOwnerEmail, unsyncedCount };
};
