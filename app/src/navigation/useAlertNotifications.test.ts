import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationEvent, PushTokenRequest } from '@/api/types';
import { createTestApp, pressButton } from '@test/createTestApp';
import { buildAlert, serveAlerts, serveChannels } from '@test/resources/alerts';
import { PHONE_ID } from '@test/resources/phones';

import { navigationRef } from './navigationRef';

const PUSH_TOKEN: PushTokenRequest = { platform: 'ios', token: 'first-token' };
const ALERT_ID = '3f1c2a9e-5b7d-4c1a-9e2f-6a8b0c4d7e11';
const DATA = { kind: 'emergency', alertId: ALERT_ID, phoneId: PHONE_ID };
const EVENT: NotificationEvent = { ...DATA, id: 'delivery-1', title: 'Title', body: 'Body' };

function createPushApp() {
  const app = createTestApp();
  const { notifications } = app.services;
  serveChannels(app.api);
  serveAlerts(app.api, [buildAlert({ id: ALERT_ID })]);
  notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);
  const listRegisteredTokens = () => app.api.listRequestBodies('POST /account/push-tokens');
  return { ...app, notifications, listRegisteredTokens };
}

test('the channels are created before permission is requested', async () => {
  const { services, notifications, renderApp } = createPushApp();
  services.permissions.getStatus.mockResolvedValue('undetermined');

  await renderApp();

  await screen.findByRole('button', { name: 'Allow' });
  expect(notifications.configurePresentation).toHaveBeenCalled();
});

test('the push token is registered only once permission is granted', async () => {
  const { services, listRegisteredTokens, renderApp } = createPushApp();
  services.permissions.getStatus.mockResolvedValue('undetermined');
  await renderApp();
  await screen.findByRole('button', { name: 'Allow' });
  expect(listRegisteredTokens()).toEqual([]);

  await pressButton('Allow');

  await waitFor(() => expect(listRegisteredTokens()).toEqual([PUSH_TOKEN]));
});

test('a rotated push token is registered', async () => {
  const { notifications, listRegisteredTokens, renderApp } = createPushApp();
  const rotatedToken = { ...PUSH_TOKEN, token: 'second-token' };
  await renderApp();
  await waitFor(() => expect(listRegisteredTokens()).toHaveLength(1));

  await notifications.rotatePushToken(rotatedToken);

  await waitFor(() => expect(listRegisteredTokens()).toEqual([PUSH_TOKEN, rotatedToken]));
});

test('a failed registration is repeated after a reconnect', async () => {
  const { api, socket, listRegisteredTokens, renderApp } = createPushApp();
  api.failRoute('POST /account/push-tokens', 429, { code: 'rateLimited' });
  await renderApp();
  await waitFor(() => expect(listRegisteredTokens()).toHaveLength(1));

  await socket.setConnected(true);

  await waitFor(() => expect(listRegisteredTokens()).toHaveLength(2));
});

test('an emergency notification is presented on the emergency channel', async () => {
  const { socket, notifications, renderApp } = createPushApp();
  await renderApp();

  await socket.replayEvents(['notification', EVENT]);

  expect(notifications.presentNotification).toHaveBeenCalledWith({
    id: EVENT.id,
    channelId: 'emergency',
    title: 'Title',
    body: 'Body',
    data: DATA,
  });
});

test('a repeated notification id is presented once', async () => {
  const { socket, notifications, renderApp } = createPushApp();
  await renderApp();

  await socket.replayEvents(['notification', EVENT], ['notification', EVENT]);

  expect(notifications.presentNotification).toHaveBeenCalledTimes(1);
});

test.each([
  ['Dashboard', DATA],
  ['Activity', { ...DATA, kind: 'noCalls' }],
  ['AlertChannels', { kind: 'test', alertId: null, phoneId: null }],
  ['Alerts', { ...DATA, kind: 'kindOfNewerServer' }],
  ['Alerts', { ...DATA, alertId: 'not-a-uuid' }],
  ['Alerts', null],
])('a pressed notification opens %s for data=%j', async (expectedRoute, data) => {
  const { notifications, renderScreen } = createPushApp();
  await renderScreen('PairPhone');

  await notifications.pressNotification(data);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

test.each([
  ['Dashboard', DATA],
  ['Alerts', {}],
])('the notification that launched the app opens %s', async (expectedRoute, data) => {
  const { notifications, renderApp } = createPushApp();
  await notifications.pressNotification(data);

  await renderApp();

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute));
});

test('a pressed notification marks its alert read', async () => {
  const { api, notifications, renderApp } = createPushApp();
  await renderApp();

  await notifications.pressNotification(DATA);

  await waitFor(() => expect(api.listRequestBodies('POST /alerts/:alertId/read')).toHaveLength(1));
});
