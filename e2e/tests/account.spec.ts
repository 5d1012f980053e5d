import type { Page } from '@playwright/test';

import { getAccount } from '@/api/generated/account';
import { getPhone } from '@/api/generated/phones';

import { API_URL } from '../support/addresses';
import { addMember, type TestAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText, pressButton } from '../support/navigation';

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(getVisibleText(page, 'Welcome back')).toBeVisible();
}

async function expectSessionRevoked({ requestOptions }: TestAccount) {
  await expect(() =>
    expect(getAccount(requestOptions)).rejects.toMatchObject({ status: 401 }),
  ).toPass();
}

test('deleting an account transfers its phone to the chosen caregiver', async ({
  owner,
  phone,
  openApp,
}) => {
  const member = await addMember(owner, phone.id, 'Daniel');
  const page = await openApp(owner);
  await pressButton(page, 'Your profile');
  await pressButton(page, 'Delete account');

  await page.getByRole('radio', { name: /Make Daniel the owner/ }).click();
  await pressButton(page, 'Delete my account');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(getVisibleText(page, 'Welcome back')).toBeVisible();
  expect(await getPhone(phone.id, member.requestOptions)).toMatchObject({ role: 'owner' });
  await expect(getAccount(owner.requestOptions)).rejects.toMatchObject({ status: 401 });
});

test('signing out revokes the session', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  await pressButton(page, 'Your profile');

  await signOut(page);

  await expectSessionRevoked(owner);
});

test('an offline sign-out revokes the session after a restart', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  await pressButton(page, 'Your profile');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await signOut(page);
  await page.goto('about:blank');

  await page.unrouteAll();
  await page.goto('/');

  await expectSessionRevoked(owner);
});

test('choosing Portuguese changes the language of the app and the account', async ({
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await pressButton(page, 'Your profile');

  await pressButton(page, 'Language');
  await page.getByRole('radio', { name: 'Português' }).click();

  await expect(page.getByRole('heading', { name: 'Conta', exact: true })).toBeVisible();
  await expect.poll(() => getAccount(owner.requestOptions)).toMatchObject({ language: 'pt' });
});
