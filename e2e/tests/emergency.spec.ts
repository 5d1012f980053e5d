import { getEmergencyConfig } from '@/api/generated/emergency';

import { addMember } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText, goBack, openDashboard, pressButton } from '../support/navigation';

test('the cap, the mode and the recipients are saved together', async ({
  owner,
  phone,
  openApp,
}) => {
  await addMember(owner, phone.id, 'Daniel');
  const page = await openApp(owner);
  await openDashboard(page, 'Emergency');

  await pressButton(page, 'Decrease: Always put through');
  await page.getByRole('radio', { name: 'Confirm before dialling' }).click();
  await page.getByRole('switch', { name: 'Daniel' }).click();
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Emergency choices saved')).toBeVisible();
  expect(await getEmergencyConfig(phone.id, owner.requestOptions)).toMatchObject({
    maxRepeatPerHour: 2,
    mode: 'confirm',
    notifyAccountIds: [owner.id],
  });
});

test('saving the defaults completes the setup step', async ({ owner, phone: _phone, openApp }) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Choose emergency handling');

  await pressButton(page, 'Save these choices');
  await expect(getVisibleText(page, 'Emergency choices saved')).toBeVisible();
  await goBack(page);

  await expect(getVisibleText(page, 'Invite someone')).toBeVisible();
  await expect(getVisibleText(page, 'Choose emergency handling')).toBeHidden();
});
