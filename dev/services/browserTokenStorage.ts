import type { Session, TokenStorage } from '@/services/tokenStorage';

const SESSION_KEY = 'session';

export const browserTokenStorage: TokenStorage = {
  loadSession: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') as Session | null),
  saveSession: (session) =>
    Promise.resolve(localStorage.setItem(SESSION_KEY, JSON.stringify(session))),
};
