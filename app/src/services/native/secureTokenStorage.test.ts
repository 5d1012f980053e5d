import { setItemAsync } from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockItems.set(key, value),
  deleteItemAsync: async (key: string) => void mockItems.delete(key),
}));

const SESSION = { token: 'token', accountId: 'account' };

beforeEach(() => mockItems.clear());

test('a saved session is loaded', async () => {
  await secureTokenStorage.saveSession(SESSION);

  expect(await secureTokenStorage.loadSession()).toEqual(SESSION);
});

test('saving null deletes the session', async () => {
  await secureTokenStorage.saveSession(SESSION);

  await secureTokenStorage.saveSession(null);

  expect(await secureTokenStorage.loadSession()).toBeNull();
});

test('a session that an earlier release stored is loaded', async () => {
  await setItemAsync('session', '{"token":"token","accountId":"account"}');

  expect(await secureTokenStorage.loadSession()).toEqual(SESSION);
});

test('there are no tokens to revoke until some are saved', async () => {
  expect(await secureTokenStorage.loadTokensToRevoke()).toEqual([]);
});

test('deleting the session keeps the tokens to revoke', async () => {
  await secureTokenStorage.saveTokensToRevoke(['first', 'second']);

  await secureTokenStorage.saveSession(null);

  expect(await secureTokenStorage.loadTokensToRevoke()).toEqual(['first', 'second']);
});
