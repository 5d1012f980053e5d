import type { Page } from '@playwright/test';

import { createReminder, listReminders } from '@/api/generated/reminders';

import { expect, test } from '../support/fixtures';
import { getField, getVisibleText, openDashboard, pressButton } from '../support/navigation';

async function fillNewReminder(page: Page) {
  await openDashboard(page, 'Reminders');
  await pressButton(page, 'Add reminder');
  await getField(page, 'What the note says').fill('Take the blue pill');
}

async function pickValue(page: Page, title: 'Time' | 'Date', value: string) {
  await pressButton(page, title);
  await page.locator(`input[aria-label="${title}"]`).fill(value);
  await pressButton(page, 'Done');
}

test('acceptance 7: a daily reminder is stored with its recording, applied and played', async ({
  owner,
  phone,
  openApp,
  openSimulator,
}) => {
  const page = await openApp(owner);
  await fillNewReminder(page);
  await pickValue(page, 'Time', '09:00');
  await page.getByRole('radio', { name: 'Daily' }).click();
  await page.getByRole('radio', { name: 'Note with audio' }).click();
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00|01)/);
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Play recording' })).toBeVisible();

  await pressButton(page, 'Save reminder');

  await expect(getVisibleText(page, /^Maya's voice · 0:\d\d$/)).toBeVisible();
  await expect
    .poll(async () => (await listReminders(phone.id, owner.requestOptions)).items)
    .toMatchObject([
      {
        time: '09:00',
        repeat: 'daily',
        mode: 'noteAudio',
        audioUrl: expect.stringContaining('/media/'),
        syncStatus: 'applied',
      },
    ]);

  const simulator = await openSimulator(phone);
  await simulator.getByRole('button', { name: 'Show now' }).click();
  const recording = simulator.getByLabel('Reminder recording');
  await expect
    .poll(() => recording.evaluate((element: HTMLAudioElement) => element.currentTime))
    .toBeGreaterThan(1);
});

test('a new recording plays in the form', async ({ owner, phone: _phone, openApp }) => {
  const page = await openApp(owner);
  await fillNewReminder(page);
  await page.getByRole('radio', { name: 'Note with audio' }).click();
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00|01)/);
  await pressButton(page, 'Stop recording');

  await pressButton(page, 'Play recording');

  await expect(page.getByRole('progressbar', { name: 'Playback' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
});

test('a reminder on chosen weekdays needs at least one', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await fillNewReminder(page);
  await page.getByRole('radio', { name: 'Some days' }).click();
  await pressButton(page, 'Save reminder');
  await expect(getVisibleText(page, 'Choose at least one day')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pressButton(page, 'Save reminder');

  await expect(getVisibleText(page, /^Mon, Sun · Next: /)).toBeVisible();
  expect((await listReminders(phone.id, owner.requestOptions)).items).toMatchObject([
    { weekdays: [1, 7] },
  ]);
});

test('a one-off reminder in the past is refused at its date', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await fillNewReminder(page);
  await page.getByRole('radio', { name: 'Once' }).click();
  await pickValue(page, 'Date', '2025-01-05');

  await pressButton(page, 'Save reminder');

  await expect(getVisibleText(page, 'That time has already passed')).toBeVisible();
  expect((await listReminders(phone.id, owner.requestOptions)).items).toEqual([]);
});

test('switching a past one-off reminder on moves it to its next occurrence', async ({
  owner,
  phone,
  openApp,
}) => {
  await createReminder(
    phone.id,
    { text: 'Hairdresser', time: '14:00', date: '2025-01-05', active: false },
    owner.requestOptions,
  );
  const page = await openApp(owner);
  await openDashboard(page, 'Reminders');

  await page.getByRole('switch', { name: 'Hairdresser' }).click();

  await expect(getVisibleText(page, 'That time had passed. New date:')).toBeVisible();
  await expect(getVisibleText(page, /^(Today|Tomorrow)$/)).toBeVisible();
});
