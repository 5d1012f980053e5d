import type { Page } from '@playwright/test';

import { listContacts } from '@/api/generated/contacts';

import { expect, test } from '../support/fixtures';
import { getVisibleText, openDashboard, pressButton } from '../support/navigation';

async function openImport(page: Page) {
  await openDashboard(page, 'Contacts');
  await pressButton(page, 'Import');
}

async function selectEntry(page: Page, name: string) {
  await page.getByRole('checkbox', { name }).click();
}

test('an entry is imported with its photo and the chosen number', async ({
  owner,
  phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await openImport(page);

  await selectEntry(page, 'Ben Okafor');
  await page.getByRole('radio', { name: 'home' }).click();
  await pressButton(page, 'Add 1 contact');

  await expect(getVisibleText(page, '1 contact added')).toBeVisible();
  expect((await listContacts(phone.id, owner.requestOptions)).items).toMatchObject([
    { name: 'Ben Okafor', number: '+12025550163', photoUrl: expect.stringContaining('/media/') },
  ]);
});

test('the summary says why an entry was not added', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await openImport(page);

  await selectEntry(page, 'Corner Pharmacy');
  await selectEntry(page, 'Maria da Conceição');
  await selectEntry(page, 'No name');
  await pressButton(page, 'Add 3 contacts');

  await expect(getVisibleText(page, '2 of 3 added')).toBeVisible();
  await expect(getVisibleText(page, 'Add the area code')).toBeVisible();
  expect((await listContacts(phone.id, owner.requestOptions)).items).toHaveLength(2);
});

test('the address book is not written to storage', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  const readCache = () => page.evaluate(() => localStorage.getItem('queryCache'));
  await openImport(page);
  await expect(getVisibleText(page, 'Edith Lang')).toBeVisible();

  await phone.device.updateReadings({ batteryPct: 57 });

  await expect.poll(readCache).toContain('"batteryPct":57');
  expect(await readCache()).not.toContain('Edith Lang');
});

test('an entry is found and imported among 5,000', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner, { storage: { addressBookSize: '5000' } });
  await openImport(page);
  await expect(getVisibleText(page, 'Alice Moreau')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);

  await page.getByRole('searchbox').fill('sample 4990');
  await selectEntry(page, 'Sample 4990');
  await pressButton(page, 'Add 1 contact');

  await expect(getVisibleText(page, '1 contact added')).toBeVisible();
  expect((await listContacts(phone.id, owner.requestOptions)).items).toMatchObject([
    { number: '+13125554990' },
  ]);
});
