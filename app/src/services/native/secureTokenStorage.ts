import * as SecureStore from 'expo-secure-store';

import type { Session, TokenStorage } from '../tokenStorage';

const SESSION_KEY = 'session';
// A notification can start the app while the phone is locked. Backups never hold the token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json ? (JSON.parse(json) as Session) : null;
  },
  saveSession(session) {
    return session
      ? SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS)
      : SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS);
  },
};
