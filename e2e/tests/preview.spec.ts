import { createReminder } from '@/api/generated/reminders';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { openDashboard, pressButton } from '../support/navigation';
import { addContact, changeSettings } from '../support/simulator';

test('the preview draws the current contacts, next note and settings', async ({
  owner,
  phone,
  openApp,
}) => {
  const daily = { text: 'Drink some water', time: '09:00', repeat: 'daily' } as const;
  await createReminder(phone.id, daily, owner.requestOptions);
  await addContact(owner, phone, 'Leo');
  await changeSettings(owner, phone, { darkMode: true, highContrast: true });
  const page = await openApp(owner);
  await openDashboard(page, 'Contacts');

  await pressButton(page, 'Preview');

  const sheet = page.getByRole('dialog', { name: 'What Rose sees' });
  await expect(sheet.getByText('Leo')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(sheet.getByText(daily.text)).toBeVisible();
  await expect(sheet.getByText('Emergency')).toBeInViewport();
});

test('a preview that cannot load offers to retry', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await page.route(`${API_URL}/phones/${phone.id}/reminders`, (route) => route.abort());
  await openDashboard(page, 'Contacts');

  await pressButton(page, 'Preview');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Retry' })).toBeVisible();
});
