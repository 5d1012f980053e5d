import * as SecureStore from 'expo-secure-store';

import type { Session, TokenStorage } from '../tokenStorage';

const SESSION_KEY = 'session';
const TOKENS_TO_REVOKE_KEY = 'tokensToRevoke';
// A notification can start the app while the phone is locked. Backups never hold the token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  loadSession: () => loadValue<Session>(SESSION_KEY),
  saveSession: (session) => saveValue(SESSION_KEY, session),
  loadTokensToRevoke: async () => (await loadValue<string[]>(TOKENS_TO_REVOKE_KEY)) ?? [],
  saveTokensToRevoke: (tokens) => saveValue(TOKENS_TO_REVOKE_KEY, tokens),
};

async function loadValue<Value>(key: string): Promise<Value | null> {
  const json = await SecureStore.getItemAsync(key, OPTIONS);
  return json ? (JSON.parse(json) as Value) : null;
}

function saveValue(key: string, value: object | null): Promise<void> {
  return value
    ? SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS)
    : SecureStore.deleteItemAsync(key, OPTIONS);
}
