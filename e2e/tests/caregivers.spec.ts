import type { Page } from '@playwright/test';

import { createInvite } from '@/api/generated/invites';

import {
  addMember,
  createAccount,
  createEmailAddress,
  listOutbox,
  readEmailCode,
} from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  getField,
  getVisibleText,
  goBack,
  openDashboard,
  pressButton,
} from '../support/navigation';

async function acceptOpenInvite(page: Page) {
  await pressButton(page, 'Accept invite');
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
}

test('acceptance 9: an invited co-manager gets the phone, without a Remove button', async ({
  owner,
  phone: _phone,
  openApp,
}) => {
  const invitee = await createAccount('Daniel');
  const ownerPage = await openApp(owner);
  await openDashboard(ownerPage, 'Caregivers');
  await pressButton(ownerPage, 'Invite a caregiver');
  await getField(ownerPage, 'Their e-mail').fill(invitee.email);
  await pressButton(ownerPage, 'Send invite');
  const page = await openApp(invitee);

  await acceptOpenInvite(page);

  await expect(ownerPage.getByRole('button', { name: 'Remove', exact: true })).toBeVisible();
  await expect(getVisibleText(page, "You're a co-manager")).toBeVisible();
  await goBack(page);
  await openDashboard(page, 'Caregivers');
  await expect(getVisibleText(page, 'Daniel (you)')).toBeVisible();
  await expect(page.getByRole('button', { name: /Remove/ })).toHaveCount(0);
  await goBack(page);
  await pressButton(page, 'Phone details');
  await expect(getField(page, 'Their name')).toHaveValue('Rose');
  await expect(page.getByRole('button', { name: /Remove/ })).toHaveCount(0);
});

test('someone who registers after being invited can accept', async ({ owner, phone, openPage }) => {
  const email = createEmailAddress();
  await createInvite(phone.id, { email, role: 'comanager' }, owner.requestOptions);
  await expect.poll(() => listOutbox(email)).toHaveLength(1);
  const page = await openPage('/');
  await pressButton(page, 'Skip');
  await getField(page, 'E-mail').fill(email);
  await pressButton(page, 'Create an account');
  await getField(page, 'Your name').fill('June');
  await pressButton(page, 'Send code');
  await expect(getField(page, '6-digit code')).toBeVisible();
  await getField(page, '6-digit code').fill(await readEmailCode(email));
  await pressButton(page, 'Create account');
  await pressButton(page, 'Continue');

  await acceptOpenInvite(page);

  await expect(getVisibleText(page, "You're a co-manager")).toBeVisible();
});

test("a removed member's open app returns to Phones and stores nothing of the phone", async ({
  owner,
  phone,
  openApp,
}) => {
  const memberPage = await openApp(await addMember(owner, phone.id, 'Daniel'));
  const readStorage = () => memberPage.evaluate(() => JSON.stringify(localStorage));
  await openDashboard(memberPage, 'Contacts');
  await expect.poll(readStorage).toContain(phone.id);
  const ownerPage = await openApp(owner);
  await openDashboard(ownerPage, 'Caregivers');

  await pressButton(ownerPage, 'Remove');
  await pressButton(ownerPage.getByRole('dialog'), 'Remove');

  await expect(getVisibleText(memberPage, 'No phones yet')).toBeVisible();
  await expect.poll(readStorage).not.toContain(phone.id);
});
