import type { Page } from '@playwright/test';

import { getSettings } from '@/api/generated/settings';

import { addMember } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  getField,
  getVisibleText,
  goBack,
  openDashboard,
  pressButton,
} from '../support/navigation';

async function switchOnQuietHours(page: Page) {
  await openDashboard(page, 'Settings');
  await pressButton(page, 'Quiet hours');
  await page.getByRole('switch', { name: 'Use quiet hours' }).click();
}

async function pickTime(page: Page, label: string, time: string) {
  await pressButton(page, label);
  const input = page.getByRole('textbox', { name: label });
  await input.fill(time);
  await pressButton(page, 'Done');
  await expect(input).toBeHidden();
}

test('acceptance 8: searching for "tremor" shows only the tremor mode row', async ({
  owner,
  phone: _phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Settings');

  await getField(page, 'Search settings').fill('tremor');

  const list = page.getByTestId('setting-groups');
  await expect(list.getByRole('switch').or(list.getByRole('button'))).toHaveText([/Tremor mode/]);
});

test('acceptance 11: the second of two concurrent ring volume edits is refused', async ({
  owner,
  phone,
  openApp,
}) => {
  const firstPage = await openApp(owner);
  const secondPage = await openApp(await addMember(owner, phone.id, 'Daniel'));
  for (const page of [firstPage, secondPage]) {
    await openDashboard(page);
    // The app shows a phone as online only while its own socket is connected.
    await expect(getVisibleText(page, /^Online/)).toBeVisible();
    await pressButton(page, 'Settings');
    await pressButton(page, 'Ring volume');
  }
  await pressButton(firstPage, 'Decrease: Volume');
  await pressButton(secondPage, 'Increase: Volume');
  await pressButton(firstPage, 'Save');
  // The live update reaches the row behind the second sheet.
  await expect(getVisibleText(secondPage, '6 of 10')).toBeVisible();

  await pressButton(secondPage, 'Save');

  await expect(getVisibleText(secondPage, 'Changed by another caregiver')).toBeVisible();
  await expect(getVisibleText(secondPage, 'Their choice: 6 of 10')).toBeVisible();
  expect(await getSettings(phone.id, owner.requestOptions)).toMatchObject({ ringVolume: 6 });
});

test('five settings switched in quick succession all save', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Settings');
  let releaseSaves = () => {};
  const savesReleased = new Promise<void>((resolve) => (releaseSaves = resolve));
  await page.route('**/settings', async (route) => {
    if (route.request().method() === 'PUT') await savesReleased;
    await route.continue();
  });

  for (const name of ['Speakerphone', 'Dark mode', 'Large text', 'Clock and date', 'Dial pad']) {
    await page.getByRole('switch', { name }).click();
  }
  releaseSaves();

  await expect
    .poll(() => getSettings(phone.id, owner.requestOptions))
    .toMatchObject({
      version: 6,
      speaker: true,
      darkMode: true,
      largeText: true,
      featuresOff: ['clock', 'dialPad'],
    });
  await expect(getVisibleText(page, 'Changed by another caregiver')).toBeHidden();
});

test('a setting is pending until the phone applies it', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Settings');
  phone.device.disconnect();
  await page.getByRole('switch', { name: 'Speakerphone' }).click();
  await expect(getVisibleText(page, 'Pending on phone')).toBeVisible();

  phone.device.connect();

  await expect(getVisibleText(page, 'Pending on phone')).toBeHidden();
});

test('quiet hours set in the sheet reach the phone', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await switchOnQuietHours(page);

  await pickTime(page, 'From', '21:30');
  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getVisibleText(page, /9:30\sPM to 7:00\sAM/)).toBeVisible();
  await expect
    .poll(() => phone.device.store.getState().config?.settings)
    .toMatchObject({ quietStart: '21:30', quietEnd: '07:00' });
});

test('equal quiet times are refused at the end time', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await switchOnQuietHours(page);

  await pickTime(page, 'Until', '22:00');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Until/ })).toContainText(
    'The start and the end must be different',
  );
  expect(await getSettings(phone.id, owner.requestOptions)).toMatchObject({
    quietStart: null,
    version: 1,
  });
});

test('a screening suspension can be stopped from the dashboard', async ({
  owner,
  phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Settings');
  await page.getByRole('switch', { name: 'Let all calls through' }).click();
  await goBack(page);

  await pressButton(page, 'Stop now');

  await expect(getVisibleText(page, 'All calls are let through')).toBeHidden();
  expect(await getSettings(phone.id, owner.requestOptions)).toMatchObject({
    screeningSuspendedUntil: null,
  });
});

test('a number typed with punctuation joins the blocklist', async ({
  owner,
  phone: _phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Settings');
  await pressButton(page, 'Allowed and blocked numbers');
  await page.getByRole('radio', { name: 'Blocked' }).click();
  await pressButton(page, 'Block a number');

  await getField(page, 'Phone number').fill('202.555.0199');
  await pressButton(page, 'Block this number');

  await expect(getVisibleText(page, '(202) 555-0199')).toBeVisible();
});
