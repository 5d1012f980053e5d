import { INITIAL_CALL_STATE, reduceCallState, type CallStateEvent } from './callState';

const RINGING: CallStateEvent[] = [{ type: 'dialed' }, { type: 'ringingStarted' }];
const CONNECTING: CallStateEvent[] = [...RINGING, { type: 'answered' }];
const CONNECTED: CallStateEvent[] = [...CONNECTING, { type: 'mediaConnected', at: 1_000 }];
const RECONNECTING: CallStateEvent[] = [...CONNECTED, { type: 'mediaInterrupted' }];

function reduceEvents(...events: CallStateEvent[]) {
  return events.reduce(reduceCallState, INITIAL_CALL_STATE);
}

test.each([
  ['ringing', RINGING],
  ['connecting', CONNECTING],
  ['connected', CONNECTED],
  ['reconnecting', RECONNECTING],
])('a call reaches %s', (status, events) => {
  expect(reduceEvents(...events).status).toBe(status);
});

test('a reconnected call keeps its start time', () => {
  const state = reduceEvents(...RECONNECTING, { type: 'mediaConnected', at: 9_000 });

  expect(state).toEqual({ status: 'connected', connectedAt: 1_000 });
});

test('the duration counts from the first connection', () => {
  const state = reduceEvents(...CONNECTED, { type: 'ended', reason: 'hungUp', at: 61_000 });

  expect(state).toEqual({ status: 'ended', reason: 'hungUp', durationSec: 60 });
});

test('a repeated answer does not restart a connected call', () => {
  expect(reduceEvents(...CONNECTED, { type: 'answered' }).status).toBe('connected');
});

test.each<CallStateEvent>([...RECONNECTING, { type: 'ended', reason: 'hungUp', at: 0 }])(
  'an ended call ignores $type',
  (event) => {
    const state = reduceEvents(...RINGING, { type: 'ended', reason: 'declined', at: 0 }, event);

    expect(state).toEqual({ status: 'ended', reason: 'declined' });
  },
);
