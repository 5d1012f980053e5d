import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationChannel,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePermissions } from './nativePermissions';

function mockPermissionModule(subject: string) {
  return {
    [`get${subject}PermissionsAsync`]: jest.fn(async () => ({ status: 'undetermined' })),
    [`request${subject}PermissionsAsync`]: async () => ({ status: 'granted' }),
  };
}

jest.mock('expo-audio', () => mockPermissionModule('Recording'));
jest.mock('expo-contacts', () => mockPermissionModule(''));
jest.mock('expo-image-picker', () => mockPermissionModule('Camera'));
jest.mock('expo-notifications', () => ({
  ...mockPermissionModule(''),
  AndroidImportance: { NONE: 2 },
  getNotificationChannelAsync: jest.fn(async () => null),
}));

describe.each(['camera', 'contacts', 'microphone', 'notifications'] as const)('%s', (name) => {
  test('reading the status does not prompt', async () => {
    expect(await nativePermissions.getStatus(name)).toBe('undetermined');
  });

  test('a request resolves with the answer to the prompt', async () => {
    expect(await nativePermissions.requestPermission(name)).toBe('granted');
  });
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('denied notifications with canAskAgain=%s are %s', async (canAskAgain, expectedStatus) => {
  const response = { status: 'denied', canAskAgain } as NotificationPermissionsStatus;
  jest.mocked(getPermissionsAsync).mockResolvedValueOnce(response);

  expect(await nativePermissions.getStatus('notifications')).toBe(expectedStatus);
});

if (Platform.OS === 'android') {
  describe('with the emergency channel turned off', () => {
    beforeEach(() => {
      const channel = { importance: AndroidImportance.NONE } as NotificationChannel;
      jest.mocked(getNotificationChannelAsync).mockResolvedValueOnce(channel);
    });

    test('granted notifications are reported as denied', async () => {
      const response = { status: 'granted', canAskAgain: true } as NotificationPermissionsStatus;
      jest.mocked(getPermissionsAsync).mockResolvedValueOnce(response);

      expect(await nativePermissions.getStatus('notifications')).toBe('denied');
    });

    test('a request for notifications resolves as denied', async () => {
      expect(await nativePermissions.requestPermission('notifications')).toBe('denied');
    });
  });
}
