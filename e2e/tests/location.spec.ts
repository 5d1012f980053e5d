import type { Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from '../support/addresses';
import { backdateDevice } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText, goBack, openDashboard, pressButton } from '../support/navigation';

const LISBON = { lat: 38.7223, lng: -9.1393 };

/** Its `data-layers` and `data-labels` attributes list what MapLibre has rendered. */
function getMap(page: Page) {
  return page.getByTestId('map').filter({ visible: true });
}

test('a fix in Helsinki shows real streets', async ({ owner, phone: _phone, openApp }) => {
  const page = await openApp(owner);

  await openDashboard(page, 'Map');

  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeVisible();
  await expect(getMap(page)).toHaveAttribute('data-labels', /Yrjönkatu/);
});

test('the dashboard map draws the accuracy circle', async ({ owner, phone: _phone, openApp }) => {
  const page = await openApp(owner);

  await openDashboard(page);

  await expect(getMap(page)).toHaveAttribute('data-layers', /accuracy_fill/);
});

test('a fix outside every archive shows the world map', async ({ owner, phone, openApp }) => {
  await phone.device.updateReadings(LISBON);
  const page = await openApp(owner);

  await openDashboard(page, 'Map');

  await expect(getVisibleText(page, "Streets aren't available")).toBeVisible();
  await expect(getMap(page)).toHaveAttribute('data-labels', /Lisbon/);
});

test('neither map sends a request to another host', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

  await openDashboard(page, 'Map');
  await expect(getMap(page)).toHaveAttribute('data-layers', /road_labels/);
  await phone.device.updateReadings(LISBON);
  await expect(getMap(page)).toHaveAttribute('data-labels', /Lisbon/);

  expect(origins).toEqual(new Set([API_URL, PREVIEW_URL]));
});

test('a fix turns stale while the screen is open', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await backdateDevice(phone.device, 25);
  await page.clock.install();
  await page.reload();
  await openDashboard(page, 'Map');
  await expect(getVisibleText(page, 'Rose is here')).toBeVisible();

  await page.clock.fastForward('06:00');

  await expect(getVisibleText(page, 'Stale')).toBeVisible();
});

test('Request update replaces a stale fix', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await backdateDevice(phone.device, 43);
  await page.reload();
  await openDashboard(page, 'Map');
  await expect(getVisibleText(page, 'Stale')).toBeVisible();

  await pressButton(page, 'Request update');

  await expect(getVisibleText(page, 'Location updated')).toBeVisible();
  await expect(getVisibleText(page, 'Stale')).toBeHidden();
});

test('a pending request is still shown after leaving the screen', async ({
  owner,
  phone,
  openApp,
}) => {
  await phone.device.setCommandMode('hold');
  const page = await openApp(owner);
  await openDashboard(page, 'Map');
  await pressButton(page, 'Request update');

  await goBack(page);
  await pressButton(page, 'Map');

  await expect(getVisibleText(page, 'Asking the phone…')).toBeVisible();
});

test('a request that the phone fails is reported', async ({ owner, phone, openApp }) => {
  await phone.device.setCommandMode('fail');
  const page = await openApp(owner);
  await openDashboard(page, 'Map');

  await pressButton(page, 'Request update');

  await expect(getVisibleText(page, "The phone didn't send its location")).toBeVisible();
});

test('Ring the phone reaches the device', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Ring the phone');

  await pressButton(page, 'Ring now');

  await expect(getVisibleText(page, 'Started ringing')).toBeVisible();
  expect(phone.device.store.getState().isPlayingSound).toBe(true);
});

test('the dashboard opens in a browser without WebGL', async ({
  owner,
  phone: _phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await openDashboard(page);

  await expect(getVisibleText(page, "The map can't be shown right now")).toBeVisible();
});
