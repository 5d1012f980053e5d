import { PermissionStatus, type PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as Contacts from 'expo-contacts';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionName, Permissions } from '../permissions';

interface PermissionMethods {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

const METHODS: Record<PermissionName, PermissionMethods> = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  contacts: { get: Contacts.getPermissionsAsync, request: Contacts.requestPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  notifications: {
    get: () => Notifications.getPermissionsAsync().then(applyEmergencyChannelStatus),
    request: () => Notifications.requestPermissionsAsync().then(applyEmergencyChannelStatus),
  },
};

export const nativePermissions: Permissions = {
  async getStatus(name) {
    const { status, canAskAgain } = await METHODS[name].get();
    // Android 13 and later report notifications as denied before the first prompt.
    const canPrompt = name === 'notifications' && status === PermissionStatus.DENIED && canAskAgain;
    return canPrompt ? 'undetermined' : status;
  },
  requestPermission: async (name) => (await METHODS[name].request()).status,
  openSystemSettings: () => Linking.openSettings(),
};

/** Android keeps reporting the permission as granted when only the emergency channel is off. */
async function applyEmergencyChannelStatus(
  response: PermissionResponse,
): Promise<PermissionResponse> {
  if (Platform.OS !== 'android') return response;
  const channel = await Notifications.getNotificationChannelAsync('emergency');
  if (channel?.importance !== Notifications.AndroidImportance.NONE) return response;
  return { ...response, status: PermissionStatus.DENIED, granted: false, canAskAgain: false };
}
