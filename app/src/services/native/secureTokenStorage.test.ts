import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

const SESSION = { token: 'token', accountId: 'account' };

test('a saved session is loaded', async () => {
  await secureTokenStorage.saveSession(SESSION);

  expect(await secureTokenStorage.loadSession()).toEqual(SESSION);
});

test('saving null deletes the session', async () => {
  await secureTokenStorage.saveSession(SESSION);

  await secureTokenStorage.saveSession(null);

  expect(await secureTokenStorage.loadSession()).toBeNull();
});
