import type { ComponentType } from 'react';

import type { IceCandidate, IceServer, SessionDescription } from '@/api/types';

export type CameraFacing = 'user' | 'environment';

/** The platform's `MediaStream`. Only the adapter that created it uses its other members. */
export interface StreamHandle {
  readonly id: string;
}

export type PeerConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnectionOptions {
  iceServers: IceServer[];
  onIceCandidate: (candidate: IceCandidate) => void;
  onRemoteStream: (stream: StreamHandle) => void;
  onStateChange: (state: PeerConnectionState) => void;
}

export interface PeerConnection {
  /** Also sets the offer as the local description. */
  createOffer(options: { iceRestart: boolean }): Promise<SessionDescription>;
  /** Also sets the answer as the local description. */
  createAnswer(): Promise<SessionDescription>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

/** The microphone and camera, which stay on until `release` is called. */
export interface LocalMedia {
  stream: StreamHandle;
  hasVideo: boolean;
  /** The connection sends this media, and receives audio and video. */
  createPeerConnection(options: PeerConnectionOptions): PeerConnection;
  setMuted(isMuted: boolean): void;
  selectCamera(facing: CameraFacing): Promise<void>;
  release(): void;
}

export interface VideoViewProps {
  stream: StreamHandle;
  label: string;
  /** A self view is silent, and is drawn above the other video. */
  isSelfView?: boolean;
  isMirrored?: boolean;
}

export interface VideoCalling {
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  openLocalMedia(options: { hasVideo: boolean }): Promise<LocalMedia>;
  /**
   * Routes audio to a headset, or else the loudspeaker, and keeps the screen awake. Returns the
   * function that undoes both.
   */
  enterCallMode(): () => void;
  /** Returns the function that stops the tone. */
  startRingback(): () => void;
  setSpeakerOn(isOn: boolean): void;
}
