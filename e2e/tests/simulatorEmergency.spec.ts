import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getAccount, updateAccount } from '@/api/generated/account';
import { listAlerts } from '@/api/generated/alerts';
import { reportCall } from '@/api/generated/calls';
import { getEmergencyConfig, updateEmergencyConfig } from '@/api/generated/emergency';
import { updatePhone } from '@/api/generated/pairing';
import type { DeviceConfigResponse, EmergencyMode } from '@/api/types';

import { API_URL } from '../support/addresses';
import type { TestAccount } from '../support/api';
import { expect, test, type TestPhone } from '../support/fixtures';
import { pressButton } from '../support/navigation';
import {
  changeSettings,
  getPhoneButton,
  getPhoneScreen,
  pauseTimers,
  pollNewestCall,
} from '../support/simulator';

/** Sets `mode` with a cap of 1 and dials once, so that the next dial follows `mode`. */
async function reachEmergencyCap(owner: TestAccount, phone: TestPhone, mode: EmergencyMode) {
  const options = owner.requestOptions;
  await updateAccount({ ...(await getAccount(options)), phoneNumber: '+12025550111' }, options);
  const config = await getEmergencyConfig(phone.id, options);
  await updateEmergencyConfig(phone.id, { ...config, mode, maxRepeatPerHour: 1 }, options);
  const startedAt = new Date(Date.now() - 300_000).toISOString();
  await reportCall(
    randomUUID(),
    { direction: 'out', number: '911', outcome: 'emergency', startedAt },
    phone.device.requestOptions,
  );
}

async function dialEmergency(page: Page) {
  await pauseTimers(page);
  await getPhoneButton(page, 'Emergency').click();
}

function pollAlertKinds(owner: TestAccount) {
  return expect.poll(async () =>
    (await listAlerts({}, owner.requestOptions)).items.map((alert) => alert.kind),
  );
}

test('normal mode connects a dial above the cap', async ({ owner, phone, openSimulator }) => {
  await reachEmergencyCap(owner, phone, 'normal');
  const page = await openSimulator(phone);

  await dialEmergency(page);

  await expect(getPhoneScreen(page)).toContainText('Emergency services');
});

test('confirm mode dials when the countdown ends', async ({ owner, phone, openSimulator }) => {
  await reachEmergencyCap(owner, phone, 'confirm');
  const page = await openSimulator(phone);
  await dialEmergency(page);
  await expect(getPhoneScreen(page)).toContainText('Calling 911 in 30 s');

  await page.clock.fastForward(30_000);

  await expect(getPhoneScreen(page)).toContainText('Emergency services');
});

test('confirm mode reports a cancelled dial as not put through', async ({
  owner,
  phone,
  openSimulator,
}) => {
  await reachEmergencyCap(owner, phone, 'confirm');
  const page = await openSimulator(phone);
  await dialEmergency(page);

  await getPhoneButton(page, 'No, cancel').click();

  await pollNewestCall(owner, phone).toMatchObject({ action: 'confirm', putThrough: false });
});

test('caregiversFirst mode dials when nobody accepts', async ({ owner, phone, openSimulator }) => {
  await reachEmergencyCap(owner, phone, 'caregiversFirst');
  const page = await openSimulator(phone);
  await dialEmergency(page);
  await expect(getPhoneScreen(page)).toContainText('Calling 911 in 60 s');

  await page.clock.fastForward(60_000);

  await expect(getPhoneScreen(page)).toContainText('Emergency services');
});

test('caregiversFirst mode reports an accepted dial as not put through', async ({
  owner,
  phone,
  openSimulator,
}) => {
  await reachEmergencyCap(owner, phone, 'caregiversFirst');
  const page = await openSimulator(phone);
  await dialEmergency(page);

  await pressButton(page, 'Accept as caregiver');
  await getPhoneButton(page, 'End call').click();

  await pollNewestCall(owner, phone).toMatchObject({ action: 'dialCaregivers', putThrough: false });
});

test('subscription mode dials the service', async ({ phone, openSimulator }) => {
  const page = await openSimulator(phone);
  // No API route activates a subscription, so the test edits the server's two answers.
  await page.route(`${API_URL}/device/config`, async (route) => {
    const response = await route.fetch();
    const config = (await response.json()) as DeviceConfigResponse;
    config.emergency.subscriptionNumber = '+12025550177';
    await route.fulfill({ response, json: config });
  });
  await page.route(`${API_URL}/device/calls`, (route) =>
    route.fulfill({ json: { action: 'dialSubscription', outcome: 'emergency' } }),
  );
  await page.reload();

  await dialEmergency(page);

  await expect(getPhoneScreen(page)).toContainText('Your emergency helpline');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('with no answer in 1 s, a dial connects and alerts during the call', async ({
  owner,
  phone,
  openSimulator,
}) => {
  const page = await openSimulator(phone);
  await page.route(`${API_URL}/device/calls`, () => undefined);
  await dialEmergency(page);

  await page.clock.runFor(1_000);

  await expect(getPhoneScreen(page)).toContainText('Emergency services');
  await pollAlertKinds(owner).toEqual(['emergency']);
});

test('a dial made while disconnected is uploaded after a reload', async ({
  owner,
  phone,
  openSimulator,
}) => {
  const page = await openSimulator(phone);
  await expect(getPhoneButton(page, 'Dial a number')).toBeVisible();
  await page.getByRole('switch', { name: 'Connected to Kinline' }).click();
  await getPhoneButton(page, 'Emergency').click();
  await expect(page.getByText('Waiting to upload: 1')).toBeVisible();

  await page.reload();

  await pollAlertKinds(owner).toEqual(['emergency']);
});

test('911 on the dial pad is an emergency dial', async ({ phone, openSimulator }) => {
  const page = await openSimulator(phone);
  await pauseTimers(page);

  for (const name of ['Dial a number', '9', '1', '1', 'Call']) {
    await getPhoneButton(page, name).click();
  }

  await expect(getPhoneScreen(page)).toContainText('Emergency services');
});

test('a brief tap on the lock screen dials in tremor mode', async ({
  owner,
  phone,
  openSimulator,
}) => {
  await changeSettings(owner, phone, { tremorMode: true, autoLockSec: 1 });
  const page = await openSimulator(phone);
  await expect(getPhoneScreen(page)).toContainText('Screen locked');

  await getPhoneButton(page, 'Emergency').click();

  await expect(getPhoneScreen(page)).toContainText('Emergency services');
});

test('the Emergency button alerts in a region that does not list 112', async ({
  owner,
  phone,
  openSimulator,
}) => {
  const details = { seniorName: 'Rose', number: null, photoUrl: null, version: 1 };
  await updatePhone(
    phone.id,
    { ...details, regionCode: 'JP', timeZone: 'Asia/Tokyo' },
    owner.requestOptions,
  );
  const page = await openSimulator(phone);
  await expect(page.getByText('Asia/Tokyo')).toBeVisible();

  await getPhoneButton(page, 'Emergency').click();

  await pollAlertKinds(owner).toEqual(['emergency']);
});
