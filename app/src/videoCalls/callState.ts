import type { ScreeningReason, VideoEndReason } from '@/api/types';

/** The reasons in `video:ended`, and those with which this peer ends a call itself. */
export type EndReason =
  | VideoEndReason
  | 'rateLimited'
  | 'appOffline'
  | 'microphoneDenied'
  | 'mediaUnavailable'
  | 'failed';

export interface EndedCallState {
  status: 'ended';
  reason: EndReason;
  screeningReason?: ScreeningReason | null;
  /** Undefined if the call never connected. */
  durationSec?: number;
}

export type ActiveCallState =
  | { status: 'preparing' | 'dialing' | 'ringing' | 'connecting' }
  | { status: 'connected' | 'reconnecting'; connectedAt: number };

export type CallState = ActiveCallState | EndedCallState;

export type CallStateEvent =
  | { type: 'dialed' | 'ringingStarted' | 'answered' | 'mediaInterrupted' }
  | { type: 'mediaConnected'; at: number }
  | { type: 'ended'; at: number; reason: EndReason; screeningReason?: ScreeningReason | null };

export const INITIAL_CALL_STATE: CallState = { status: 'preparing' };

/**
 * How long a status may last. The server has its own timeouts, but its events can be lost.
 * `preparing` has none, because it waits for the user's reply to the permission prompts.
 */
export const STATUS_TIMEOUTS: Partial<
  Record<CallState['status'], { timeoutMs: number; reason: EndReason }>
> = {
  dialing: { timeoutMs: 15_000, reason: 'failed' },
  // The server ends ringing after 45 s, and checks every 5 s.
  ringing: { timeoutMs: 55_000, reason: 'noAnswer' },
  connecting: { timeoutMs: 30_000, reason: 'failed' },
  reconnecting: { timeoutMs: 30_000, reason: 'connectionLost' },
};

/** Returns `state` itself for an event that does not apply, such as a late or repeated one. */
export function reduceCallState(state: CallState, event: CallStateEvent): CallState {
  if (state.status === 'ended') return state;

  switch (event.type) {
    case 'dialed':
      return state.status === 'preparing' ? { status: 'dialing' } : state;
    case 'ringingStarted':
      return ['preparing', 'dialing'].includes(state.status) ? { status: 'ringing' } : state;
    case 'answered':
      return state.status === 'ringing' ? { status: 'connecting' } : state;
    case 'mediaConnected':
      if (state.status === 'connecting') return { status: 'connected', connectedAt: event.at };
      return state.status === 'reconnecting' ? { ...state, status: 'connected' } : state;
    case 'mediaInterrupted':
      return state.status === 'connected' ? { ...state, status: 'reconnecting' } : state;
    case 'ended':
      return {
        status: 'ended',
        reason: event.reason,
        screeningReason: event.screeningReason,
        durationSec: 'connectedAt' in state ? (event.at - state.connectedAt) / 1000 : undefined,
      };
  }
}
