import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { setPreferences } from '@/stores/preferences';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';

async function createSignedOutApp() {
  const app = createTestApp();
  await app.services.tokenStorage.saveSession(null);
  return app;
}

async function submitSignInForm() {
  await fillField('E-mail', 'maya@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

test('the three onboarding cards lead to sign-in', async () => {
  const { renderApp } = await createSignedOutApp();
  setPreferences({ hasSeenOnboarding: false });
  await renderApp();

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');

  expect(await screen.findByText('Welcome back')).toBeVisible();
});

test('signing in stores the token', async () => {
  const { services, renderApp } = await createSignedOutApp();
  await renderApp();

  await submitSignInForm();

  await screen.findByText('Hello, Maya');
  expect(await services.tokenStorage.loadSession()).toMatchObject({ token: 'new-token' });
});

test('a refused password shows its cause and keeps what was typed', async () => {
  const { api, renderApp } = await createSignedOutApp();
  api.failRoute('POST /auth/login', 422, {
    code: 'credentialsInvalid',
    fields: { password: 'credentialsInvalid' },
  });
  await renderApp();

  await submitSignInForm();

  expect(await screen.findByText("That e-mail and password don't match")).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
});

test('the token is renewed at launch', async () => {
  const { services, renderApp } = createTestApp();

  await renderApp();

  await waitFor(async () =>
    expect(await services.tokenStorage.loadSession()).toMatchObject({ token: 'new-token' }),
  );
});

test('a 401 returns to sign-in with the token and the cache deleted', async () => {
  const { api, socket, services, renderApp } = createTestApp();
  await renderApp();
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('Rose'));
  api.failRoute('GET /phones', 401, { code: 'unauthenticated' });

  await socket.setConnected(true);

  expect(await screen.findByText('Welcome back')).toBeVisible();
  expect(await services.tokenStorage.loadSession()).toBeNull();
  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});

test('signing out deletes the media and map tiles on disk', async () => {
  const { services, renderScreen } = createTestApp();
  await renderScreen('Tabs', { screen: 'Account' });

  await pressButton('Sign out');

  await waitFor(() => expect(services.files.deleteTemporaryMedia).toHaveBeenCalled());
  expect(services.maps.clearTileCache).toHaveBeenCalled();
});
