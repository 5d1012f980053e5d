import type { Session, TokenStorage } from '@/services/tokenStorage';

const SESSION_KEY = 'session';
const TOKENS_TO_REVOKE_KEY = 'tokensToRevoke';

export const browserTokenStorage: TokenStorage = {
  loadSession: () => Promise.resolve(loadValue<Session>(SESSION_KEY)),
  saveSession: (session) => saveValue(SESSION_KEY, session),
  loadTokensToRevoke: () => Promise.resolve(loadValue<string[]>(TOKENS_TO_REVOKE_KEY) ?? []),
  saveTokensToRevoke: (tokens) => saveValue(TOKENS_TO_REVOKE_KEY, tokens),
};

function loadValue<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null;
}

function saveValue(key: string, value: object | null): Promise<void> {
  return Promise.resolve(localStorage.setItem(key, JSON.stringify(value)));
}
