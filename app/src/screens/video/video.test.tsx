import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ContactPhone, VideoEndedEvent } from '@/api/types';
import { navigationRef } from '@/navigation/navigationRef';
import type { Dialogs } from '@/services/dialogs';
import type { PermissionName } from '@/services/permissions';
import { setSession } from '@/stores/session';
import { createTestApp, pressButton } from '@test/createTestApp';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

const CONTACT_PHONE: ContactPhone = {
  id: PHONE_ID,
  role: 'contact',
  seniorName: 'Rose',
  photoUrl: null,
  online: true,
};

let app: ReturnType<typeof createTestApp>;
let videoCalling: typeof app.services.videoCalling;

beforeEach(() => {
  app = createTestApp();
  videoCalling = app.services.videoCalling;
});

const openCallScreen = () => app.renderScreen('VideoCall', { phoneId: PHONE_ID });
const listStartEvents = () => app.socket.listReceivedPayloads('video:start');

async function placeCall(): Promise<string> {
  await openCallScreen();
  await screen.findByText('Calling…');
  return listStartEvents()[0]?.callId ?? '';
}

async function connectCall(): Promise<string> {
  const callId = await placeCall();
  await app.socket.replayEvents(
    ['video:ringing', { callId, iceServers: [] }],
    ['video:answer', { callId }],
  );
  await act(async () => videoCalling.media.emitConnectionState('connected'));
  return callId;
}

async function refuseCall(refusal: Omit<VideoEndedEvent, 'callId'>): Promise<void> {
  await app.socket.replayEvents(['video:ended', { ...refusal, callId: await placeCall() }]);
}

function denyPermission(deniedName: PermissionName): void {
  const getStatus = async (name: PermissionName) => (name === deniedName ? 'denied' : 'granted');
  app.services.permissions.getStatus.mockImplementation(getStatus);
  app.services.permissions.requestPermission.mockImplementation(getStatus);
}

async function pressSwitch(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
}

describe('before a call starts', () => {
  test('an offline phone is reported without asking for the camera', async () => {
    servePhones(app.api, [buildPhone({ online: false })]);

    await openCallScreen();

    expect(await screen.findByText('Phone offline')).toBeVisible();
    expect(app.services.permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('an offline app does not blame the phone', async () => {
    await refuseCall({ reason: 'busy' });
    app.api.isReachable = false;

    await pressButton('Call again');

    expect(await screen.findByText(/Check your own Wi-Fi/)).toBeVisible();
  });

  test('a refused microphone shows its banner and places no call', async () => {
    denyPermission('microphone');

    await openCallScreen();

    expect(await screen.findByText('No microphone access')).toBeVisible();
    expect(listStartEvents()).toEqual([]);
  });

  test('a refused camera shows its banner and calls with audio only', async () => {
    denyPermission('camera');

    await placeCall();

    expect(await screen.findByText('No camera access')).toBeVisible();
    expect(videoCalling.openLocalMedia).toHaveBeenCalledWith({ hasVideo: false });
  });
});

describe('a call that does not connect', () => {
  test.each([
    ['declined', 'Call declined'],
    ['noAnswer', 'No answer'],
    ['busy', 'On another call'],
    ['offline', 'Phone offline'],
    ['featureOff', 'Video calls are off'],
    ['connectionLost', 'Connection lost'],
    ['interrupted', 'Call interrupted'],
  ] as const)('%s is shown as "%s"', async (reason, title) => {
    await refuseCall({ reason });

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });

  test.each([
    ['quietHours', /quiet hours for Rose/],
    ['repeatLimit', /several times/],
  ] as const)('a caller held for %s is told why', async (screeningReason, message) => {
    servePhones(app.api, [CONTACT_PHONE]);

    await refuseCall({ reason: 'held', screeningReason });

    expect(screen.getByText(message)).toBeVisible();
  });

  test('a rate-limited caller is told about the hourly limit', async () => {
    app.socket.failEvent('video:start', 'rateLimited');

    await openCallScreen();

    expect(await screen.findByText(/reached the hourly limit/)).toBeVisible();
  });

  test('a rate-limited caregiver is offered a cellular call', async () => {
    app.socket.failEvent('video:start', 'rateLimited');

    await openCallScreen();

    expect(await screen.findByRole('button', { name: 'Call Rose' })).toBeVisible();
  });

  test('Call anyway confirms the quiet hours', async () => {
    await refuseCall({ reason: 'quietHoursUnconfirmed' });

    await pressButton('Call anyway');
    await screen.findByText('Calling…');

    expect(listStartEvents().map((event) => event.quietHoursConfirmed)).toEqual([false, true]);
  });

  test('Call again uses a new call id', async () => {
    await refuseCall({ reason: 'noAnswer' });

    await pressButton('Call again');
    await screen.findByText('Calling…');

    expect(new Set(listStartEvents().map((event) => event.callId)).size).toBe(2);
  });
});

describe('a connected call', () => {
  test('shows both videos and the timer', async () => {
    await connectCall();

    expect(screen.getByLabelText("Rose's video")).toBeVisible();
    expect(screen.getByLabelText('Your video')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:\d\d$/);
  });

  test('has stopped the ringback tone', async () => {
    await connectCall();

    expect(videoCalling.stopRingback).toHaveBeenCalledTimes(1);
  });

  test('shows that it is reconnecting', async () => {
    await connectCall();

    await act(async () => videoCalling.media.emitConnectionState('disconnected'));

    expect(screen.getByText('Reconnecting…')).toBeVisible();
  });

  test('Mute silences the microphone', async () => {
    await connectCall();

    await pressSwitch('Mute');

    expect(videoCalling.media.setMuted).toHaveBeenCalledWith(true);
    expect(screen.getByText("Rose can't hear you")).toBeVisible();
  });

  test('Speaker turns the loudspeaker off', async () => {
    await connectCall();

    await pressSwitch('Speaker');

    expect(videoCalling.setSpeakerOn).toHaveBeenCalledWith(false);
  });

  test('Flip alternates between the cameras', async () => {
    await connectCall();

    await pressButton('Flip');
    await pressButton('Flip');

    expect(videoCalling.media.selectCamera.mock.calls).toEqual([['environment'], ['user']]);
  });

  test("shows another phone's emergency", async () => {
    await connectCall();
    const otherPhone = buildPhone({
      id: 'phone-walter',
      seniorName: 'Walter',
      activeAlertKinds: ['emergency'],
    });
    servePhones(app.api, [buildPhone(), otherPhone]);

    await app.socket.replayEvents(['change', { phoneId: otherPhone.id, resource: 'phone' }]);

    expect(await screen.findByText('Walter made an emergency call')).toBeVisible();
  });

  test.each([
    ['Hang up', () => pressButton('Hang up')],
    ['the back button', () => act(async () => navigationRef.goBack())],
    ['a screen that covers it', () => act(async () => navigationRef.navigate('PairPhone'))],
    ['sign-out', () => act(async () => setSession(null))],
  ])('is released by %s', async (_exitName, exitCall) => {
    const callId = await connectCall();

    await exitCall();

    expect(videoCalling.media.release).toHaveBeenCalledTimes(1);
    expect(videoCalling.exitCallMode).toHaveBeenCalledTimes(1);
    expect(app.socket.listReceivedPayloads('video:end')).toEqual([{ callId }]);
  });
});

describe("a video caller's screen", () => {
  const CALLS_ROUTE = 'GET /phones/:phoneId/calls';
  const LEAVE_ROUTE = 'DELETE /phones/:phoneId/members/:accountId';

  async function openCallerScreen(phone = CONTACT_PHONE): Promise<void> {
    servePhones(app.api, [phone]);
    app.api.handleRoute(CALLS_ROUTE, () => ({ items: [], nextCursor: null }));
    app.api.handleRoute(LEAVE_ROUTE, () => servePhones(app.api, []));
    await app.renderScreen('VideoCaller', { phoneId: PHONE_ID });
    await screen.findByText('No calls yet');
  }

  test('shows that the phone is offline', async () => {
    await openCallerScreen({ ...CONTACT_PHONE, online: false });

    expect(screen.getByText('Phone offline')).toBeVisible();
  });

  test('Leave returns to Phones', async () => {
    await openCallerScreen();

    await pressButton('Leave');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Phones'));
  });

  test('Leave does nothing unless it is confirmed', async () => {
    jest.mocked<Dialogs>(app.services.dialogs).requestConfirmation.mockResolvedValue(false);
    await openCallerScreen();

    await pressButton('Leave');

    expect(app.api.listRequestBodies(LEAVE_ROUTE)).toEqual([]);
  });
});
