import { createSocketClient } from '@/api/socketClient';
import type { Services } from '@/services';

import { API_URL } from '../apiUrl';
import { browserAddressBook } from './browserAddressBook';
import { browserAppearance } from './browserAppearance';
import { browserAudio } from './browserAudio';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDialogs } from './browserDialogs';
import { browserFiles } from './browserFiles';
import { browserMaps } from './browserMaps';
import { browserNotifications } from './browserNotifications';
import { browserPermissions } from './browserPermissions';
import { browserSpeech } from './browserSpeech';
import { browserTokenStorage } from './browserTokenStorage';
import { browserVideoCalling } from './browserVideoCalling';

export function createBrowserServices(): Services {
  return {
    addressBook: browserAddressBook,
    apiUrl: API_URL,
    appearance: browserAppearance,
    audio: browserAudio,
    createSocketClient,
    DateTimePicker: BrowserDateTimePicker,
    dialogs: browserDialogs,
    files: browserFiles,
    maps: browserMaps,
    notifications: browserNotifications,
    permissions: browserPermissions,
    speech: browserSpeech,
    tokenStorage: browserTokenStorage,
    videoCalling: browserVideoCalling,
  };
}
