import { PermissionsAndroid, Platform, StyleSheet, View } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';

import type { SessionDescription } from '@/api/types';

import type {
  LocalMedia,
  PeerConnection,
  PeerConnectionOptions,
  VideoCalling,
  VideoViewProps,
} from '../videoCalling';
import { setKeepAwake } from './keepAwake';

const ANDROID_12_API_LEVEL = 31;
const VIDEO_FORMAT = { width: 1280, height: 720, frameRate: 30 };

export const nativeVideoCalling: VideoCalling = {
  VideoView: NativeVideoView,

  async openLocalMedia({ hasVideo }) {
    await requestBluetoothPermission();
    const video = hasVideo && { ...VIDEO_FORMAT, facingMode: 'user' };
    return createLocalMedia(await mediaDevices.getUserMedia({ audio: true, video }));
  },

  enterCallMode() {
    InCallManager.start({ media: 'video' });
    setKeepAwake('videoCall', true);
    return () => {
      InCallManager.stop();
      setKeepAwake('videoCall', false);
    };
  },

  startRingback() {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  },

  setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
};

/** Without this permission, `InCallManager.start` ignores Bluetooth headsets. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

function createLocalMedia(stream: MediaStream): LocalMedia {
  const [videoTrack] = stream.getVideoTracks();
  return {
    stream,
    hasVideo: videoTrack !== undefined,
    createPeerConnection: (options) => createPeerConnection(stream, options),
    setMuted(isMuted) {
      for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
    },
    async selectCamera(facingMode) {
      await videoTrack?.applyConstraints({ ...VIDEO_FORMAT, facingMode });
    },
    release() {
      // `stop` only disables a track; `release` frees the native capturer.
      for (const track of stream.getTracks()) track.stop();
      stream.release();
    },
  };
}

function createPeerConnection(stream: MediaStream, options: PeerConnectionOptions): PeerConnection {
  const connection = new RTCPeerConnection({ iceServers: options.iceServers });
  for (const track of stream.getTracks()) connection.addTrack(track, stream);
  if (stream.getVideoTracks().length === 0) {
    connection.addTransceiver('video', { direction: 'recvonly' });
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) options.onIceCandidate(candidate.toJSON());
  });
  connection.addEventListener('track', ({ track, streams: [remoteStream] }) => {
    // `RTCView` looks up the video track only when its `streamURL` is set.
    if (remoteStream && track?.kind === 'video') options.onRemoteStream(remoteStream);
  });
  connection.addEventListener('connectionstatechange', () =>
    options.onStateChange(connection.connectionState),
  );

  return {
    async createOffer(offerOptions) {
      const offer = (await connection.createOffer(offerOptions)) as SessionDescription;
      await connection.setLocalDescription(offer);
      return offer;
    },
    async createAnswer() {
      const answer = (await connection.createAnswer()) as SessionDescription;
      await connection.setLocalDescription(answer);
      return answer;
    },
    setRemoteDescription: (description) => connection.setRemoteDescription(description),
    addIceCandidate: (candidate) => connection.addIceCandidate(candidate),
    close: () => connection.close(),
  };
}

function NativeVideoView({ stream, label, isSelfView, isMirrored = false }: VideoViewProps) {
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <RTCView
        streamURL={(stream as MediaStream).toURL()}
        objectFit="cover"
        mirror={isMirrored}
        zOrder={isSelfView ? 1 : 0}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
