import { screen, waitFor } from '@testing-library/react-native';

import type { AlertResponse } from '@/api/types';
import { navigationRef } from '@/navigation/navigationRef';
import { createTestApp, pressButton } from '@test/createTestApp';
import { ApiFailure } from '@test/InMemoryApiServer';
import { ACCOUNT_ID } from '@test/resources/account';
import { buildAcknowledgement, buildAlert, serveAlerts } from '@test/resources/alerts';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

const EMERGENCY_TITLE = 'Rose made an emergency call';

async function renderInbox(alerts: AlertResponse[]) {
  const app = createTestApp();
  serveAlerts(app.api, alerts);
  await app.renderScreen('Tabs', { screen: 'Alerts' });
  return app;
}

test('an inbox without alerts shows the empty state', async () => {
  await renderInbox([]);

  expect(await screen.findByText('No alerts so far')).toBeVisible();
});

test("an emergency on the server's second page is listed first", async () => {
  const kinds = ['noCalls', 'lowBattery', 'offline', 'emergency'] as const;
  await renderInbox(kinds.map((kind) => buildAlert({ kind })));

  const [firstTitle] = await screen.findAllByText(/^Rose('s| has| made)/);

  expect(firstTitle).toHaveTextContent(EMERGENCY_TITLE);
});

test('an emergency is shown when the resolved alerts fail to load', async () => {
  const { api, renderScreen } = createTestApp();
  const alert = buildAlert();
  api.handleRoute('GET /alerts', ({ params }) => {
    if (params.resolved) throw new ApiFailure(429, { code: 'rateLimited' });
    return { items: [alert], nextCursor: null };
  });

  await renderScreen('Tabs', { screen: 'Alerts' });

  await screen.findByText("This didn't load");
  expect(await screen.findByText(EMERGENCY_TITLE)).toBeVisible();
});

test('the inbox says so when the unresolved alerts fail to load', async () => {
  const { api, renderScreen } = createTestApp();
  api.failRoute('GET /alerts', 429, { code: 'rateLimited' });

  await renderScreen('Tabs', { screen: 'Alerts' });

  expect(await screen.findByText("We couldn't check for new alerts")).toBeVisible();
});

test("the dashboard shows the phone's alert kinds when the alerts fail to load", async () => {
  const { api, renderScreen } = createTestApp();
  servePhones(api, [buildPhone({ activeAlertCount: 1, activeAlertKinds: ['emergency'] })]);
  api.failRoute('GET /alerts', 429, { code: 'rateLimited' });

  await renderScreen('Dashboard', { phoneId: PHONE_ID });

  expect(await screen.findByText('Rose: Made an emergency call')).toBeVisible();
});

test("the dashboard omits another phone's alerts", async () => {
  const { api, renderScreen } = createTestApp();
  serveAlerts(api, [buildAlert(), buildAlert({ phoneId: 'phone-walter', seniorName: 'Walter' })]);

  await renderScreen('Dashboard', { phoneId: PHONE_ID });

  await screen.findByText(EMERGENCY_TITLE);
  expect(screen.queryByText(/Walter/)).toBeNull();
});

test('an alert that only another caregiver has read is unread', async () => {
  await renderInbox([buildAlert({ readBy: ['account-daniel'] })]);

  expect(await screen.findByLabelText('Unread')).toBeVisible();
});

test('pressing an alert marks it read', async () => {
  const alert = buildAlert({ kind: 'noCalls', noCallsDays: 3 });
  await renderInbox([alert]);

  await pressButton(/no calls for 3 days/);

  await waitFor(() => expect(alert.readBy).toEqual([ACCOUNT_ID]));
});

test('pressing an alert opens the related screen', async () => {
  await renderInbox([buildAlert({ kind: 'noCalls', noCallsDays: 3 })]);

  await pressButton(/no calls for 3 days/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Activity');
});

test('after "Mark all read" the badge counts only the unresolved emergency', async () => {
  await renderInbox([buildAlert(), buildAlert({ kind: 'offline' })]);
  await screen.findByLabelText('Alerts, 2');

  await pressButton('Mark all read');

  expect(await screen.findByLabelText('Alerts, 1')).toBeVisible();
});

test('acknowledging an alert shows who is on it', async () => {
  await renderInbox([buildAlert()]);

  await pressButton("I'm on it");

  expect(await screen.findByText("You're on it")).toBeVisible();
});

test('an escalated emergency says that nobody has responded', async () => {
  await renderInbox([buildAlert({ escalatedAt: new Date().toISOString() })]);

  expect(await screen.findByText('Nobody has responded yet')).toBeVisible();
});

test('a resolved emergency leaves "Needs attention"', async () => {
  await renderInbox([buildAlert(buildAcknowledgement('account-daniel', 'Daniel'))]);

  await pressButton('Mark resolved');

  expect(await screen.findByText('Nothing needs your attention')).toBeVisible();
});

test('the senior can be called from an alert while the app is offline', async () => {
  const { api, socket } = await renderInbox([buildAlert()]);
  await screen.findByText(EMERGENCY_TITLE);

  api.isReachable = false;
  await socket.setConnected(false);

  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Call Rose' })).toBeEnabled();
});

test('an emergency shows on an unrelated screen', async () => {
  const { api, renderScreen } = createTestApp();
  serveAlerts(api, [buildAlert()]);

  await renderScreen('PairPhone');

  expect(await screen.findByRole('button', { name: 'See alert' })).toBeOnTheScreen();
});

test("another caregiver's acknowledgement removes the emergency banner", async () => {
  const { api, socket, renderScreen } = createTestApp();
  const alert = buildAlert();
  serveAlerts(api, [alert]);
  await renderScreen('PairPhone');
  await screen.findByText('See alert');

  await socket.replayEvents(['alert', Object.assign(alert, buildAcknowledgement('id', 'Daniel'))]);

  await waitFor(() => expect(screen.queryByText('See alert')).toBeNull());
});
