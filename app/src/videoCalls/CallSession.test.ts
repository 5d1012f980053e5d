import { FakeSocketServer } from '@test/FakeSocketServer';
import { FakeLocalMedia } from '@test/services/fakeVideoCalling';

import { CallSession } from './CallSession';

const callId = 'call-1';
const REQUEST = { phoneId: 'phone-1' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSession() {
  const server = new FakeSocketServer();
  const socket = server.createClient({
    url: 'https://api.test',
    getToken: () => 'token',
    onConnectionChange: jest.fn(),
    onUnauthenticated: jest.fn(),
  });
  const session = new CallSession(socket, callId);
  const getState = () => session.store.getState().state;
  return {
    server,
    session,
    getState,
    media: new FakeLocalMedia(),
    send: jest.spyOn(socket, 'send'),
  };
}

async function createCall(
  status: 'dialing' | 'ringing' | 'connecting' | 'connected' | 'reconnecting',
) {
  const call = createSession();
  const { server, session, media } = call;
  const steps = [
    () => session.placeCall(REQUEST, async () => media),
    () => server.replayEvents(['video:ringing', { callId, iceServers: [] }]),
    () => server.replayEvents(['video:answer', { callId }]),
    async () => media.emitConnectionState('connected'),
    async () => media.emitConnectionState('disconnected'),
  ];
  for (const runStep of steps) {
    if (!session.hasStatus(status)) await runStep();
  }
  return call;
}

test.each(['dialing', 'ringing', 'connecting', 'connected', 'reconnecting'] as const)(
  'a hang-up while %s releases the media and tells the server',
  async (status) => {
    const { session, server, media } = await createCall(status);

    session.endCall('hungUp');

    expect(media.release).toHaveBeenCalledTimes(1);
    expect(server.listReceivedPayloads('video:end')).toEqual([{ callId }]);
  },
);

test.each([
  ['dialing', 15_000, 'failed'],
  ['ringing', 55_000, 'noAnswer'],
  ['connecting', 30_000, 'failed'],
  ['reconnecting', 30_000, 'connectionLost'],
] as const)('%s times out after %d ms as %s', async (status, timeoutMs, reason) => {
  const { server, media, getState } = await createCall(status);

  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect(getState()).toMatchObject({ reason });
  expect(media.release).toHaveBeenCalledTimes(1);
  expect(server.listReceivedPayloads('video:end')).toEqual([{ callId }]);
});

test("the peer's hang-up closes the connection and releases the media", async () => {
  const { server, media } = await createCall('connected');

  await server.replayEvents(['video:ended', { callId, reason: 'hungUp' }]);

  expect(media.connection.close).toHaveBeenCalledTimes(1);
  expect(media.release).toHaveBeenCalledTimes(1);
});

test("another call's end is ignored", async () => {
  const { server, getState } = await createCall('connected');

  await server.replayEvents(['video:ended', { callId: 'call-0', reason: 'hungUp' }]);

  expect(getState().status).toBe('connected');
});

test('nothing is sent after the end', async () => {
  const { session, send } = await createCall('reconnecting');
  session.endCall('hungUp');
  send.mockClear();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(send).not.toHaveBeenCalled();
});

test('media that opens after the hang-up is released, and no call starts', async () => {
  const { session, media, send } = createSession();

  const placement = session.placeCall(REQUEST, async () => media);
  session.endCall('hungUp');
  await placement;

  expect(media.release).toHaveBeenCalledTimes(1);
  expect(send).not.toHaveBeenCalled();
});

test('media that fails to open ends the call', async () => {
  const { session, getState } = createSession();

  await session.placeCall(REQUEST, () => Promise.reject(new Error('NotReadableError')));

  expect(getState()).toMatchObject({ reason: 'mediaUnavailable' });
});

test.each([
  ['rateLimited', 'rateLimited'],
  ['forbidden', 'failed'],
] as const)('a start that is rejected with %s ends the call as %s', async (code, reason) => {
  const { session, server, media, getState } = createSession();
  server.failEvent('video:start', code);

  await session.placeCall(REQUEST, async () => media);

  expect(getState()).toMatchObject({ reason });
});

test('a hang-up is repeated once the start that it may have overtaken is acknowledged', async () => {
  const { session, server, media, send } = createSession();
  send.mockImplementationOnce(async () => void session.endCall('hungUp'));

  await session.placeCall(REQUEST, async () => media);

  expect(server.listReceivedPayloads('video:end')).toHaveLength(2);
});

test('an unacknowledged hang-up is sent again', async () => {
  const { session, server, send } = await createCall('connected');
  send.mockRejectedValueOnce(new Error('timeout'));

  session.endCall('hungUp');
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listReceivedPayloads('video:end')).toEqual([{ callId }]);
});

test('a keepalive is sent every 10 s', async () => {
  const { server } = await createCall('connected');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.listReceivedPayloads('video:keepalive')).toHaveLength(6);
});

test('a call survives one lost keepalive', async () => {
  const { send, getState } = await createCall('connected');
  send.mockRejectedValueOnce(new Error('timeout'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getState().status).toBe('connected');
});

test('a socket that is down for 30 s releases the media', async () => {
  const { send, media } = await createCall('connected');
  send.mockRejectedValue(new Error('timeout'));

  await jest.advanceTimersByTimeAsync(30_000);

  expect(media.release).toHaveBeenCalledTimes(1);
});

test('a call that the server no longer has ends at the next keepalive', async () => {
  const { send, getState } = await createCall('connected');
  send.mockResolvedValue({ code: 'notFound', message: 'video call not found' });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getState()).toMatchObject({ reason: 'connectionLost' });
});

test('answering a cancelled call does not open the camera', async () => {
  const { session, server } = createSession();
  const openMedia = jest.fn();
  session.receiveCall([]);
  await server.replayEvents(['video:ended', { callId, reason: 'hungUp' }]);

  await session.answerCall(openMedia);

  expect(openMedia).not.toHaveBeenCalled();
});
