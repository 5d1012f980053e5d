import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CaregiverPhone, GeofenceResponse } from '@/api/types';
import { buildCircleRing } from '@/utils/geo';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { buildGeofence, serveGeofences, serveMapArchives } from '@test/resources/location';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

const NO_FIX = { lat: null, lng: null, accuracyM: null, locatedAt: null };

/** Opens the form of the first of `geofences`, or an empty form if there is none. */
async function renderForm(geofences: GeofenceResponse[], phone: Partial<CaregiverPhone> = {}) {
  const app = createTestApp();
  servePhones(app.api, [buildPhone(phone)]);
  serveMapArchives(app.api);
  serveGeofences(app.api, geofences);
  await app.renderScreen('Geofences', { phoneId: PHONE_ID });
  await pressButton(geofences.length > 0 ? /^Home/ : 'Add safe place');
  await screen.findByRole('button', { name: 'Zoom in' });
  return app;
}

test('a new geofence is centred on the fix', async () => {
  const geofences: GeofenceResponse[] = [];
  await renderForm(geofences, { lat: 60.17, lng: 24.95 });

  await fillField('Name', 'Park');
  await pressButton('Save safe place');

  await waitFor(() =>
    expect(geofences).toMatchObject([{ name: 'Park', lat: 60.17, lng: 24.95, radiusM: 150 }]),
  );
});

test('without a fix, a press on the map sets the centre', async () => {
  const geofences: GeofenceResponse[] = [];
  const { services } = await renderForm(geofences, NO_FIX);
  await fillField('Name', 'Home');

  await act(async () => services.maps.getMapProps().onPress?.({ lat: 38.7223, lng: -9.1393 }));
  await pressButton('Save safe place');

  await waitFor(() => expect(geofences).toMatchObject([{ lat: 38.7223, lng: -9.1393 }]));
});

test('saving without a centre says how to set one', async () => {
  await renderForm([], NO_FIX);
  await fillField('Name', 'Home');

  await pressButton('Save safe place');

  expect(await screen.findByText(/^Tap the map, or enter coordinates/)).toBeVisible();
});

test('the centre can be moved to the fix without a gesture', async () => {
  await renderForm([buildGeofence({ lat: 60.175, lng: 24.95 })]);

  await pressButton("Use the phone's location");

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('60.16710, 24.94010');
});

test('the map draws the radius that the slider selects', async () => {
  const { services } = await renderForm([buildGeofence()]);

  await act(async () => fireEvent(screen.getByLabelText('Distance from centre'), 'valueChange', 0));

  expect(services.maps.getMapProps().overlay.data.features[0]?.geometry).toMatchObject({
    coordinates: [buildCircleRing(buildGeofence({ radiusM: 50 }))],
  });
});

test('the wider map is not confined to the street archive', async () => {
  const { services } = await renderForm([]);

  await pressButton('Show a wider area');

  expect(services.maps.getMapProps().limits.maxBounds).toBeUndefined();
});

test('a concurrent edit is reported as a conflict', async () => {
  const geofence = buildGeofence();
  await renderForm([geofence]);
  geofence.version = 2;

  await fillField('Name', 'Flat');
  await pressButton('Save safe place');

  expect(await screen.findByText('Changed by another caregiver')).toBeVisible();
});

test('deleting the last geofence leads to the empty state', async () => {
  await renderForm([buildGeofence()]);

  await pressButton('Delete safe place');

  expect(await screen.findByText('No safe places yet')).toBeVisible();
});

test('a geofence is kept when its deletion is declined', async () => {
  const geofences = [buildGeofence()];
  const { services } = await renderForm(geofences);
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete safe place');

  expect(geofences).toHaveLength(1);
});
