import type { Notifications } from '../../src/services/notifications/notifications';
import type { Device } from './device';

export const createNotificationsStandIn = (device: Device): Notifications => {
  const markWithdrawn = (id: string) =>
    device
      .getState()
      .notifications.map((sent) => (sent.id === id ? { ...sent, isWithdrawn: true } : sent));

  return {
    getPermission: async () => device.getState().notificationPermission,
    requestPermission: async () => {
      if (device.getState().notificationPermission === 'undetermined')
        device.setState({ notificationPermission: 'granted' });
      return device.getState().notificationPermission;
    },
    sendNotification: async (notification) => {
      // A phone drops a notification without an error when it lacks the permission.
      if (device.getState().notificationPermission !== 'granted') return;
      device.setState({
        notifications: [...markWithdrawn(notification.id), { ...notification, isWithdrawn: false }],
      });
    },
    listActiveIds: async () =>
      device
        .getState()
        .notifications.filter(({ isWithdrawn }) => !isWithdrawn)
        .map(({ id }) => id),
    withdrawNotification: async (id) => device.setState({ notifications: markWithdrawn(id) }),
    addTapListener: (listener) => {
      const deliverTap = () => {
        const { tappedRazorId } = device.getState();
        if (tappedRazorId === null) return;
        device.setState({ tappedRazorId: null });
        listener(tappedRazorId);
      };
      deliverTap();
      return device.subscribe(deliverTap);
    },
  };
};
