import { waitFor } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';
import { DENIED, GRANTED, nativeModules } from '../../../test/support/native-modules';
import { createExpoNotifications } from './notifications.adapter';

const {
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: handler,
} = nativeModules;

const REMINDER = { id: 'load-1', title: 'Change blade', body: 'Merkur 34C', razorId: 'razor-1' };
const IMMEDIATE_TRIGGER = Platform.select({
  ios: null,
  android: { type: 'channel', channelId: 'blade_reminders' },
});

const buildNotification = (identifier, data = {}) => ({
  request: { identifier, content: { data } },
});
const TAP = { notification: buildNotification('load-1', { razorId: 'razor-1' }) };

const notifications = createExpoNotifications();

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', GRANTED],
  ['denied', DENIED],
  ['undetermined', { ...DENIED, status: 'undetermined', canAskAgain: true }],
  ['undetermined', { ...DENIED, canAskAgain: true }],
  ['denied', { ...GRANTED, status: 'denied' }],
])('the permission is %s when the system reports %j', async (expected, response) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await notifications.getPermission()).toBe(expected);
});

test('a refused prompt is a denial even if the system would ask again', async () => {
  permissions.getPermissionsAsync.mockResolvedValueOnce({ ...DENIED, canAskAgain: true });
  expect(await notifications.requestPermission()).toBe('denied');
});

if (Platform.OS === 'android') {
  test('the channel exists before the prompt', async () => {
    await notifications.requestPermission();
    expect(channels.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      permissions.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('a channel that the user switched off is a denial', async () => {
    channels.setNotificationChannelAsync.mockResolvedValueOnce({
      importance: AndroidImportance.NONE,
    });
    expect(await notifications.getPermission()).toBe('denied');
  });
}

test('a reminder without a time is delivered at once under its id', async () => {
  await notifications.sendNotification(REMINDER);
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'load-1',
    { title: 'Change blade', body: 'Merkur 34C', data: { razorId: 'razor-1' } },
    IMMEDIATE_TRIGGER,
  );
});

test('a future time becomes a date trigger', async () => {
  const deliverAt = Date.now() + 60_000;
  await notifications.sendNotification({ ...REMINDER, deliverAt });
  const [, , trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', timestamp: deliverAt, channelId: 'blade_reminders' });
});

test('a time that has passed is delivered at once', async () => {
  await notifications.sendNotification({ ...REMINDER, deliverAt: Date.now() - 1 });
  const [, , trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual(IMMEDIATE_TRIGGER);
});

test('a reminder that arrives in the foreground shows a banner', async () => {
  DeviceEventEmitter.emit('onHandleNotification', {
    id: 'load-1',
    notification: buildNotification('load-1'),
  });
  await waitFor(() =>
    expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
      'load-1',
      expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
    ),
  );
});

test('both scheduled and presented reminders are active', async () => {
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    buildNotification('scheduled').request,
  ]);
  presenter.getPresentedNotificationsAsync.mockResolvedValueOnce([buildNotification('presented')]);
  expect(await notifications.listActiveIds()).toEqual(['scheduled', 'presented']);
});

test('withdrawing both cancels and dismisses', async () => {
  await notifications.withdrawNotification('load-1');
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('load-1');
  expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith('load-1');
});

test('the tap that launched the app is reported and then cleared', () => {
  emitter.getLastNotificationResponse.mockReturnValueOnce(TAP);
  const listener = jest.fn();
  const unsubscribe = notifications.addTapListener(listener);
  unsubscribe();
  expect(listener.mock.calls).toEqual([['razor-1']]);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
});

test('later taps are reported until the listener is removed', () => {
  const listener = jest.fn();
  const unsubscribe = notifications.addTapListener(listener);
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', TAP);
  unsubscribe();
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', TAP);
  expect(listener.mock.calls).toEqual([['razor-1']]);
});
