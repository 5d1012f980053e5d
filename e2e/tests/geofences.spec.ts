import { createGeofence, listGeofences } from '@/api/generated/geofences';

import { expect, test } from '../support/fixtures';
import {
  getField,
  getVisibleText,
  goBack,
  openDashboard,
  pressButton,
} from '../support/navigation';

const HOME = { name: 'Home', lat: 60.1671, lng: 24.9401, radiusM: 150 };
const POSITION_504_M_AWAY = { lat: 60.168, lng: 24.949 };

test('adding a safe place makes the dashboard say "At home"', async ({
  owner,
  phone: _phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Map');
  await pressButton(page, 'Safe places');
  await pressButton(page, 'Add safe place');

  await getField(page, 'Name').fill('Home');
  await pressButton(page, 'Save safe place');
  await expect(getVisibleText(page, 'Up to 150 m from its centre')).toBeVisible();
  await goBack(page);
  await goBack(page);

  await expect(getVisibleText(page, /^At home$/)).toBeVisible();
});

test('moving 504 m from home says how far and raises the alert', async ({
  owner,
  phone,
  openApp,
}) => {
  await createGeofence(phone.id, HOME, owner.requestOptions);
  const page = await openApp(owner);
  await expect(getVisibleText(page, 'At home')).toBeVisible();

  await phone.device.updateReadings(POSITION_504_M_AWAY);

  await expect(getVisibleText(page, '500 m from home')).toBeVisible();
  await expect(getVisibleText(page, 'Away from their safe places')).toBeVisible();
});

test('a press on the map moves a safe place', async ({ owner, phone, openApp }) => {
  await createGeofence(phone.id, HOME, owner.requestOptions);
  const page = await openApp(owner);
  await openDashboard(page, 'Map');
  await pressButton(page, 'Safe places');
  await pressButton(page, 'Home');
  await expect(getField(page, 'Coordinates')).toBeVisible();
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).toHaveAttribute('data-layers', /geofence_fill/);

  await map.click({ position: { x: 80, y: 130 } });
  await pressButton(page, 'Save safe place');

  await expect
    .poll(async () => (await listGeofences(phone.id, owner.requestOptions)).items[0]?.lng)
    .toBeLessThan(HOME.lng);
});
