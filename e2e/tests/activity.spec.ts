import { getSettings } from '@/api/generated/settings';

import { recordCall } from '../support/callRecords';
import { expect, test } from '../support/fixtures';
import { getVisibleText, openDashboard, pressButton } from '../support/navigation';

test('an answered call appears in the open chart', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Activity');
  await expect(getVisibleText(page, '0 calls')).toBeVisible();

  await recordCall(phone);

  await expect(page.getByRole('img', { name: /: 1 call$/ })).toBeVisible();
});

test('two quick steps of the no-calls threshold are both saved', async ({
  owner,
  phone,
  openApp,
}) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Activity');

  await pressButton(page, 'Increase: Tell me after no calls for');
  await pressButton(page, 'Increase: Tell me after no calls for');

  await expect
    .poll(() => getSettings(phone.id, owner.requestOptions))
    .toMatchObject({ noCallsDays: 5 });
});
