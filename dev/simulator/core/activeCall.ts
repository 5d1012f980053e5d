import type { CallDirection, CallOutcome, CallReportRequest } from '@/api/types';

export type CallPhase =
  | 'screening'
  | 'rejected'
  | 'ringing'
  | 'dialing'
  | 'confirming'
  | 'dialingCaregivers'
  | 'connected';

export interface ActiveCall {
  id: string;
  direction: CallDirection;
  /** Null if withheld. */
  number: string | null;
  startedAt: string;
  phase: CallPhase;
  /** When `phase` ends by itself, in epoch milliseconds. */
  phaseEndsAt: number | null;
  connectedAt: number | null;
  /** Null if it depends on whether the call is answered. */
  outcome: CallOutcome | null;
  /** Who took an emergency dial. */
  responder: 'emergencyServices' | 'subscription' | 'caregiver' | null;
  putThrough: boolean;
  isSpeakerOn: boolean;
}

export function buildCallReport(call: ActiveCall): CallReportRequest {
  const { direction, number, startedAt, connectedAt, putThrough } = call;
  const durationSec = connectedAt === null ? 0 : Math.ceil((Date.now() - connectedAt) / 1000);
  return { direction, number, startedAt, durationSec, putThrough, outcome: resolveOutcome(call) };
}

function resolveOutcome({ outcome, connectedAt }: ActiveCall): CallOutcome {
  if (connectedAt !== null) return outcome ?? 'answered';
  return outcome === null || outcome === 'autoAnswered' ? 'missed' : outcome;
}
