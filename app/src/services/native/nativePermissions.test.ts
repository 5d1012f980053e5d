import { getPermissionsAsync, type NotificationPermissionsStatus } from 'expo-notifications';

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
jest.mock('expo-notifications', () => mockPermissionModule(''));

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
