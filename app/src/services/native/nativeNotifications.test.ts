import * as ExpoNotifications from 'expo-notifications';

import { nativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);
const CHANNEL_NAMES = { emergency: 'Emergency calls', alerts: 'Other alerts' };
const DATA = { kind: 'emergency', alertId: 'alert-1', phoneId: 'phone-1' };
const REQUESTS_WITH_DATA: [string, object][] = [
  ['a local notification', { content: { data: DATA }, trigger: null }],
  ['an FCM push', { content: { data: DATA }, trigger: { type: 'push' } }],
  ['an APNs push', { content: { data: null }, trigger: { type: 'push', payload: DATA } }],
];

function setPresentedRequest(request: object) {
  expoNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { ...request, identifier: 'delivery-1' } } as ExpoNotifications.Notification,
  ]);
}

function setLaunchRequest(request: object) {
  expoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request },
  } as ExpoNotifications.NotificationResponse);
}

beforeEach(() => jest.clearAllMocks());

test('the emergency channel has the highest importance', async () => {
  await nativeNotifications.configurePresentation(CHANNEL_NAMES);

  expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'emergency',
    expect.objectContaining({ importance: ExpoNotifications.AndroidImportance.MAX }),
  );
});

test('a notification is shown with sound in the foreground', async () => {
  await nativeNotifications.configurePresentation(CHANNEL_NAMES);
  const handler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification({} as ExpoNotifications.Notification);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('a local notification keeps its id and channel', async () => {
  await nativeNotifications.presentNotification({
    id: 'delivery-1',
    channelId: 'emergency',
    title: 'Title',
    body: 'Body',
    data: DATA,
  });

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'delivery-1', trigger: { channelId: 'emergency' } }),
  );
});

test('the push token is the native device token', async () => {
  expoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });

  expect(await nativeNotifications.getPushToken()).toEqual({
    platform: 'ios',
    token: 'apns-token',
  });
});

test('the push token is null in a build without FCM', async () => {
  expoNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  expect(await nativeNotifications.getPushToken()).toBeNull();
});

test.each(REQUESTS_WITH_DATA)('reports the data of %s that launched the app', (_name, request) => {
  const listener = jest.fn();
  setLaunchRequest(request);

  nativeNotifications.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith(DATA);
});

test('a reported press is cleared', () => {
  setLaunchRequest({ content: { data: DATA }, trigger: null });

  nativeNotifications.subscribeToPresses(jest.fn());

  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('unregistering dismisses notifications in a build without FCM', async () => {
  expoNotifications.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('E_REGISTRATION_FAILED'),
  );

  await nativeNotifications.unregisterDevice();

  expect(expoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each(REQUESTS_WITH_DATA)('%s is dismissed by its phoneId', async (_name, request) => {
  setPresentedRequest(request);

  await nativeNotifications.dismissPhoneNotifications(DATA.phoneId);

  expect(expoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('delivery-1');
});

test.each([
  ['another phoneId', { ...DATA, phoneId: 'phone-2' }],
  ['no phoneId', { 'android.title': 'Title' }],
])('a notification with %s is not dismissed', async (_name, data) => {
  setPresentedRequest({ content: { data }, trigger: null });

  await nativeNotifications.dismissPhoneNotifications(DATA.phoneId);

  expect(expoNotifications.dismissNotificationAsync).not.toHaveBeenCalled();
});
