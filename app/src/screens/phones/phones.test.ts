import { screen } from '@testing-library/react-native';

import { createTestApp, pressButton } from '@test/createTestApp';
import { buildPhone, buildSummary, PHONE_ID, servePhones } from '@test/resources/phones';

import { SignalBars } from './SignalBars';

// Each card draws this once per render, which makes renders countable.
jest.mock('./SignalBars', () => ({ SignalBars: jest.fn(() => null) }));
jest.mock('@/hooks/useNow', () => ({ useNow: Date.now }));

test('the phone with the most severe alert is listed first', async () => {
  const { api, renderApp } = createTestApp();
  servePhones(api, [
    buildPhone({ id: 'a', seniorName: 'Senior A' }),
    buildPhone({ id: 'b', seniorName: 'Senior B', activeAlertKinds: ['lowBattery'] }),
    buildPhone({ id: 'c', seniorName: 'Senior C', activeAlertKinds: ['emergency'] }),
  ]);

  await renderApp();

  const [firstName] = await screen.findAllByText(/^Senior/);
  expect(firstName).toHaveTextContent('Senior C');
});

test('one telemetry event re-renders one card of 50', async () => {
  const { api, socket, renderApp } = createTestApp();
  servePhones(
    api,
    Array.from({ length: 50 }, (_, index) => buildPhone({ id: `phone-${index}` })),
  );
  await renderApp();
  await screen.findAllByText('78%');
  jest.mocked(SignalBars).mockClear();

  await socket.replayEvents([
    'telemetry',
    { ...buildPhone({ id: 'phone-3', batteryPct: 41 }), phoneId: 'phone-3' },
  ]);

  await screen.findByText('41%');
  expect(SignalBars).toHaveBeenCalledTimes(1);
});

test('a card does not say "At home" for a stale fix', async () => {
  const { api, renderApp } = createTestApp();
  const nearestGeofence = { name: 'Home', distanceM: 0, inside: true };
  servePhones(api, [buildPhone({ nearestGeofence, locatedAt: '2026-01-01T00:00:00Z' })]);

  await renderApp();

  expect(await screen.findByText('Seen just now')).toBeVisible();
});

test('a list that fails to load offers Retry', async () => {
  const { api, renderApp } = createTestApp();
  api.failRoute('GET /phones', 429, { code: 'rateLimited' });
  await renderApp();
  await screen.findByText(/^Too many tries/);
  servePhones(api, [buildPhone()]);

  await pressButton('Retry');

  expect(await screen.findByText('Rose')).toBeVisible();
});

test("a new phone's dashboard lists the first steps that remain", async () => {
  const { api, renderScreen } = createTestApp();
  servePhones(api, [buildPhone()], buildSummary({ contactCount: 0 }));

  await renderScreen('Dashboard', { phoneId: PHONE_ID });

  expect(await screen.findByText('Add people to call')).toBeVisible();
  expect(screen.queryByText('Invite someone')).toBeNull();
});

test('the first steps disappear once all are done', async () => {
  const { renderScreen } = createTestApp();

  await renderScreen('Dashboard', { phoneId: PHONE_ID });

  await screen.findByText('27 this week');
  expect(screen.queryByText('First steps')).toBeNull();
});
