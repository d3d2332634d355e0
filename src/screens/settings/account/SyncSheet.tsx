import { BYTES_PER_MEGABYTE } from '@third-pass/protocol';
import { Card, DetailRow, Label, Notice, Sheet, Text } from '../../../components';
import { useAppDispatch, useTask } from '../../../hooks';
import { syncNow } from '../../../store/sync';
import { formatCount, formatNumber } from '../../../utils/format';
import type { Account } from '../../../validation/account';
import { RefusalList } from './RefusalList';
import type { SyncStatus } from './useSyncStatus';

const FAILURE_MESSAGES = {
  unavailable:
    'The server cannot be reached. Everything is safe on this phone, and syncs when you are back online.',
  unexpected:
    'The last sync failed. Everything is safe on this phone. If it keeps failing, free some storage or update the app.',
};

const formatMegabytes = (byteCount: number) =>
  formatNumber(Math.ceil(byteCount / BYTES_PER_MEGABYTE));

type Props = { account: Account; status: SyncStatus; onSignIn(): void; onClose(): void };

export const SyncSheet = ({ account, status, onSignIn, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const { summary, failure, photoStorage } = status;
  const action = account.isExpired
    ? { label: 'Sign in again', onPress: onSignIn }
    : { label: 'Sync now', onPress: () => runTask(() => dispatch(syncNow())) };

  return (
    <Sheet title="Sync" actions={[{ ...action, variant: 'primary' }]} onClose={onClose}>
      <Card>
        <Label role="status" tone={status.tone} size="figure">
          {status.label}
        </Label>
        <Text>{account.email}</Text>
      </Card>
      <DetailRow label="Last synced" value={status.lastSynced ?? 'Never'} />
      {summary && <DetailRow label="Waiting" value={formatCount(summary.waitingCount, 'change')} />}
      {photoStorage && (
        <DetailRow
          label="Photo backup"
          value={`${formatMegabytes(photoStorage.usedBytes)} of ${formatMegabytes(photoStorage.quotaBytes)} MB`}
        />
      )}
      {account.isExpired && (
        <Notice message="You were signed out. Everything is safe on this phone, and syncs once you sign in again." />
      )}
      {failure && <Notice message={FAILURE_MESSAGES[failure]} />}
      {photoStorage?.isFull && (
        <Notice message="Your photo backup is full. New photos stay on this phone until you remove some older ones." />
      )}
      {summary && <RefusalList summary={summary} />}
    </Sheet>
  );
};
