import type { IceCandidate, SessionDescription, VideoSignalEvent } from '@/api/types';
import type {
  LocalMedia,
  PeerConnection,
  PeerConnectionOptions,
  PeerConnectionState,
} from '@/services/videoCalling';

const OFFER_RETRY_INTERVAL_MS = 10_000;

type Signal = Omit<VideoSignalEvent, 'callId'>;

interface NegotiatorOptions extends Pick<PeerConnectionOptions, 'iceServers' | 'onRemoteStream'> {
  /** Only the caller makes offers, so two offers never collide. */
  isCaller: boolean;
  media: LocalMedia;
  sendSignal: (signal: Signal) => void;
  onConnected: () => void;
  onInterrupted: () => void;
}

/** Connects the media of an answered call, and restarts ICE for as long as it is not connected. */
export class Negotiator {
  private readonly connection: PeerConnection;
  private bufferedCandidates: IceCandidate[] = [];
  private isAwaitingDescription = true;
  private isClosed = false;
  private offerTimer?: ReturnType<typeof setInterval>;
  private operationQueue = Promise.resolve();

  constructor(private readonly options: NegotiatorOptions) {
    this.connection = options.media.createPeerConnection({
      iceServers: options.iceServers,
      onRemoteStream: options.onRemoteStream,
      onIceCandidate: (candidate) => this.sendSignal({ candidate }),
      onStateChange: (state) => this.handleStateChange(state),
    });
    this.startOffering({ iceRestart: false });
  }

  receiveSignal({ description, candidate }: Signal): void {
    if (description) this.enqueueOperation(() => this.applyDescription(description));
    if (candidate) this.enqueueOperation(() => this.addCandidate(candidate));
  }

  close(): void {
    this.isClosed = true;
    this.stopOffering();
    this.connection.close();
  }

  private handleStateChange(state: PeerConnectionState): void {
    if (this.isClosed) return;
    if (state === 'connected') {
      this.stopOffering();
      this.options.onConnected();
    } else if (state === 'disconnected' || state === 'failed') {
      this.startOffering({ iceRestart: true });
      this.options.onInterrupted();
    }
  }

  /** The offer is repeated, because the server drops signals while a peer's socket is down. */
  private startOffering(firstOffer: { iceRestart: boolean }): void {
    if (!this.options.isCaller || this.offerTimer !== undefined) return;
    this.sendOffer(firstOffer);
    this.offerTimer = setInterval(
      () => this.sendOffer({ iceRestart: true }),
      OFFER_RETRY_INTERVAL_MS,
    );
  }

  private stopOffering(): void {
    clearInterval(this.offerTimer);
    this.offerTimer = undefined;
  }

  private sendOffer(offerOptions: { iceRestart: boolean }): void {
    this.enqueueOperation(async () => {
      this.isAwaitingDescription = true;
      this.sendSignal({ description: await this.connection.createOffer(offerOptions) });
    });
  }

  private async applyDescription(description: SessionDescription): Promise<void> {
    await this.connection.setRemoteDescription(description);
    if (this.isClosed) return;
    this.isAwaitingDescription = false;
    for (const candidate of this.bufferedCandidates) this.receiveSignal({ candidate });
    this.bufferedCandidates = [];
    if (description.type === 'offer') {
      this.sendSignal({ description: await this.connection.createAnswer() });
    }
  }

  private async addCandidate(candidate: IceCandidate): Promise<void> {
    if (this.isAwaitingDescription) this.bufferedCandidates.push(candidate);
    else await this.connection.addIceCandidate(candidate);
  }

  private sendSignal(signal: Signal): void {
    if (!this.isClosed) this.options.sendSignal(signal);
  }

  /**
   * A failed operation, such as a signal of a superseded offer, does not end the call: the next
   * offer recovers from it, or else the call's status times out.
   */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.operationQueue = this.operationQueue
      .then(() => (this.isClosed ? undefined : operation()))
      .catch((error: unknown) => console.warn('WebRTC negotiation step failed', error));
  }
}
