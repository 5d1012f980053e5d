import type { Page } from '@playwright/test';

import { getSettings, updateSettings } from '@/api/generated/settings';
import type { SettingsUpdateRequest } from '@/api/types';

import type { TestAccount } from '../support/api';
import { recordCall } from '../support/callRecords';
import { expect, test } from '../support/fixtures';
import { getVisibleText, openDashboard, pressButton } from '../support/navigation';

const CALLER = '(202) 555-0148';

async function changeSettings(
  { requestOptions }: TestAccount,
  phoneId: string,
  changes: Partial<SettingsUpdateRequest>,
) {
  const settings = await getSettings(phoneId, requestOptions);
  await updateSettings(phoneId, { ...settings, ...changes }, requestOptions);
}

function getCallRows(page: Page) {
  return page.getByRole('button', { name: CALLER });
}

test('acceptance 4: a call at 23:30 is held by quiet hours', async ({ owner, phone, openApp }) => {
  await changeSettings(owner, phone.id, {
    quietStart: '22:00',
    quietEnd: '07:00',
    quietAllowContacts: false,
  });
  const page = await openApp(owner);
  await openDashboard(page, 'Call history');

  await recordCall(phone, { startedAt: '2026-01-15T23:30:00-05:00' });

  await expect(getCallRows(page)).toHaveText(/Held by quiet hours.*11:30\sPM/);
});

test('acceptance 5: the third call in 5 minutes is held by the repeat limit', async ({
  owner,
  phone,
  openApp,
}) => {
  await changeSettings(owner, phone.id, { repeatLimit: 2, repeatWindowMin: 10 });
  const page = await openApp(owner);
  await openDashboard(page, 'Call history');

  for (const minutesAgo of [5, 3, 1]) {
    await recordCall(phone, {
      startedAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
    });
  }

  await expect(getCallRows(page)).toHaveText([/Held by repeat limit/, /Answered/, /Answered/]);
});

test('a number blocked from the history is blocked on its next call', async ({
  owner,
  phone,
  openApp,
}) => {
  await recordCall(phone);
  const page = await openApp(owner);
  await openDashboard(page, 'Call history');
  await pressButton(page, CALLER);
  await pressButton(page, 'Block this number');
  await expect(getVisibleText(page, `${CALLER} is now blocked`)).toBeVisible();

  await recordCall(phone);

  await expect(getCallRows(page)).toHaveText([/Blocked/, /Answered/]);
});

test('a filter lists the calls of one outcome', async ({ owner, phone, openApp }) => {
  await recordCall(phone);
  await changeSettings(owner, phone.id, { blockUnknown: true });
  await recordCall(phone);
  const page = await openApp(owner);
  await openDashboard(page, 'Call history');

  await page.getByRole('radio', { name: 'Blocked' }).click();

  await expect(getCallRows(page)).toHaveText([/Blocked/]);
});
