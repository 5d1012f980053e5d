import { createContext, use } from 'react';

import type { SocketClientFactory } from '@/api/socketClient';

import type { AddressBook } from './addressBook';
import type { Appearance } from './appearance';
import type { Audio } from './audio';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { Maps } from './maps';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Speech } from './speech';
import type { TokenStorage } from './tokenStorage';
import type { VideoCalling } from './videoCalling';

/** The platform capabilities that an entry point passes to `<App>`. */
export interface Services {
  apiUrl: string;
  createSocketClient: SocketClientFactory;
  DateTimePicker: DateTimePickerComponent;
  addressBook: AddressBook;
  appearance: Appearance;
  audio: Audio;
  maps: Maps;
  notifications: Notifications;
  speech: Speech;
  videoCalling: VideoCalling;
  dialogs: Dialogs;
  files: Files;
  permissions: Permissions;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside <App>');
  return services;
}
