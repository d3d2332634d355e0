import { Notice, Sheet, Text } from '../../../components';
import { useAppDispatch, useTask } from '../../../hooks';
import { deleteAccount } from '../../../store/account';

type Props = { email: string; onClose(): void };

export const DeleteAccountSheet = ({ email, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const { runTask, isRunning } = useTask();
  return (
    <Sheet
      title="Delete your account?"
      tone="coral"
      actions={[
        { label: 'Cancel', onPress: onClose },
        {
          label: 'Delete for good',
          variant: 'danger',
          disabled: isRunning,
          onPress: () => runTask(() => dispatch(deleteAccount())),
        },
      ]}
      onClose={onClose}
    >
      <Text>
        This erases {email} from our server, with every item, shave and photo that it has backed up.
        It cannot be undone.
      </Text>
      <Text tone="sage">What is on this phone stays here.</Text>
      <Notice message="A subscription keeps billing until you cancel it in your app store." />
    </Sheet>
  );
};
