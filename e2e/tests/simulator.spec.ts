import { createCommand } from '@/api/generated/commands';
import { deletePhone } from '@/api/generated/pairing';
import { createReminder, listReminders } from '@/api/generated/reminders';
import { PhoneFeature } from '@/api/types';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/navigation';
import {
  addContact,
  changeSettings,
  getPairingCode,
  getPhoneButton,
  getPhoneScreen,
  getSpeechLog,
  pauseTimers,
} from '../support/simulator';

const SPOKEN_REMINDER = {
  text: 'Drink some water',
  time: '09:00',
  repeat: 'daily',
  mode: 'noteAudio',
  audioSource: 'speech',
} as const;

test('a removed phone registers again', async ({ owner, phone, openSimulator }) => {
  const page = await openSimulator(phone);
  await expect(getPhoneButton(page, 'Dial a number')).toBeVisible();

  await deletePhone(phone.id, owner.requestOptions);

  await expect(getPairingCode(page)).toBeVisible();
});

test('an expired pairing code is renewed', async ({ openPage }) => {
  const page = await openPage('/?simulator');
  await page.clock.install();
  await page.reload();
  const firstCode = await getPairingCode(page).innerText();

  await page.clock.fastForward('15:05');

  await expect(getPairingCode(page)).not.toHaveText(firstCode);
});

test('display settings change the open screen', async ({ owner, phone, openSimulator }) => {
  await addContact(owner, phone, 'Leo');
  const page = await openSimulator(phone);
  const caption = getPhoneScreen(page).getByText('Leo');
  await expect(caption).toHaveCSS('font-size', '18px');

  await changeSettings(owner, phone, { darkMode: true, highContrast: true, largeText: true });

  await expect(caption).toHaveCSS('font-size', '23px');
  await expect(caption).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('with every feature off, only the faces and Emergency remain', async ({
  owner,
  phone,
  openSimulator,
}) => {
  await addContact(owner, phone, 'Leo');
  await createReminder(phone.id, SPOKEN_REMINDER, owner.requestOptions);
  const page = await openSimulator(phone);
  await pressButton(page, 'Show now');

  await changeSettings(owner, phone, { featuresOff: Object.values(PhoneFeature) });

  await expect(getPhoneScreen(page)).toHaveText(/^L\W*Emergency$/);
  await expect(getPhoneScreen(page).getByRole('button')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Volume down' })).toBeDisabled();
});

test('tremor mode takes a held press and ignores a brief tap', async ({
  owner,
  phone,
  openSimulator,
}) => {
  await changeSettings(owner, phone, { tremorMode: true });
  const page = await openSimulator(phone);
  await pauseTimers(page);
  await getPhoneButton(page, 'Dial a number').click();
  await expect(getPhoneButton(page, 'Call')).toBeHidden();

  await page.mouse.down();
  await page.clock.runFor(500);

  await expect(getPhoneButton(page, 'Call')).toBeVisible();
});

test('charging is announced', async ({ owner, phone, openSimulator }) => {
  await changeSettings(owner, phone, { announceCharging: true });
  const page = await openSimulator(phone);
  await expect(getSpeechLog(page)).toBeVisible();

  await page.getByRole('switch', { name: 'Charging' }).click();

  await expect(getSpeechLog(page)).toContainText('Your phone is charging');
});

test('playSound rings a silent phone at full volume until stopped', async ({
  owner,
  phone,
  openSimulator,
}) => {
  await changeSettings(owner, phone, { ringVolume: 0 });
  const page = await openSimulator(phone);

  await createCommand(phone.id, { kind: 'playSound' }, owner.requestOptions);

  await expect(page.getByLabel('Ringtone')).toHaveJSProperty('volume', 1);
  await getPhoneButton(page, 'Stop ringing').click();
  await expect(page.getByLabel('Ringtone')).not.toBeAttached();
});

test('a reminder fires at its next occurrence', async ({ owner, phone, openSimulator }) => {
  await createReminder(phone.id, SPOKEN_REMINDER, owner.requestOptions);
  const page = await openSimulator(phone);
  await pauseTimers(page);

  await page.clock.fastForward('24:00:00');

  await expect(getPhoneButton(page, SPOKEN_REMINDER.text)).toBeVisible();
  await expect(getSpeechLog(page)).toContainText(SPOKEN_REMINDER.text);
});

test('a tapped note is reported as acknowledged', async ({ owner, phone, openSimulator }) => {
  await createReminder(phone.id, SPOKEN_REMINDER, owner.requestOptions);
  const getStatus = async () =>
    (await listReminders(phone.id, owner.requestOptions)).items[0]?.lastOccurrenceStatus;
  const page = await openSimulator(phone);
  await pressButton(page, 'Show now');
  await expect.poll(getStatus).toBe('shown');

  await getPhoneButton(page, SPOKEN_REMINDER.text).click();

  await expect.poll(getStatus).toBe('acknowledged');
});
