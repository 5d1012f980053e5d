import { expect, test } from '../support/fixtures';
import { getVisibleText, pressButton } from '../support/navigation';

const FIRST_SIGN_IN = {
  storage: { preferences: { state: { hasSeenOnboarding: true }, version: 0 }, permissions: {} },
};

test('Continue needs no permission, and the screen does not return', async ({ owner, openApp }) => {
  const page = await openApp(owner, FIRST_SIGN_IN);

  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'No phones yet')).toBeVisible();
  await page.reload();

  await expect(getVisibleText(page, 'No phones yet')).toBeVisible();
});

test('a refusal shows a banner until it is undone in system settings', async ({
  owner,
  openApp,
}) => {
  const page = await openApp(owner, FIRST_SIGN_IN);
  await pressButton(page, 'Allow notifications');
  await pressButton(page.getByRole('dialog'), "Don't allow");
  await expect(getVisibleText(page, 'Notifications are off')).toBeVisible();

  await pressButton(page, 'Open settings');
  await pressButton(page.getByRole('dialog'), 'Allow');

  await expect(getVisibleText(page, 'Notifications are off')).toBeHidden();
  await expect(getVisibleText(page, /^Allowed$/)).toBeVisible();
});
