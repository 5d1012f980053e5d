// The screens behind a dashboard, with the data that makes each show recognizable content.
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { reportCall } from '@/api/generated/calls';
import { createContact } from '@/api/generated/contacts';
import { createReminder } from '@/api/generated/reminders';

import { API_URL } from './addresses';
import type { TestAccount } from './api';
import type { TestPhone } from './fixtures';
import { getVisibleText, goBack, openDashboard, pressButton } from './navigation';

const CALL_INTERVAL_MS = 10 * 60_000;

export const SCREEN_CONTENTS = [
  { tileName: 'Contacts', text: 'Contact 000' },
  { tileName: 'Reminders', text: 'Reminder 000' },
  { tileName: 'Call history', text: 'Contact 000' },
  { tileName: 'Activity', text: 'Contact 000' },
  { tileName: 'Settings', text: 'Block unknown callers' },
  { tileName: 'Emergency', text: 'Confirm before dialling' },
  { tileName: 'Caregivers', text: 'Maya (you)' },
  { tileName: 'Recent changes', text: 'Maya added' },
];

export async function populatePhone(
  owner: TestAccount,
  phone: TestPhone,
  {
    contactCount,
    reminderCount,
    callCount,
  }: Record<'contactCount' | 'reminderCount' | 'callCount', number>,
): Promise<void> {
  const padIndex = (index: number) => String(index).padStart(3, '0');
  for (let index = 0; index < contactCount; index++) {
    const contact = { name: `Contact ${padIndex(index)}`, number: `+13015550${padIndex(index)}` };
    await createContact(phone.id, contact, owner.requestOptions);
  }
  for (let index = 0; index < reminderCount; index++) {
    const reminder = { text: `Reminder ${padIndex(index)}`, time: index === 0 ? '08:00' : '09:00' };
    await createReminder(phone.id, { ...reminder, repeat: 'daily' }, owner.requestOptions);
  }
  for (let index = 0; index < callCount; index++) {
    const startedAt = new Date(Date.now() - index * CALL_INTERVAL_MS).toISOString();
    const call = { number: '+13015550000', startedAt, durationSec: 60 };
    await reportCall(
      randomUUID(),
      { ...call, direction: 'in', outcome: 'answered' },
      phone.device.requestOptions,
    );
  }
}

/** Visits every screen, then restarts at the dashboard with an API that never answers. */
export async function restartWithCachedScreens(page: Page): Promise<void> {
  await openDashboard(page);
  for (const { tileName, text } of SCREEN_CONTENTS) {
    await pressButton(page, tileName);
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await goBack(page);
  }
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('queryCache')))
    .toContain('reminderCreated');

  await page.route(`${API_URL}/**`, () => undefined);
  await page.reload();
  await openDashboard(page);
}
