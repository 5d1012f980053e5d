import * as ExpoNotifications from 'expo-notifications';

import type { PushTokenRequest } from '@/api/types';

import type { Notifications } from '../notifications';

const EMERGENCY_VIBRATION_PATTERN_MS = [0, 800, 300, 800, 300, 800];

export const nativeNotifications: Notifications = {
  async configurePresentation(channelNames) {
    ExpoNotifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    await Promise.all([
      ExpoNotifications.setNotificationChannelAsync('emergency', {
        name: channelNames.emergency,
        importance: ExpoNotifications.AndroidImportance.MAX,
        enableVibrate: true,
        vibrationPattern: EMERGENCY_VIBRATION_PATTERN_MS,
        // The alarm volume is independent of the notification volume, which is often turned down.
        audioAttributes: { usage: ExpoNotifications.AndroidAudioUsage.ALARM },
      }),
      ExpoNotifications.setNotificationChannelAsync('alerts', {
        name: channelNames.alerts,
        importance: ExpoNotifications.AndroidImportance.HIGH,
        enableVibrate: true,
      }),
    ]);
  },

  async presentNotification({ id, channelId, ...content }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        ...content,
        sound: true,
        interruptionLevel: channelId === 'emergency' ? 'timeSensitive' : 'active',
      },
      trigger: { channelId },
    });
  },

  getPushToken: () => ExpoNotifications.getDevicePushTokenAsync().then(toPushToken, () => null),

  subscribeToPushToken(listener) {
    const subscription = ExpoNotifications.addPushTokenListener((deviceToken) =>
      listener(toPushToken(deviceToken)),
    );
    return () => subscription.remove();
  },

  subscribeToPresses(listener) {
    function handleResponse({ notification }: ExpoNotifications.NotificationResponse) {
      // The module would otherwise report this response again to the next subscriber.
      ExpoNotifications.clearLastNotificationResponse();
      listener(getNotificationData(notification.request));
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  dismissAllNotifications: () =>
    ExpoNotifications.dismissAllNotificationsAsync().catch(() => undefined),

  async dismissPhoneNotifications(phoneId) {
    const presented = await ExpoNotifications.getPresentedNotificationsAsync().catch(() => []);
    await Promise.allSettled(
      presented
        .filter(({ request }) => getNotificationData(request).phoneId === phoneId)
        .map(({ request }) => ExpoNotifications.dismissNotificationAsync(request.identifier)),
    );
  },

  async unregisterDevice() {
    await Promise.allSettled([
      ExpoNotifications.dismissAllNotificationsAsync(),
      ExpoNotifications.unregisterForNotificationsAsync(),
    ]);
  },
};

function toPushToken(deviceToken: ExpoNotifications.DevicePushToken): PushTokenRequest {
  return {
    platform: deviceToken.type === 'ios' ? 'ios' : 'android',
    token: String(deviceToken.data),
  };
}

/** For an APNs push, `content.data` holds only the payload's `body` key; the trigger has the rest. */
function getNotificationData({ content, trigger }: ExpoNotifications.NotificationRequest) {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...apnsPayload, ...content.data };
}
