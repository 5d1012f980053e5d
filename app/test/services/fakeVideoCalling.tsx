import { View } from 'react-native';

import type { IceCandidate, SessionDescription } from '@/api/types';
import type {
  CameraFacing,
  LocalMedia,
  PeerConnection,
  PeerConnectionOptions,
  PeerConnectionState,
  VideoCalling,
  VideoViewProps,
} from '@/services/videoCalling';

export const OFFER: SessionDescription = { type: 'offer', sdp: 'offer-sdp' };
export const ANSWER: SessionDescription = { type: 'answer', sdp: 'answer-sdp' };

export class FakeLocalMedia implements LocalMedia {
  readonly stream = { id: 'local-stream' };
  hasVideo = true;
  readonly setMuted = jest.fn();
  readonly selectCamera = jest.fn(async (_facing: CameraFacing) => undefined);
  readonly release = jest.fn();
  readonly connection = {
    createOffer: jest.fn(async (_options: { iceRestart: boolean }) => OFFER),
    createAnswer: jest.fn(async () => ANSWER),
    setRemoteDescription: jest.fn(async (_description: SessionDescription) => undefined),
    addIceCandidate: jest.fn(async (_candidate: IceCandidate) => undefined),
    close: jest.fn(),
  };
  private connectionOptions?: PeerConnectionOptions;

  createPeerConnection(options: PeerConnectionOptions): PeerConnection {
    this.connectionOptions = options;
    return this.connection;
  }

  emitConnectionState(state: PeerConnectionState): void {
    if (state === 'connected') this.connectionOptions?.onRemoteStream({ id: 'remote-stream' });
    this.connectionOptions?.onStateChange(state);
  }
}

/** Every call opens the same `media`. */
export function createFakeVideoCalling() {
  const media = new FakeLocalMedia();
  const exitCallMode = jest.fn();
  const stopRingback = jest.fn();
  const videoCalling = {
    VideoView: ({ label }: VideoViewProps) => <View aria-label={label} />,
    openLocalMedia: jest.fn(async ({ hasVideo }: { hasVideo: boolean }) => {
      media.hasVideo = hasVideo;
      return media;
    }),
    enterCallMode: jest.fn(() => exitCallMode),
    startRingback: jest.fn(() => stopRingback),
    setSpeakerOn: jest.fn(),
  } satisfies VideoCalling;
  return { ...videoCalling, media, exitCallMode, stopRingback };
}
