import { useState } from 'react';
import { TreeRow } from '../../../components';
import type { Account } from '../../../validation/account';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { OtherAccountSheet } from './OtherAccountSheet';
import { SignOutDialog } from './SignOutDialog';
import { SyncSheet } from './SyncSheet';
import { useSyncStatus } from './useSyncStatus';

type SheetName = 'sync' | 'otherAccount' | 'signOut' | 'deleteAccount';
type Props = { account: Account; onSignIn(): void };

export const SignedInRows = ({ account, onSignIn }: Props) => {
  const status = useSyncStatus(account);
  const { otherOwnerEmail, unsyncedCount } = status;
  // Sync waits for this question's answer, so it opens unasked whenever it applies.
  const [openSheet, setOpenSheet] = useState<SheetName | null>('otherAccount');
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <TreeRow
        label="Sync"
        value={status.label}
        valueTone={status.tone}
        onPress={() => setOpenSheet(otherOwnerEmail ? 'otherAccount' : 'sync')}
      />
      <TreeRow label="Sign out" onPress={() => setOpenSheet('signOut')} />
      <TreeRow label="Delete account" isLast onPress={() => setOpenSheet('deleteAccount')} />

      {openSheet === 'sync' && (
        <SyncSheet account={account} status={status} onSignIn={onSignIn} onClose={closeSheet} />
      )}
      {openSheet === 'otherAccount' && otherOwnerEmail !== null && (
        <OtherAccountSheet
          email={account.email}
          ownerEmail={otherOwnerEmail}
          unsyncedCount={unsyncedCount}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'signOut' && (
        <SignOutDialog unsyncedCount={unsyncedCount} onClose={closeSheet} />
      )}
      {openSheet === 'deleteAccount' && (
        <DeleteAccountSheet email={account.email} onClose={closeSheet} />
      )}
    </>
  );
};
