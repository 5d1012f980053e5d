import { createStore } from 'zustand/vanilla';

import type { SocketClient } from '@/api/socketClient';
import type { IceServer, ServerEvents, VideoStartEvent } from '@/api/types';
import type { LocalMedia, StreamHandle } from '@/services/videoCalling';

import {
  INITIAL_CALL_STATE,
  reduceCallState,
  STATUS_TIMEOUTS,
  type CallState,
  type CallStateEvent,
  type EndReason,
} from './callState';
import { sendCallEnd, startKeepalives } from './liveness';
import { Negotiator } from './Negotiator';

interface CallSnapshot {
  state: CallState;
  localMedia: LocalMedia | null;
  remoteStream: StreamHandle | null;
}

type MediaOpener = () => Promise<LocalMedia>;
type VideoEventName = Extract<keyof ServerEvents, `video:${string}`>;

/** One peer's side of one call. It owns the media, and releases it however the call ends. */
export class CallSession {
  readonly store = createStore<CallSnapshot>(() => ({
    state: INITIAL_CALL_STATE,
    localMedia: null,
    remoteStream: null,
  }));
  private iceServers: IceServer[] = [];
  private negotiator?: Negotiator;
  private statusTimer?: ReturnType<typeof setTimeout>;
  private readonly cleanups: (() => void)[] = [];

  constructor(
    private readonly socket: SocketClient,
    private readonly callId: string,
  ) {}

  hasStatus(status: CallState['status']): boolean {
    return this.store.getState().state.status === status;
  }

  /** Starts the caller's side. */
  async placeCall(request: Omit<VideoStartEvent, 'callId'>, openMedia: MediaOpener): Promise<void> {
    const media = await this.acquireMedia(openMedia);
    if (!media || !this.dispatchEvent({ type: 'dialed' })) return;

    this.subscribeToCall();
    this.subscribeToEvent('video:ringing', ({ iceServers }) => this.startRinging(iceServers));
    this.subscribeToEvent('video:answer', () => {
      if (this.dispatchEvent({ type: 'answered' })) this.connectMedia(media, { isCaller: true });
    });

    try {
      const error = await this.socket.send('video:start', { ...request, callId: this.callId });
      if (error) this.endCall(error.code === 'rateLimited' ? 'rateLimited' : 'failed');
      // The server handles events concurrently, so a quick hang-up may have overtaken the start.
      else if (this.hasStatus('ended')) void sendCallEnd(this.socket, this.callId);
    } catch {
      this.endCall('appOffline');
    }
  }

  /** Starts the managed phone's side, which rings until `answerCall` or `endCall`. */
  receiveCall(iceServers: IceServer[]): void {
    this.subscribeToCall();
    this.startRinging(iceServers);
  }

  async answerCall(openMedia: MediaOpener): Promise<void> {
    if (!this.dispatchEvent({ type: 'answered' })) return;
    const media = await this.acquireMedia(openMedia);
    if (!media || this.hasStatus('ended')) return;

    this.connectMedia(media, { isCaller: false });
    try {
      const error = await this.socket.send('video:answer', { callId: this.callId });
      if (error) this.endCall('failed');
    } catch {
      this.endCall('connectionLost');
    }
  }

  /** Ends the call from this side, and tells the server. Does nothing once the call has ended. */
  endCall(reason: EndReason): void {
    const isKnownToServer = !this.hasStatus('preparing');
    if (this.dispatchEvent({ type: 'ended', reason, at: Date.now() }) && isKnownToServer) {
      void sendCallEnd(this.socket, this.callId);
    }
  }

  /** Resolves with null if the media is unavailable, or if the call ends before it opens. */
  private async acquireMedia(openMedia: MediaOpener): Promise<LocalMedia | null> {
    if (this.hasStatus('ended')) return null;
    try {
      const localMedia = await openMedia();
      if (this.hasStatus('ended')) localMedia.release();
      else this.store.setState({ localMedia });
    } catch {
      this.endCall('mediaUnavailable');
    }
    return this.store.getState().localMedia;
  }

  private startRinging(iceServers: IceServer[]): void {
    if (!this.dispatchEvent({ type: 'ringingStarted' })) return;
    this.iceServers = iceServers;
    this.cleanups.push(
      startKeepalives(this.socket, this.callId, () => this.endCall('connectionLost')),
    );
  }

  private connectMedia(media: LocalMedia, { isCaller }: { isCaller: boolean }): void {
    const { socket, callId } = this;
    try {
      this.negotiator = new Negotiator({
        isCaller,
        media,
        iceServers: this.iceServers,
        // The caller's next offer makes up for a lost signal.
        sendSignal: (signal) =>
          void socket.send('video:signal', { ...signal, callId }).catch(() => undefined),
        onRemoteStream: (remoteStream) => this.store.setState({ remoteStream }),
        onConnected: () => this.dispatchEvent({ type: 'mediaConnected', at: Date.now() }),
        onInterrupted: () => this.dispatchEvent({ type: 'mediaInterrupted' }),
      });
    } catch {
      // `RTCPeerConnection` throws for a malformed ICE server URL.
      this.endCall('failed');
    }
  }

  private subscribeToCall(): void {
    this.subscribeToEvent('video:signal', (signal) => this.negotiator?.receiveSignal(signal));
    this.subscribeToEvent('video:ended', ({ reason, screeningReason }) =>
      this.dispatchEvent({ type: 'ended', reason, screeningReason, at: Date.now() }),
    );
  }

  private subscribeToEvent<Name extends VideoEventName>(
    name: Name,
    listener: (event: ServerEvents[Name]) => void,
  ): void {
    this.cleanups.push(
      this.socket.subscribe(name, (event) => {
        if (event.callId === this.callId) listener(event);
      }),
    );
  }

  /** Returns whether `event` changed the state. */
  private dispatchEvent(event: CallStateEvent): boolean {
    const previousState = this.store.getState().state;
    const state = reduceCallState(previousState, event);
    if (state === previousState) return false;

    clearTimeout(this.statusTimer);
    const timeout = STATUS_TIMEOUTS[state.status];
    if (timeout) {
      this.statusTimer = setTimeout(() => this.endCall(timeout.reason), timeout.timeoutMs);
    }
    this.store.setState({ state });
    if (state.status === 'ended') this.releaseResources();
    return true;
  }

  private releaseResources(): void {
    for (const cleanup of this.cleanups) cleanup();
    this.negotiator?.close();
    this.store.getState().localMedia?.release();
    this.store.setState({ localMedia: null, remoteStream: null });
  }
}
