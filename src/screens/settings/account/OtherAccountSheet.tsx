import { useState } from 'react';
import { View } from 'react-native';
import { Dialog, MenuRow, Sheet, Text } from '../../../components';
import { useAppDispatch, useTask } from '../../../hooks';
import { signOut } from '../../../store/account';
import { mergeDenIntoAccount, replaceDenWithAccount } from '../../../store/sync';
import { formatCount } from '../../../utils/format';

type Props = { email: string; ownerEmail: string; unsyncedCount: number; onClose(): void };

/** Asks what to do with a den that last synced with another account. */
export const OtherAccountSheet = ({ email, ownerEmail, unsyncedCount, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    const unsynced =
      unsyncedCount > 0 ? `, including ${formatCount(unsyncedCount, 'unsent change')}` : '';
    return (
      <Dialog
        title="Remove this den?"
        message={`Every item, shave and photo leaves this phone. Whatever is not backed up to ${ownerEmail} is lost for good${unsynced}.`}
        confirmLabel="Remove"
        destructive
        onConfirm={() => runTask(() => dispatch(replaceDenWithAccount(email)))}
        onClose={() => setIsConfirming(false)}
      />
    );
  }

  return (
    <Sheet title="Whose den is this?" onClose={onClose}>
      <Text tone="sage">
        The den on this phone last synced with <Text>{ownerEmail}</Text>. You are now signed in as{' '}
        <Text>{email}</Text>. Nothing syncs until you choose.
      </Text>
      <View>
        <MenuRow
          label="Add it to my account"
          detail="Uploads all of it"
          onPress={() => runTask(() => dispatch(mergeDenIntoAccount(email)))}
        />
        <MenuRow
          label="Remove it from this phone"
          detail="Shows only this account's den"
          tone="coral"
          onPress={() => setIsConfirming(true)}
        />
        <MenuRow
          label="Sign out"
          detail="Leaves it as it is"
          onPress={() => runTask(() => dispatch(signOut()))}
        />
      </View>
    </Sheet>
  );
};
