import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/navigation';
import {
  addContact,
  changeSettings,
  getPhoneButton,
  getPhoneScreen,
  getSpeechLog,
  pauseTimers,
  pollNewestCall,
} from '../support/simulator';

test.beforeEach(({ owner, phone }) => addContact(owner, phone, 'Leo'));

async function receiveCall(page: Page, callerName: string) {
  await pauseTimers(page);
  await page.getByLabel('Caller').selectOption({ label: callerName });
  await pressButton(page, 'Call the phone');
}

test('a rejected outgoing call shows and speaks the message', async ({
  owner,
  phone,
  openSimulator,
}) => {
  const rejectedCallMessage = 'Everyone is asleep. Call in the morning.';
  await changeSettings(owner, phone, {
    quietStart: '03:00',
    quietEnd: '03:30',
    quietHoursApplyToOutgoing: true,
    rejectedCallMessage,
  });
  const page = await openSimulator(phone);
  await pauseTimers(page);
  await page.getByLabel('Time on the phone').fill('03:10');

  await getPhoneButton(page, 'Leo').click();

  await expect(getPhoneScreen(page)).toContainText(rejectedCallMessage);
  await expect(getSpeechLog(page)).toContainText(rejectedCallMessage);
});

test('a contact is auto-answered after the delay', async ({ owner, phone, openSimulator }) => {
  await changeSettings(owner, phone, { autoAnswer: true, autoAnswerDelaySec: 8 });
  const page = await openSimulator(phone);
  await receiveCall(page, 'Leo');
  await expect(getPhoneScreen(page)).toContainText('Answering in 8 s');

  await page.clock.runFor(10_000);
  await getPhoneButton(page, 'End call').click();

  await pollNewestCall(owner, phone).toMatchObject({ outcome: 'autoAnswered', durationSec: 2 });
});

test('a call rings with the chosen ringtone and volume', async ({
  owner,
  phone,
  openSimulator,
}) => {
  await changeSettings(owner, phone, { ringtone: 'marimba', ringVolume: 4 });
  const page = await openSimulator(phone);

  await receiveCall(page, 'Unknown number');

  await expect(page.getByLabel('Ringtone')).toHaveAttribute('src', /marimba/);
  await expect(page.getByLabel('Ringtone')).toHaveJSProperty('volume', 0.4);
  await expect(page.getByLabel('Ringtone')).toHaveJSProperty('paused', false);
});

test('the caller is announced', async ({ owner, phone, openSimulator }) => {
  await changeSettings(owner, phone, { announceCaller: true });
  const page = await openSimulator(phone);

  await receiveCall(page, 'Leo');

  await expect(getSpeechLog(page)).toContainText('Leo is calling');
});

test('an answered call starts on the speaker', async ({ owner, phone, openSimulator }) => {
  await changeSettings(owner, phone, { speaker: true });
  const page = await openSimulator(phone);
  await receiveCall(page, 'Leo');

  await getPhoneButton(page, 'Answer').click();

  await expect(getPhoneButton(page, 'Speaker is on')).toBeVisible();
});

test('an unanswered call shows as missed', async ({ phone, openSimulator }) => {
  const page = await openSimulator(phone);
  await receiveCall(page, 'Leo');
  await expect(getPhoneButton(page, 'Answer')).toBeVisible();

  await page.clock.fastForward(30_000);

  await expect(getPhoneButton(page, '1 missed call')).toBeVisible();
});

test('a blocked call leaves no trace on the screen', async ({ owner, phone, openSimulator }) => {
  await changeSettings(owner, phone, { blockUnknown: true });
  const page = await openSimulator(phone);

  await receiveCall(page, 'Withheld number');

  await pollNewestCall(owner, phone).toMatchObject({ outcome: 'blocked', number: null });
  await expect(page.getByRole('button', { name: 'Call the phone' })).toBeEnabled();
  await expect(getPhoneScreen(page)).not.toContainText('missed call');
});
