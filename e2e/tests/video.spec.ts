import type { Page } from '@playwright/test';

import { createContact } from '@/api/generated/contacts';
import { getSettings, updateSettings } from '@/api/generated/settings';
import type { SettingsUpdateRequest } from '@/api/types';

import { addMember, backdateDevice, type TestAccount } from '../support/api';
import { expect, test as baseTest, type TestPhone } from '../support/fixtures';
import { getVisibleText, openDashboard, pressButton } from '../support/navigation';
import { waitUntilSimulatorConnected } from '../support/simulator';
import { exhaustVideoCallLimit, expectDecodedFrames } from '../support/videoCalls';

const test = baseTest.extend<{ simulator: Page }>({
  simulator: async ({ phone, openSimulator }, provideFixture) => {
    const simulator = await openSimulator(phone);
    await waitUntilSimulatorConnected(simulator);
    await provideFixture(simulator);
  },
});

async function startCall(page: Page): Promise<void> {
  await openDashboard(page, 'Video call');
  await expect(getVisibleText(page, 'Ringing…')).toBeVisible();
}

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Returns a function that reads the local tracks' states, also after the self view is gone. */
async function watchLocalTracks(page: Page): Promise<() => Promise<string[]>> {
  const tracksHandle = await page
    .getByLabel('Your video')
    .evaluateHandle((video: HTMLVideoElement) => (video.srcObject as MediaStream).getTracks());
  return () => tracksHandle.evaluate((tracks) => tracks.map((track) => track.readyState));
}

async function changeSettings(
  owner: TestAccount,
  phone: TestPhone,
  changes: Partial<SettingsUpdateRequest>,
): Promise<void> {
  const settings = await getSettings(phone.id, owner.requestOptions);
  await updateSettings(phone.id, { ...settings, ...changes }, owner.requestOptions);
}

async function addVideoCaller(owner: TestAccount, phone: TestPhone): Promise<TestAccount> {
  const contact = { name: 'Leo', number: '+12025550123', videoAllowed: true };
  const { id: contactId } = await createContact(phone.id, contact, owner.requestOptions);
  return addMember(owner, phone.id, 'Leo', { role: 'contact', contactId });
}

test('acceptance 10: Video call shows "Phone offline" after 6 minutes without telemetry', async ({
  owner,
  phone,
  openApp,
}) => {
  phone.device.disconnect();
  // Waits for requests in flight, which would mark the phone as seen again.
  await phone.device.synchronizeState();
  await backdateDevice(phone.device, 6);
  const page = await openApp(owner);

  await openDashboard(page, 'Video call');

  await expectHeading(page, 'Phone offline');
});

test('a call has video on both ends, and is then in Call history', async ({
  owner,
  simulator,
  openApp,
}) => {
  const page = await openApp(owner);
  await startCall(page);

  await pressButton(simulator, 'Answer');
  await expectDecodedFrames(page, "Rose's video");
  await expectDecodedFrames(simulator, "Maya's video");
  await pressButton(simulator, 'End call');
  await expectHeading(page, 'Call ended');
  await pressButton(page, 'Close');
  await pressButton(page, 'Call history');

  await expect(getVisibleText(page, /Video.*Answered/)).toBeVisible();
});

test('a hang-up ends the tracks on both ends', async ({ owner, simulator, openApp }) => {
  const page = await openApp(owner);
  await startCall(page);
  await pressButton(simulator, 'Answer');
  await expectDecodedFrames(page, "Rose's video");
  const readAppTracks = await watchLocalTracks(page);
  const readSimulatorTracks = await watchLocalTracks(simulator);

  await pressButton(page, 'Hang up');

  await expect.poll(readAppTracks).toEqual(['ended', 'ended']);
  await expect.poll(readSimulatorTracks).toEqual(['ended', 'ended']);
});

test('the phone auto-answers', async ({ owner, phone, simulator, openApp }) => {
  await changeSettings(owner, phone, {
    autoAnswer: true,
    autoAnswerVideo: true,
    autoAnswerDelaySec: 3,
  });
  const page = await openApp(owner);

  await openDashboard(page, 'Video call');

  await expectDecodedFrames(simulator, "Maya's video");
});

test('a simulator without a camera still sends video', async ({ owner, simulator, openApp }) => {
  await simulator.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotFoundError'));
  });
  const page = await openApp(owner);
  await startCall(page);

  await pressButton(simulator, 'Answer');

  await expectDecodedFrames(page, "Rose's video");
});

test('a caller who refused the camera still receives video', async ({
  owner,
  simulator,
  openApp,
}) => {
  const permissions = { notifications: 'granted', microphone: 'granted', camera: 'denied' };
  const page = await openApp(owner, { storage: { permissions } });
  await startCall(page);

  await pressButton(simulator, 'Answer');

  await expectDecodedFrames(page, "Rose's video");
});

test('a call connects although its first answer is lost', async ({ owner, simulator, openApp }) => {
  await simulator.evaluate(() => {
    // eslint-disable-next-line @typescript-eslint/unbound-method -- called with its socket below
    const sendMessage = WebSocket.prototype.send;
    WebSocket.prototype.send = function dropFirstAnswer(message) {
      const isAnswer = typeof message === 'string' && message.includes('"type":"answer"');
      if (isAnswer) WebSocket.prototype.send = sendMessage;
      else sendMessage.call(this, message);
    };
  });
  const page = await openApp(owner);
  await startCall(page);

  await pressButton(simulator, 'Answer');

  await expect(page.getByRole('timer')).toBeVisible({ timeout: 30_000 });
  await expectDecodedFrames(page, "Rose's video");
});

test('a declined call is reported to the caller', async ({ owner, simulator, openApp }) => {
  const page = await openApp(owner);
  await startCall(page);

  await pressButton(simulator, 'Decline');

  await expectHeading(page, 'Call declined');
});

test('an emergency dial ends the call and alerts the caller', async ({
  owner,
  simulator,
  openApp,
}) => {
  const page = await openApp(owner);
  await startCall(page);

  await pressButton(simulator.getByRole('dialog', { name: 'Video call' }), 'Emergency');

  await expect(page.getByRole('button', { name: 'Call again' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See alert' })).toBeVisible();
});

test('a second caller is told that the phone is busy', async ({ owner, phone, openApp }) => {
  const secondPage = await openApp(await addMember(owner, phone.id, 'Daniel'));
  await startCall(await openApp(owner));

  await openDashboard(secondPage, 'Video call');

  await expectHeading(secondPage, 'On another call');
});

test('a caller over the hourly limit is told so', async ({ owner, phone, openApp }) => {
  await exhaustVideoCallLimit(owner, phone);
  const page = await openApp(owner);

  await openDashboard(page, 'Video call');

  await expectHeading(page, 'Too many video calls');
});

test('a phone that vanishes during a call is not left busy', async ({
  owner,
  simulator,
  openApp,
}) => {
  const page = await openApp(owner);
  await startCall(page);
  await pressButton(simulator, 'Answer');
  await expectDecodedFrames(page, "Rose's video");

  await simulator.close();
  await expect(getVisibleText(page, 'Connection lost')).toBeVisible({ timeout: 60_000 });
  await pressButton(page, 'Call again');

  await expect(getVisibleText(page, 'Ringing…')).toBeVisible();
});

test('a contact-role member can only call or leave', async ({ owner, phone, openApp }) => {
  const page = await openApp(await addVideoCaller(owner, phone));

  await openDashboard(page);

  const labelledButtons = page.getByRole('button').filter({ hasText: /\w/ });
  await expect(labelledButtons).toHaveText([/Leave/, /Start video call/]);
});

test("a contact-role member's log has only their own calls", async ({ owner, phone, openApp }) => {
  const ownerPage = await openApp(owner);
  await startCall(ownerPage);
  await pressButton(ownerPage, 'Hang up');
  const page = await openApp(await addVideoCaller(owner, phone));
  await openDashboard(page);
  await expect(getVisibleText(page, 'No calls yet')).toBeVisible();

  await pressButton(page, 'Start video call');
  await expect(getVisibleText(page, 'Ringing…')).toBeVisible();
  await pressButton(page, 'Hang up');

  await expect(getVisibleText(page, 'Not answered')).toHaveCount(1);
});
