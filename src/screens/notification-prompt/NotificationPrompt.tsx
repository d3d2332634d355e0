import { Dialog } from '../../components';
import { useAppDispatch, useQuery, useTask } from '../../hooks';
import { answerPermissionPrompt, reminderEndpoints } from '../../store/reminders';

/** Says why the app wants to notify, once the first blade is loaded and before the system asks. */
export const NotificationPrompt = () => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const { data: status } = useQuery(reminderEndpoints.getReminderStatus);
  const answerPrompt = (isAccepted: boolean) =>
    runTask(() => dispatch(answerPermissionPrompt(isAccepted)));

  if (!status?.shouldAskPermission) return null;
  return (
    <Dialog
      title="Blade reminders"
      message="Third Pass can notify you when it is time to change this blade. It sends nothing else."
      cancelLabel="Not now"
      confirmLabel="Remind me"
      onConfirm={() => answerPrompt(true)}
      onClose={() => answerPrompt(false)}
    />
  );
};
