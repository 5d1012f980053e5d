import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { getVisibleText, openDashboard } from '../support/navigation';

async function restartWithoutNetwork(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
}

async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queryCache'))).toContain(text);
}

test('a battery change appears on the open dashboard', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await openDashboard(page);
  await expect(getVisibleText(page, /^Online/)).toBeVisible();

  await phone.device.updateReadings({ batteryPct: 55 });

  await expect(getVisibleText(page, '55%')).toBeVisible();
});

test('after a restart without network, the dashboard opens from the cache', async ({
  owner,
  phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await waitUntilCached(page, phone.id);

  await restartWithoutNetwork(page);
  await openDashboard(page);

  await expect(getVisibleText(page, '78%')).toBeVisible();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getVisibleText(page, 'Last updated')).toBeVisible();
  await expect(getVisibleText(page, 'Last seen')).toBeVisible();
});
