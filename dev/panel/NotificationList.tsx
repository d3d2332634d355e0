import { MenuRow, Section, Text } from '../../src/components';
import type { SentNotification } from '../stand-ins/device';

type Props = { notifications: SentNotification[]; onTap(razorId: string): void };

const describeDelivery = ({ isWithdrawn, deliverAt }: SentNotification) => {
  if (isWithdrawn) return 'Withdrawn';
  return deliverAt === undefined
    ? 'Shown'
    : `Scheduled for ${new Date(deliverAt).toLocaleString()}`;
};

export const NotificationList = ({ notifications, onTap }: Props) => (
  <Section title="Notifications sent">
    {notifications.length === 0 && <Text tone="sage">None yet</Text>}
    {notifications.map((notification, index) => (
      <MenuRow
        key={index}
        label={notification.title}
        detail={describeDelivery(notification)}
        onPress={() => onTap(notification.razorId)}
      />
    ))}
  </Section>
);
