import { expect, type Locator, type Page } from '@playwright/test';

import { listCalls } from '@/api/generated/calls';
import { createContact } from '@/api/generated/contacts';
import { getSettings, updateSettings } from '@/api/generated/settings';
import type { SettingsUpdateRequest } from '@/api/types';

import type { TestAccount } from './api';
import type { TestPhone } from './fixtures';
import { getVisibleText } from './navigation';

export function getPhoneScreen(page: Page): Locator {
  return page.getByRole('region', { name: 'Phone screen' });
}

export function getPhoneButton(page: Page, name: string): Locator {
  return getPhoneScreen(page).getByRole('button', { name, exact: true });
}

export function getSpeechLog(page: Page): Locator {
  return page.getByRole('log', { name: 'Spoken aloud' });
}

export function getPairingCode(page: Page): Locator {
  return getPhoneScreen(page).getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/);
}

export async function waitUntilSimulatorConnected(page: Page): Promise<void> {
  // The name comes with the configuration, which is loaded once the socket is connected.
  await expect(getVisibleText(page, /^Rose's phone ·/)).toBeVisible();
}

/**
 * Waits for the configuration, then stops the page's timers until `page.clock` advances them.
 * A busy machine then cannot trip the 1 s timeout after which a call connects unscreened.
 */
export async function pauseTimers(page: Page): Promise<void> {
  await expect(page.getByRole('region', { name: 'Calls' })).toBeVisible();
  await page.clock.install({ time: Date.now() - 60_000 });
  await page.clock.pauseAt(Date.now());
}

export async function changeSettings(
  owner: TestAccount,
  phone: TestPhone,
  changes: Partial<SettingsUpdateRequest>,
): Promise<void> {
  const settings = await getSettings(phone.id, owner.requestOptions);
  await updateSettings(phone.id, { ...settings, ...changes }, owner.requestOptions);
}

export async function addContact(owner: TestAccount, phone: TestPhone, name: string) {
  await createContact(phone.id, { name, number: '+12025550143' }, owner.requestOptions);
}

export function pollNewestCall(owner: TestAccount, phone: TestPhone) {
  return expect.poll(async () => (await listCalls(phone.id, {}, owner.requestOptions)).items[0]);
}
