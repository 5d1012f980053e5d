import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import type { CaregiverPhone, CommandResponse } from '@/api/types';
import { createTestApp, pressButton } from '@test/createTestApp';
import {
  buildCommand,
  buildGeofence,
  serveCommands,
  serveGeofences,
  serveMapArchives,
} from '@test/resources/location';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

const PARAMS = { phoneId: PHONE_ID };
const NO_FIX = { lat: null, lng: null, accuracyM: null, locatedAt: null, nearestGeofence: null };

function getPastInstant(minutesAgo: number): string {
  return new Date(Date.now() - minutesAgo * 60_000).toISOString();
}

function createLocationApp(phone: Partial<CaregiverPhone> = {}, commands: CommandResponse[] = []) {
  const app = createTestApp();
  const nearestGeofence = { name: 'Home', distanceM: 0, inside: true };
  servePhones(app.api, [buildPhone({ nearestGeofence, ...phone })]);
  serveMapArchives(app.api);
  serveGeofences(app.api, [buildGeofence()]);
  serveCommands(app.api, commands);
  return app;
}

describe.each(['Dashboard', 'Location'] as const)('%s', (screenName) => {
  test('shows the age and accuracy of the fix', async () => {
    await createLocationApp({ locatedAt: getPastInstant(2) }).renderScreen(screenName, PARAMS);

    expect(await screen.findByText(/2 min ago · within 130 ft/)).toBeVisible();
  });

  test('labels an old fix as stale', async () => {
    await createLocationApp({ locatedAt: getPastInstant(31) }).renderScreen(screenName, PARAMS);

    expect(await screen.findByText('Stale')).toBeVisible();
  });

  test('says when there is no fix', async () => {
    await createLocationApp(NO_FIX).renderScreen(screenName, PARAMS);

    expect(await screen.findByText('No location yet')).toBeVisible();
  });
});

test('a stale fix is described in the past tense', async () => {
  await createLocationApp({ locatedAt: getPastInstant(31) }).renderScreen('Location', PARAMS);

  expect(await screen.findByText('Rose was at home')).toBeVisible();
});

test('the bundled map is used when the archives cannot be reached', async () => {
  const { api, services, renderScreen } = createLocationApp();
  api.failRoute('GET /maps', 503, { code: 'serviceUnavailable' });

  await renderScreen('Location', PARAMS);

  await screen.findByTestId('map');
  expect(services.maps.getMapProps().mapStyle.sources.basemap).toMatchObject({
    url: 'pmtiles://file:///world.pmtiles',
  });
});

test('streets that are shown stay when the connection drops', async () => {
  const { api, socket, renderScreen } = createLocationApp();
  await renderScreen('Location', PARAMS);
  await screen.findByTestId('map');

  api.isReachable = false;
  await socket.setConnected(false);
  await pressButton('Retry');

  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});

test('a map that cannot be drawn is replaced by a note', async () => {
  const { services, renderScreen } = createLocationApp();
  await renderScreen('Location', PARAMS);
  await screen.findByTestId('map');

  await act(async () => services.maps.getMapProps().onError());

  expect(screen.getByText("The map can't be shown right now")).toBeVisible();
});

test('the recentre button resets the camera', async () => {
  const { services, renderScreen } = createLocationApp();
  await renderScreen('Location', PARAMS);

  await pressButton('Recentre the map');

  expect(services.maps.handle.resetCamera).toHaveBeenCalled();
});

test.each([
  ['delivered', 'Asking the phone…'],
  ['failed', "The phone didn't send its location"],
  ['applied', 'No newer location'],
] as const)('an earlier locate command that is %s shows "%s"', async (status, expectedText) => {
  const app = createLocationApp({ locatedAt: getPastInstant(20) }, [buildCommand({ status })]);

  await app.renderScreen('Location', PARAMS);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a command that never completed does not block a new request', async () => {
  const app = createLocationApp({}, [buildCommand({ createdAt: getPastInstant(11) })]);
  await app.renderScreen('Location', PARAMS);
  await screen.findByTestId('map');

  await pressButton('Request update');

  await screen.findByText('Asking the phone…');
  expect(app.api.listRequestBodies('POST /phones/:phoneId/commands')).toEqual([{ kind: 'locate' }]);
});

test('sharing hands the coordinates to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createLocationApp().renderScreen('Location', PARAMS);

  await pressButton('Share or open location');
  await pressButton(/^Send the coordinates/);

  expect(share.mock.lastCall?.[0].message).toContain("Rose's last location: 60.16710, 24.94010");
});

test('the map app receives the coordinates and no name', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await createLocationApp().renderScreen('Location', PARAMS);

  await pressButton('Share or open location');
  await pressButton(/^Open in your map app/);

  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?ll=60.16710,24.94010&q=60.16710,24.94010'
      : 'geo:60.16710,24.94010?q=60.16710,24.94010',
  );
});

test('ringing the phone shows its progress', async () => {
  await createLocationApp().renderScreen('Dashboard', PARAMS);

  await pressButton(/^Ring the phone/);

  expect(await screen.findByText('Waiting for the phone…')).toBeVisible();
});

test('the phone does not ring when the confirmation is declined', async () => {
  const { api, services, renderScreen } = createLocationApp();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await renderScreen('Dashboard', PARAMS);

  await pressButton(/^Ring the phone/);

  await waitFor(() => expect(services.dialogs.requestConfirmation).toHaveBeenCalled());
  expect(api.listRequestBodies('POST /phones/:phoneId/commands')).toEqual([]);
});

test('a failed playSound command is shown on its row', async () => {
  const app = createLocationApp({}, [buildCommand({ kind: 'playSound', status: 'failed' })]);

  await app.renderScreen('Dashboard', PARAMS);

  expect(await screen.findByText("Didn't ring")).toBeVisible();
});
