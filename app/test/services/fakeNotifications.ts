import { act } from '@testing-library/react-native';

import type { PushTokenRequest } from '@/api/types';
import type { LocalNotification, Notifications } from '@/services/notifications';

/** By default there is no push token, as in a build without FCM or APNs. */
export function createFakeNotifications() {
  let tokenListener: ((pushToken: PushTokenRequest) => void) | undefined;
  let pressListener: ((data: unknown) => void) | undefined;
  const launchPresses: unknown[] = [];

  const notifications = {
    configurePresentation: jest.fn(async () => undefined),
    presentNotification: jest.fn(async (_notification: LocalNotification) => undefined),
    getPushToken: jest.fn(async (): Promise<PushTokenRequest | null> => null),
    subscribeToPushToken(listener) {
      tokenListener = listener;
      return () => (tokenListener = undefined);
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      launchPresses.splice(0).forEach((data) => listener(data));
      return () => (pressListener = undefined);
    },
    dismissAllNotifications: jest.fn(async () => undefined),
    dismissPhoneNotifications: jest.fn(async (_phoneId: string) => undefined),
    unregisterDevice: jest.fn(async () => undefined),
  } satisfies Notifications;

  return {
    ...notifications,
    rotatePushToken: (pushToken: PushTokenRequest) => act(async () => tokenListener?.(pushToken)),
    /** Before the app is rendered, this is the press that launches it. */
    async pressNotification(data: unknown) {
      if (pressListener) await act(async () => pressListener?.(data));
      else launchPresses.push(data);
    },
  };
}
