import { ANSWER, FakeLocalMedia, OFFER } from '@test/services/fakeVideoCalling';

import { Negotiator } from './Negotiator';

const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function createNegotiator({ isCaller }: { isCaller: boolean }) {
  const media = new FakeLocalMedia();
  const sendSignal = jest.fn();
  const negotiator = new Negotiator({
    isCaller,
    media,
    sendSignal,
    iceServers: [],
    onRemoteStream: jest.fn(),
    onConnected: jest.fn(),
    onInterrupted: jest.fn(),
  });
  await flushPromises();
  return { negotiator, media, sendSignal, connection: media.connection };
}

test('the caller sends an offer', async () => {
  const { sendSignal } = await createNegotiator({ isCaller: true });

  expect(sendSignal.mock.calls).toEqual([[{ description: OFFER }]]);
});

test('the callee answers an offer', async () => {
  const { negotiator, sendSignal } = await createNegotiator({ isCaller: false });

  negotiator.receiveSignal({ description: OFFER });
  await flushPromises();

  expect(sendSignal.mock.calls).toEqual([[{ description: ANSWER }]]);
});

test('a candidate that precedes the description is added after it', async () => {
  const { negotiator, connection } = await createNegotiator({ isCaller: false });
  negotiator.receiveSignal({ candidate: CANDIDATE });
  await flushPromises();
  expect(connection.addIceCandidate).not.toHaveBeenCalled();

  negotiator.receiveSignal({ description: OFFER });
  await flushPromises();

  expect(connection.addIceCandidate.mock.calls).toEqual([[CANDIDATE]]);
});

test('candidates are buffered again during an ICE restart', async () => {
  const { negotiator, media, connection } = await createNegotiator({ isCaller: true });
  negotiator.receiveSignal({ description: ANSWER });
  media.emitConnectionState('connected');

  media.emitConnectionState('disconnected');
  negotiator.receiveSignal({ candidate: CANDIDATE });
  await flushPromises();

  expect(connection.addIceCandidate).not.toHaveBeenCalled();
});

test('a rejected candidate does not stop the negotiation', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { negotiator, connection } = await createNegotiator({ isCaller: false });
  connection.addIceCandidate.mockRejectedValueOnce(new Error('unknown ufrag'));

  negotiator.receiveSignal({ description: OFFER, candidate: CANDIDATE });
  negotiator.receiveSignal({ candidate: CANDIDATE });
  await flushPromises();

  expect(connection.addIceCandidate).toHaveBeenCalledTimes(2);
});

test('the caller restarts ICE every 10 s until the media reconnects', async () => {
  const { media, connection } = await createNegotiator({ isCaller: true });
  media.emitConnectionState('connected');
  connection.createOffer.mockClear();

  media.emitConnectionState('disconnected');
  await jest.advanceTimersByTimeAsync(10_000);
  media.emitConnectionState('connected');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connection.createOffer.mock.calls).toEqual([
    [{ iceRestart: true }],
    [{ iceRestart: true }],
  ]);
});

test('the callee leaves the ICE restart to the caller', async () => {
  const { media, connection } = await createNegotiator({ isCaller: false });

  media.emitConnectionState('failed');
  await flushPromises();

  expect(connection.createOffer).not.toHaveBeenCalled();
});
