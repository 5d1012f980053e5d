import { createSocketClient } from '@/api/socketClient';
import type { Services } from '@/services';

import { nativeAddressBook } from './nativeAddressBook';
import { nativeAppearance } from './nativeAppearance';
import { nativeAudio } from './nativeAudio';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDialogs } from './nativeDialogs';
import { nativeFiles } from './nativeFiles';
import { nativeMaps } from './nativeMaps';
import { nativeNotifications } from './nativeNotifications';
import { nativePermissions } from './nativePermissions';
import { nativeSpeech } from './nativeSpeech';
import { nativeVideoCalling } from './nativeVideoCalling';
import { secureTokenStorage } from './secureTokenStorage';

export function createNativeServices(): Services {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set at build time');

  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    createSocketClient,
    DateTimePicker: NativeDateTimePicker,
    addressBook: nativeAddressBook,
    appearance: nativeAppearance,
    audio: nativeAudio,
    maps: nativeMaps,
    notifications: nativeNotifications,
    speech: nativeSpeech,
    videoCalling: nativeVideoCalling,
    dialogs: nativeDialogs,
    files: nativeFiles,
    permissions: nativePermissions,
    tokenStorage: secureTokenStorage,
  };
}
