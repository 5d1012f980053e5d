import type { SessionDescription } from '@/api/types';
import type { LocalMedia, PeerConnection, PeerConnectionOptions } from '@/services/videoCalling';

export function createBrowserLocalMedia(stream: MediaStream): LocalMedia {
  const [videoTrack] = stream.getVideoTracks();
  return {
    stream,
    hasVideo: videoTrack !== undefined,
    createPeerConnection: (options) => createPeerConnection(stream, options),
    setMuted(isMuted) {
      for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
    },
    async selectCamera(facingMode) {
      await videoTrack?.applyConstraints({ facingMode });
    },
    release() {
      for (const track of stream.getTracks()) track.stop();
    },
  };
}

function createPeerConnection(stream: MediaStream, options: PeerConnectionOptions): PeerConnection {
  const connection = new RTCPeerConnection({ iceServers: options.iceServers });
  for (const track of stream.getTracks()) connection.addTrack(track, stream);
  if (stream.getVideoTracks().length === 0) {
    connection.addTransceiver('video', { direction: 'recvonly' });
  }

  connection.addEventListener('icecandidate', (event) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    options.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
  });
  connection.addEventListener('track', ({ streams: [remoteStream] }) => {
    if (remoteStream) options.onRemoteStream(remoteStream);
  });
  connection.addEventListener('connectionstatechange', () =>
    options.onStateChange(connection.connectionState),
  );

  async function setLocalDescription({ type, sdp }: RTCSessionDescriptionInit) {
    await connection.setLocalDescription({ type, sdp });
    return { type, sdp } as SessionDescription;
  }

  return {
    createOffer: (offerOptions) => connection.createOffer(offerOptions).then(setLocalDescription),
    createAnswer: () => connection.createAnswer().then(setLocalDescription),
    setRemoteDescription: (description) => connection.setRemoteDescription(description),
    addIceCandidate: (candidate) => connection.addIceCandidate(candidate),
    close: () => connection.close(),
  };
}
