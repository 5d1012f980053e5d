import { TextInput } from 'react-native';

import type { Services } from '@/services';
import type { ConfirmationOptions } from '@/services/dialogs';
import type { PermissionName, PermissionStatus } from '@/services/permissions';
import type { Session } from '@/services/tokenStorage';

import type { FakeSocketServer } from '../FakeSocketServer';
import { createFakeAddressBook } from './fakeAddressBook';
import { createFakeAudio } from './fakeAudio';
import { createFakeMaps } from './fakeMaps';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSpeech } from './fakeSpeech';
import { createFakeVideoCalling } from './fakeVideoCalling';
import { ACCOUNT_ID } from '../resources/account';

/** By default: signed in, every permission granted, every confirmation accepted. */
export function createFakeServices(socket: FakeSocketServer) {
  let storedSession: Session | null = { token: 'stored-token', accountId: ACCOUNT_ID };
  let tokensToRevoke: string[] = [];
  const grantPermission = async (_name: PermissionName): Promise<PermissionStatus> => 'granted';

  return {
    addressBook: createFakeAddressBook(),
    apiUrl: 'https://api.test',
    appearance: { applyTheme: jest.fn() },
    audio: createFakeAudio(),
    createSocketClient: socket.createClient,
    DateTimePicker: ({ title, value, onConfirm }) => (
      <TextInput aria-label={title} value={value} onChangeText={onConfirm} />
    ),
    dialogs: {
      requestConfirmation: jest.fn(async (_options: ConfirmationOptions): Promise<boolean> => true),
    },
    files: {
      deleteTemporaryMedia: jest.fn(),
      createUploadPart: async () => new Blob(),
      readBytes: async () => new Uint8Array(),
    },
    maps: createFakeMaps(),
    notifications: createFakeNotifications(),
    permissions: {
      getStatus: jest.fn(grantPermission),
      requestPermission: jest.fn(grantPermission),
      openSystemSettings: jest.fn(async () => undefined),
    },
    speech: createFakeSpeech(),
    tokenStorage: {
      loadSession: async () => storedSession,
      saveSession: async (session) => {
        storedSession = session;
      },
      loadTokensToRevoke: jest.fn(async () => tokensToRevoke),
      saveTokensToRevoke: jest.fn(async (tokens: string[]) => {
        tokensToRevoke = tokens;
      }),
    },
    videoCalling: createFakeVideoCalling(),
  } satisfies Services;
}
