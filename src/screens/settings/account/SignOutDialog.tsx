import { Dialog } from '../../../components';
import { useAppDispatch, useTask } from '../../../hooks';
import { signOut } from '../../../store/account';
import { formatCount } from '../../../utils/format';

type Props = { unsyncedCount: number; onClose(): void };

export const SignOutDialog = ({ unsyncedCount, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const unsynced = unsyncedCount > 0 ? `, with ${formatCount(unsyncedCount, 'change')} unsent` : '';
  return (
    <Dialog
      title="Sign out?"
      message={`Your den and shaves stay on this phone. Sync stops until you sign in again${unsynced}.`}
      confirmLabel="Sign out"
      onConfirm={() => runTask(() => dispatch(signOut()))}
      onClose={onClose}
    />
  );
};
