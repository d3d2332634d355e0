import { TreeRow } from '../../../components';
import { useAppDispatch, useAppSelector, useTask } from '../../../hooks';
import { selectAccount, signIn } from '../../../store/account';
import { SignedInRows } from './SignedInRows';

export const AccountRows = () => {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const { runTask, isRunning } = useTask();
  const startSignIn = () => runTask(() => dispatch(signIn()));

  if (account) return <SignedInRows key={account.email} account={account} onSignIn={startSignIn} />;
  return (
    <>
      <TreeRow label="Sync" value="Off" valueTone="sage" />
      <TreeRow
        label="Sign in to back up and sync"
        value={isRunning ? 'Signing in' : undefined}
        isLast
        onPress={startSignIn}
      />
    </>
  );
};
