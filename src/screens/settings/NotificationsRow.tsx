import { TreeRow } from '../../components';
import { useAppDispatch, useQuery, useTask } from '../../hooks';
import { changeNotificationPermission, reminderEndpoints } from '../../store/reminders';

export const NotificationsRow = () => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const { data: status } = useQuery(reminderEndpoints.getReminderStatus);
  return (
    <TreeRow
      label="Notifications"
      value={status && (status.permission === 'granted' ? 'On' : 'Off')}
      onPress={() => runTask(() => dispatch(changeNotificationPermission()))}
    />
  );
};
