import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getAccount, updateAccount } from '@/api/generated/account';
import { listAlerts } from '@/api/generated/alerts';

import { addMember, listOutbox, type TestAccount } from '../support/api';
import { recordCall } from '../support/callRecords';
import { expect, test, type TestPhone } from '../support/fixtures';
import {
  getField,
  getVisibleText,
  goBack,
  openDashboard,
  pressButton,
} from '../support/navigation';

/** All tests share the outbox, so each needs its own number. */
function createMobileNumber(): string {
  return `+1202${randomInt(2_200_000, 3_000_000)}`;
}

async function saveMobileNumber({ requestOptions }: TestAccount, phoneNumber: string) {
  await updateAccount({ ...(await getAccount(requestOptions)), phoneNumber }, requestOptions);
}

/** The dashboard says "Online" only while the socket, which carries the fake push, is connected. */
async function waitUntilSocketConnected(page: Page) {
  await openDashboard(page);
  await expect(getVisibleText(page, /^Online/)).toBeVisible();
  await goBack(page);
}

async function openInbox(page: Page) {
  await page.getByRole('tab', { name: /^Alerts/ }).click();
}

function getNotification(page: Page) {
  return page.getByRole('region', { name: 'System notifications' }).getByRole('button');
}

async function dialEmergencyNumber(phone: TestPhone) {
  await recordCall(phone, { direction: 'out', number: '911' });
}

test('acceptance 6: 19% raises one alert with a push and a text, and 18% raises none', async ({
  owner,
  phone,
  openApp,
}) => {
  const mobileNumber = createMobileNumber();
  await saveMobileNumber(owner, mobileNumber);
  const page = await openApp(owner);
  await waitUntilSocketConnected(page);
  await openInbox(page);
  const alertRows = page.getByRole('button', { name: /^Rose's battery/ });

  await phone.device.updateReadings({ batteryPct: 19 });

  await expect(getNotification(page)).toContainText("Rose's battery is at 19%");
  await expect(alertRows).toHaveText([/19%/]);
  await expect.poll(() => listOutbox(mobileNumber)).toMatchObject([{ channel: 'sms' }]);

  await phone.device.updateReadings({ batteryPct: 18 });

  await expect(alertRows).toHaveText([/18%/]);
  expect((await listAlerts({}, owner.requestOptions)).items).toMatchObject([{ batteryPct: 19 }]);
  expect(await listOutbox(owner.id)).toMatchObject([{ channel: 'push' }]);
  expect(await listOutbox(mobileNumber)).toHaveLength(1);
});

test('a second caregiver sees who is on an emergency', async ({ owner, phone, openApp }) => {
  const comanager = await addMember(owner, phone.id, 'Daniel');
  const [ownerPage, comanagerPage] = await Promise.all([openApp(owner), openApp(comanager)]);
  await Promise.all([openInbox(ownerPage), openInbox(comanagerPage)]);
  await dialEmergencyNumber(phone);

  await pressButton(ownerPage, "I'm on it");

  await expect(getVisibleText(comanagerPage, 'Maya is on it')).toBeVisible();
});

test('a pressed emergency notification opens the dashboard with its alert', async ({
  owner,
  phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await waitUntilSocketConnected(page);
  await dialEmergencyNumber(phone);

  await getNotification(page).click();

  await expect(page.getByRole('heading', { name: 'Rose', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: "I'm on it" })).toBeVisible();
});

test('a resolved emergency no longer needs attention', async ({ owner, phone, openApp }) => {
  await dialEmergencyNumber(phone);
  const page = await openApp(owner);
  await openInbox(page);
  await pressButton(page, "I'm on it");

  await pressButton(page, 'Mark resolved');
  await pressButton(page, 'Yes, close it');

  await expect(getVisibleText(page, 'Nothing needs your attention')).toBeVisible();
});

test('a test alert reaches a number that was just added', async ({
  owner,
  phone: _phone,
  openApp,
}) => {
  const mobileNumber = createMobileNumber();
  const page = await openApp(owner);
  await openDashboard(page, 'Add your number');
  await getField(page, 'Your mobile number').fill(mobileNumber.replace('+1', ''));
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Send a test alert');

  await expect.poll(() => listOutbox(mobileNumber)).toMatchObject([{ channel: 'sms' }]);
});
