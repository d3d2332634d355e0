import * as Expo from 'expo-notifications';
import type { NotificationPermission, Notifications } from './notifications';

const CHANNEL_ID = 'blade_reminders';

const createChannel = () =>
  Expo.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Blade reminders',
    importance: Expo.AndroidImportance.HIGH,
  });

const toPermission = ({
  granted,
  canAskAgain,
}: Expo.NotificationPermissionsStatus): NotificationPermission => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

export const createExpoNotifications = (): Notifications => {
  // The reminder fires while the app is open. Android shows no pop-up without `shouldPlaySound`.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Expo.getPermissionsAsync()),

    requestPermission: async () => {
      // Android 13 and later show the prompt only once a channel exists.
      await createChannel();
      return toPermission(await Expo.requestPermissionsAsync());
    },

    sendNotification: async ({ id, title, body, razorId, deliverAt }) => {
      await createChannel();
      await Expo.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { razorId } },
        trigger:
          deliverAt === undefined
            ? { channelId: CHANNEL_ID }
            : {
                type: Expo.SchedulableTriggerInputTypes.DATE,
                date: deliverAt,
                channelId: CHANNEL_ID,
              },
      });
    },

    listActiveIds: async () => {
      const scheduled = await Expo.getAllScheduledNotificationsAsync();
      const presented = await Expo.getPresentedNotificationsAsync();
      return [...scheduled, ...presented.map(({ request }) => request)].map(
        ({ identifier }) => identifier,
      );
    },

    withdrawNotification: async (id) => {
      await Expo.cancelScheduledNotificationAsync(id);
      await Expo.dismissNotificationAsync(id);
    },

    addTapListener: (listener) => {
      const handleResponse = (response: Expo.NotificationResponse | null) => {
        const razorId = response?.notification.request.content.data?.razorId;
        if (typeof razorId !== 'string') return;
        Expo.clearLastNotificationResponse();
        listener(razorId);
      };
      handleResponse(Expo.getLastNotificationResponse());
      const subscription = Expo.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
};
