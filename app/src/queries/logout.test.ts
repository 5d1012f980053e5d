import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestApp, pressButton } from '@test/createTestApp';

type TestApp = ReturnType<typeof createTestApp>;

const LOGOUT_ROUTE = 'POST /auth/logout';

async function signOut({ api, renderScreen }: TestApp, { isApiReachable = true } = {}) {
  await renderScreen('Tabs', { screen: 'Account' });
  await screen.findByText('maya@example.com');
  api.isReachable = isApiReachable;
  await pressButton('Sign out');
  await screen.findByText('Welcome back');
}

async function createAppWithQueuedTokens(...tokens: string[]) {
  const app = createTestApp();
  await app.services.tokenStorage.saveTokensToRevoke(tokens);
  return app;
}

async function waitUntilQueueEmpty({ services }: TestApp) {
  await waitFor(async () => expect(await services.tokenStorage.loadTokensToRevoke()).toEqual([]));
}

test('signing out revokes the token', async () => {
  const app = createTestApp();

  await signOut(app);

  await waitUntilQueueEmpty(app);
  expect(app.api.listRequestTokens(LOGOUT_ROUTE)).toEqual(['new-token']);
});

test('an offline sign-out is revoked once the API is reachable', async () => {
  const app = createTestApp();
  await signOut(app, { isApiReachable: false });

  app.api.isReachable = true;

  await waitUntilQueueEmpty(app);
  expect(app.api.listRequestTokens(LOGOUT_ROUTE)).toEqual(['new-token']);
});

test('a queued token is kept in the token storage only', async () => {
  const app = createTestApp();

  await signOut(app, { isApiReachable: false });

  const unencryptedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(unencryptedItems)).not.toContain('new-token');
  expect(await app.services.tokenStorage.loadTokensToRevoke()).toEqual(['new-token']);
});

test('a token that cannot be queued is revoked at once', async () => {
  const app = createTestApp();
  app.services.tokenStorage.saveTokensToRevoke.mockRejectedValue(new Error('write failed'));

  await signOut(app);

  expect(app.api.listRequestTokens(LOGOUT_ROUTE)).toEqual(['new-token']);
});

test('every queued token is revoked after a restart', async () => {
  const app = await createAppWithQueuedTokens('first-token', 'second-token');
  await app.services.tokenStorage.saveSession(null);

  await app.renderApp();

  await waitUntilQueueEmpty(app);
  expect(app.api.listRequestTokens(LOGOUT_ROUTE)).toEqual(['first-token', 'second-token']);
});

test('a stored session whose token is queued is not restored', async () => {
  const { api, renderApp } = await createAppWithQueuedTokens('stored-token');
  api.isReachable = false;

  await renderApp();

  expect(await screen.findByText('Welcome back')).toBeVisible();
});

test('an unreadable queue does not end the stored session', async () => {
  const { services, renderApp } = createTestApp();
  services.tokenStorage.loadTokensToRevoke.mockRejectedValue(new Error('read failed'));

  await renderApp();

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
});

test("a revocation never sends a newer session's token", async () => {
  const app = await createAppWithQueuedTokens('old-token');

  await app.renderApp();

  await waitUntilQueueEmpty(app);
  expect(app.api.listRequestTokens(LOGOUT_ROUTE)).toEqual(['old-token']);
});

test('a 401 for a queued token dequeues it and keeps the newer session', async () => {
  const app = await createAppWithQueuedTokens('old-token');
  app.api.failRoute(LOGOUT_ROUTE, 401, { code: 'unauthenticated' });

  await app.renderApp();

  await waitUntilQueueEmpty(app);
  expect(await app.services.tokenStorage.loadSession()).not.toBeNull();
});

test('a revocation dismisses the notifications that arrived since the sign-out', async () => {
  const { services, renderApp } = await createAppWithQueuedTokens('old-token');
  await services.tokenStorage.saveSession(null);

  await renderApp();

  await waitFor(() => expect(services.notifications.dismissAllNotifications).toHaveBeenCalled());
});

test("a revocation keeps a newer session's notifications", async () => {
  const app = await createAppWithQueuedTokens('old-token');

  await app.renderApp();

  await waitUntilQueueEmpty(app);
  expect(app.services.notifications.dismissAllNotifications).not.toHaveBeenCalled();
});
