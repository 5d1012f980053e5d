import { getAccount } from '@/api/generated/account';
import { getPhone } from '@/api/generated/phones';

import { addMember } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText, pressButton } from '../support/navigation';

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

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getVisibleText(page, 'Welcome back')).toBeVisible();
  await expect(getAccount(owner.requestOptions)).rejects.toMatchObject({ status: 401 });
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
