import { createStore } from 'zustand/vanilla';

import { startCall } from '@/api/generated/calls';
import type { CallAction, CallDecisionResponse } from '@/api/types';

import { buildCallReport, type ActiveCall, type CallPhase } from './activeCall';
import type { ReportQueue } from './ReportQueue';
import type { SimulatedClock } from './SimulatedClock';
import type { SimulatedPhone } from './SimulatedPhone';

const DECISION_TIMEOUT_MS = 1_000;
const RING_TIMEOUT_MS = 30_000;
const CONFIRM_TIMEOUT_MS = 30_000;
const CAREGIVER_TIMEOUT_MS = 60_000;
const REJECTED_MESSAGE_DURATION_MS = 20_000;
const REMOTE_ANSWER_DELAY_MS = 2_000;

interface CallState {
  call: ActiveCall | null;
  missedCallCount: number;
}

/** Runs one voice call at a time. The server decides each; without its answer, the call connects. */
export class CallController {
  readonly store = createStore<CallState>(() => ({ call: null, missedCallCount: 0 }));
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly reports: ReportQueue,
    private readonly clock: SimulatedClock,
  ) {}

  receiveCall(number: string | null): void {
    void this.beginCall({ direction: 'in', number, outcome: null });
  }

  dialNumber(number: string): void {
    void this.beginCall({ direction: 'out', number, outcome: null });
  }

  dialEmergency(): void {
    // Mobile networks route 112 everywhere; 911 is only the more familiar number where it exists.
    const number = ['US', 'CA'].includes(this.config?.regionCode ?? '') ? '911' : '112';
    void this.beginCall({ direction: 'out', number, outcome: 'emergency' });
  }

  connectCall(responder: ActiveCall['responder'] = null): void {
    clearTimeout(this.phaseTimer);
    this.updateCall({
      phase: 'connected',
      phaseEndsAt: null,
      connectedAt: Date.now(),
      responder,
      putThrough: responder !== 'caregiver',
    });
  }

  cancelEmergencyDial(): void {
    this.updateCall({ putThrough: false });
    this.endCall();
  }

  endCall(): void {
    const { call, missedCallCount } = this.store.getState();
    if (!call) return;
    clearTimeout(this.phaseTimer);
    const body = buildCallReport(call);
    this.reports.removeCallReports(call.id);
    this.reports.addReport({ kind: 'call', callId: call.id, body });
    const isMissed = call.direction === 'in' && body.outcome === 'missed';
    this.store.setState({ call: null, missedCallCount: missedCallCount + (isMissed ? 1 : 0) });
  }

  setSpeaker(isSpeakerOn: boolean): void {
    this.updateCall({ isSpeakerOn });
  }

  clearMissedCalls(): void {
    this.store.setState({ missedCallCount: 0 });
  }

  private get config() {
    return this.phone.store.getState().config;
  }

  private async beginCall(details: Pick<ActiveCall, 'direction' | 'number' | 'outcome'>) {
    if (this.store.getState().call?.outcome === 'emergency') return;
    this.endCall();
    const call: ActiveCall = {
      ...details,
      id: crypto.randomUUID(),
      startedAt: new Date(this.clock.getTime()).toISOString(),
      phase: 'screening',
      phaseEndsAt: null,
      connectedAt: null,
      responder: null,
      putThrough: true,
      isSpeakerOn: this.config?.settings.speaker ?? false,
    };
    this.store.setState({ call });
    // Any dial may be an emergency. Unless the server answers, this record raises the alert
    // without waiting for the call to end, and even if the page is reloaded.
    if (call.direction === 'out') {
      const body = buildCallReport(call);
      this.reports.addReport({ kind: 'call', callId: call.id, body }, DECISION_TIMEOUT_MS);
    }

    const decision = await this.requestDecision(call);
    if (this.store.getState().call?.id !== call.id) return;
    if (decision) this.reports.removeCallReports(call.id);
    const decidedCall = { ...call, outcome: decision?.outcome ?? call.outcome };
    this.store.setState({ call: decidedCall });
    this.applyAction(decidedCall, decision?.action ?? 'connect');
  }

  /** Returns null if no usable answer arrives in `DECISION_TIMEOUT_MS`. */
  private async requestDecision(call: ActiveCall): Promise<CallDecisionResponse | null> {
    if (!this.phone.store.getState().isConnected) return null;
    const { id, direction, number, startedAt } = call;
    // The request is not aborted on timeout: a slow one may still be the first to raise the alert.
    const decision = await Promise.race([
      startCall({ id, direction, number, startedAt }, this.phone.requestOptions).catch(() => null),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), DECISION_TIMEOUT_MS)),
    ]);
    // The Emergency button is never screened, even in a region that does not list its number.
    return call.outcome === 'emergency' && decision?.outcome !== 'emergency' ? null : decision;
  }

  private applyAction(call: ActiveCall, action: CallAction): void {
    const endCall = () => this.endCall();
    const connectCall = () => this.connectCall();
    const connectEmergencyServices = () => this.connectCall('emergencyServices');
    const autoAnswerDelayMs = (this.config?.settings.autoAnswerDelaySec ?? 0) * 1000;

    switch (action) {
      case 'connect':
        if (call.outcome === 'emergency') return connectEmergencyServices();
        if (call.direction === 'in') return this.enterPhase('ringing', RING_TIMEOUT_MS, endCall);
        return this.enterPhase('dialing', REMOTE_ANSWER_DELAY_MS, connectCall);
      case 'autoAnswer':
        return this.enterPhase('ringing', autoAnswerDelayMs, connectCall);
      case 'reject':
        if (call.direction === 'in') return endCall();
        return this.enterPhase('rejected', REJECTED_MESSAGE_DURATION_MS, endCall);
      case 'confirm':
        return this.enterPhase('confirming', CONFIRM_TIMEOUT_MS, connectEmergencyServices);
      case 'dialCaregivers':
        return this.enterPhase('dialingCaregivers', CAREGIVER_TIMEOUT_MS, connectEmergencyServices);
      case 'dialSubscription':
        if (!this.config?.emergency.subscriptionNumber) return connectEmergencyServices();
        return this.connectCall('subscription');
    }
  }

  private enterPhase(phase: CallPhase, timeoutMs: number, onTimeout: () => void): void {
    this.phaseTimer = setTimeout(onTimeout, timeoutMs);
    this.updateCall({ phase, phaseEndsAt: Date.now() + timeoutMs });
  }

  private updateCall(changes: Partial<ActiveCall>): void {
    this.store.setState(({ call }) => ({ call: call && { ...call, ...changes } }));
  }
}
