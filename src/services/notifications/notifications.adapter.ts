import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifications } from './notifications';

const CHANNEL_ID = 'blade_reminders';

/** iOS truncates a date to whole seconds and rejects one that is not in the future. Android drops it. */
const MIN_SCHEDULE_DELAY_MS = 2_000;

/** Returns Android's channel, with the user's changes to it, creating it first if need be. */
const ensureChannel = async () =>
  Platform.OS === 'android'
    ? Expo.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Blade reminders',
        importance: Expo.AndroidImportance.HIGH,
      })
    : null;

const getPermission = async (): Promise<NotificationPermission> => {
  const { granted, status, canAskAgain } = await Expo.getPermissionsAsync();
  // Android 13 and later report the status "denied" even before the first prompt.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android reports `granted` although the user switched off the app's notifications or our channel.
  const isChannelBlocked = (await ensureChannel())?.importance === Expo.AndroidImportance.NONE;
  return status === 'denied' || isChannelBlocked ? 'denied' : 'granted';
};

const createTrigger = (deliverAt: number | undefined): Expo.NotificationTriggerInput =>
  deliverAt === undefined || deliverAt < Date.now() + MIN_SCHEDULE_DELAY_MS
    ? { channelId: CHANNEL_ID }
    : { type: Expo.SchedulableTriggerInputTypes.DATE, date: deliverAt, channelId: CHANNEL_ID };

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
    getPermission,

    requestPermission: async () => {
      // Android 13 and later show the prompt only once a channel exists.
      await ensureChannel();
      await Expo.requestPermissionsAsync();
      // Android allows a second prompt after a refusal, which would read as undetermined.
      return (await getPermission()) === 'granted' ? 'granted' : 'denied';
    },

    sendNotification: async ({ id, title, body, razorId, deliverAt }) => {
      await ensureChannel();
      await Expo.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { razorId } },
        trigger: createTrigger(deliverAt),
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
