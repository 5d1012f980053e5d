import type { Page } from '@playwright/test';

import { logIn, logOutEverywhere } from '@/api/generated/auth';

import { API_URL } from '../support/addresses';
import { createAccount, readEmailCode } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getField, getVisibleText, pressButton } from '../support/navigation';

const PASSWORD = 'correct horse';

async function enterEmailedCode(page: Page, email: string) {
  await pressButton(page, 'Send code');
  await expect(getField(page, '6-digit code')).toBeVisible();
  await getField(page, '6-digit code').fill(await readEmailCode(email));
}

test('a password signs in, whatever the case and spacing of the address', async ({ openPage }) => {
  const { email } = await createAccount('Maya', PASSWORD);
  const page = await openPage('/');
  await pressButton(page, 'Skip');

  await getField(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, 'Welcome back')).toBeHidden();
});

test('an e-mailed code signs in', async ({ owner, openApp }) => {
  const page = await openApp(owner, { storage: { session: 'null' } });
  await getField(page, 'E-mail').fill(owner.email);
  await pressButton(page, 'E-mail me a code');

  await enterEmailedCode(page, owner.email);
  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, 'Hello, Maya')).toBeVisible();
});

test('a password reset sets the new password', async ({ owner, openApp }) => {
  const page = await openApp(owner, { storage: { session: 'null' } });
  await getField(page, 'E-mail').fill(owner.email);
  await pressButton(page, 'Forgot password?');
  await getField(page, 'New password').fill(PASSWORD);

  await enterEmailedCode(page, owner.email);
  await pressButton(page, 'Save and sign in');

  await expect(getVisibleText(page, 'Hello, Maya')).toBeVisible();
  const session = await logIn({ email: owner.email, password: PASSWORD }, { baseURL: API_URL });
  expect(session.account.id).toBe(owner.id);
});

test('a revoked session returns to sign-in and leaves nothing of the phone in storage', async ({
  owner,
  phone,
  openApp,
}) => {
  const page = await openApp(owner);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(phone.id);

  await logOutEverywhere(owner.requestOptions);

  await expect(getVisibleText(page, 'Welcome back')).toBeVisible();
  await expect.poll(readStorage).not.toContain(phone.id);
});
