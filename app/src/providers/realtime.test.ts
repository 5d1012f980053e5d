import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setSession } from '@/stores/session';
import { createTestApp, pressButton } from '@test/createTestApp';
import { ACCOUNT_ID } from '@test/resources/account';
import { buildContact, serveContacts } from '@test/resources/contacts';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

async function renderOfflineContacts() {
  const app = createTestApp();
  serveContacts(app.api, [buildContact()]);
  await app.renderScreen('Contacts', { phoneId: PHONE_ID });
  await screen.findByText('Leo');
  app.api.isReachable = false;
  await app.socket.setConnected(false);
  await screen.findByText("You're offline");
  return app;
}

test("NetInfo's reachability requests to a third party are disabled", () => {
  const configuration = jest.mocked(configureNetInfo).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test('a telemetry event updates the phone', async () => {
  const { socket, renderApp } = createTestApp();
  await renderApp();
  await screen.findByText('78%');

  await socket.replayEvents([
    'telemetry',
    { ...buildPhone({ batteryPct: 41 }), phoneId: PHONE_ID },
  ]);

  expect(await screen.findByText('41%')).toBeVisible();
});

test('a reconnect refetches what changed meanwhile', async () => {
  const { api, socket, renderApp } = createTestApp();
  await renderApp();
  await socket.setConnected(false);
  servePhones(api, [buildPhone({ batteryPct: 41 })]);

  await socket.setConnected(true);

  expect(await screen.findByText('41%')).toBeVisible();
});

test('a phone is shown as last seen while the socket is disconnected', async () => {
  const { socket, renderScreen } = createTestApp();
  await renderScreen('Dashboard', { phoneId: PHONE_ID });
  await screen.findByText(/^Online/);

  await socket.setConnected(false);

  expect(await screen.findByText('Last seen just now')).toBeOnTheScreen();
});

test('offline, cached data stays visible with its age', async () => {
  await renderOfflineContacts();

  expect(screen.getByText('Leo')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeVisible();
});

test('offline, edits are disabled', async () => {
  await renderOfflineContacts();

  expect(screen.getByRole('button', { name: 'Add contact' })).toBeDisabled();
});

test('Retry ends the offline state once the API answers', async () => {
  const { api } = await renderOfflineContacts();
  api.isReachable = true;

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText("You're offline")).toBeNull());
});

test('removal from a phone closes its screens and purges it from storage', async () => {
  const { api, socket, renderScreen } = createTestApp();
  serveContacts(api, [buildContact()]);
  await renderScreen('Contacts', { phoneId: PHONE_ID });
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('Leo'));
  servePhones(api, []);

  await socket.replayEvents([
    'membership',
    { phoneId: PHONE_ID, accountId: ACCOUNT_ID, role: 'owner', status: 'removed' },
  ]);

  expect(await screen.findByText('No phones yet')).toBeVisible();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queryCache')).not.toContain(PHONE_ID),
  );
});

test('losing a phone deletes the map tiles on disk', async () => {
  const { api, socket, services, renderApp } = createTestApp();
  await renderApp();
  await screen.findByText('Rose');
  servePhones(api, []);

  await socket.setConnected(true);

  await waitFor(() => expect(services.maps.clearTileCache).toHaveBeenCalled());
});

test("a caregiver who became a video caller keeps none of the phone's contacts", async () => {
  const { api, socket, renderScreen } = createTestApp();
  serveContacts(api, [buildContact()]);
  await renderScreen('Contacts', { phoneId: PHONE_ID });
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('Leo'));
  servePhones(api, [
    { id: PHONE_ID, role: 'contact', seniorName: 'Rose', photoUrl: null, online: true },
  ]);

  await socket.setConnected(true);

  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).not.toContain('Leo'));
});

test('a 404 for a phone removes it, although the list cannot be refetched', async () => {
  const { api, renderScreen } = createTestApp();
  await renderScreen('Dashboard', { phoneId: PHONE_ID });
  await screen.findByText('5 people');
  api.failRoute('GET /phones', 429, { code: 'rateLimited' });
  api.failRoute('GET /phones/:phoneId/contacts', 404, { code: 'notFound' });

  await pressButton(/^Contacts/);

  expect(await screen.findByText('No phones yet')).toBeVisible();
});

test('a session that ends in the background does not leave polling paused', async () => {
  await createTestApp().renderApp();
  focusManager.setFocused(false);

  await act(async () => setSession(null));

  expect(focusManager.isFocused()).toBe(true);
});
