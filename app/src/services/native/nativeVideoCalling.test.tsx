import { render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import { nativeVideoCalling } from './nativeVideoCalling';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
  RTCView: 'RTCView',
}));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

function createTrack(kind: string) {
  return { kind, enabled: true, stop: jest.fn(), applyConstraints: jest.fn() };
}

async function openMedia({ hasVideo = true } = {}) {
  const audioTrack = createTrack('audio');
  const videoTrack = createTrack('video');
  const videoTracks = hasVideo ? [videoTrack] : [];
  const stream = {
    getTracks: () => [audioTrack, ...videoTracks],
    getAudioTracks: () => [audioTrack],
    getVideoTracks: () => videoTracks,
    toURL: () => 'stream-url',
    release: jest.fn(),
  };
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream as never);
  const media = await nativeVideoCalling.openLocalMedia({ hasVideo });
  return { media, stream, audioTrack, videoTrack };
}

async function openConnection({ hasVideo = true } = {}) {
  const listeners = new Map<string, (event: object) => void>();
  const nativeConnection = {
    addEventListener: listeners.set.bind(listeners),
    addTrack: jest.fn(),
    addTransceiver: jest.fn(),
    createOffer: jest.fn(async () => ({ type: 'offer', sdp: 'offer-sdp' })),
    setLocalDescription: jest.fn(),
  };
  jest.mocked(RTCPeerConnection).mockImplementation(() => nativeConnection as never);
  const options = {
    iceServers: [],
    onIceCandidate: jest.fn(),
    onRemoteStream: jest.fn(),
    onStateChange: jest.fn(),
  };
  const { media } = await openMedia({ hasVideo });
  return { connection: media.createPeerConnection(options), nativeConnection, options, listeners };
}

test('release stops the tracks and frees the native stream', async () => {
  const { media, stream, audioTrack, videoTrack } = await openMedia();

  media.release();

  expect(audioTrack.stop).toHaveBeenCalled();
  expect(videoTrack.stop).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
});

test('mute disables only the audio track', async () => {
  const { media, audioTrack, videoTrack } = await openMedia();

  media.setMuted(true);

  expect([audioTrack.enabled, videoTrack.enabled]).toEqual([false, true]);
});

test('selecting a camera keeps the video format', async () => {
  const { media, videoTrack } = await openMedia();

  await media.selectCamera('environment');

  expect(videoTrack.applyConstraints).toHaveBeenCalledWith(
    expect.objectContaining({ facingMode: 'environment', height: 720 }),
  );
});

test('an offer becomes the local description', async () => {
  const { connection, nativeConnection } = await openConnection();

  const offer = await connection.createOffer({ iceRestart: false });

  expect(nativeConnection.setLocalDescription).toHaveBeenCalledWith(offer);
});

test('a connection without a camera still receives video', async () => {
  const { nativeConnection } = await openConnection({ hasVideo: false });

  expect(nativeConnection.addTransceiver).toHaveBeenCalledWith('video', { direction: 'recvonly' });
});

test('the remote stream is reported with its video track, not its audio track', async () => {
  const { listeners, options } = await openConnection();
  const streams = [{ id: 'remote' }];

  listeners.get('track')?.({ track: createTrack('audio'), streams });
  listeners.get('track')?.({ track: createTrack('video'), streams });

  expect(options.onRemoteStream.mock.calls).toEqual([streams]);
});

test('the end of candidate gathering is not reported as a candidate', async () => {
  const { listeners, options } = await openConnection();

  listeners.get('icecandidate')?.({ candidate: null });

  expect(options.onIceCandidate).not.toHaveBeenCalled();
});

test('call mode routes audio for video and keeps the screen awake', () => {
  nativeVideoCalling.enterCallMode();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('videoCall');
});

test('exiting call mode restores the audio route and the screen timeout', () => {
  const exitCallMode = nativeVideoCalling.enterCallMode();

  exitCallMode();

  expect(InCallManager.stop).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalledWith('videoCall');
});

if (Platform.OS === 'android') {
  describe('the Bluetooth permission', () => {
    afterEach(() => jest.restoreAllMocks());

    function mockRefusal(apiLevel: number) {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    }

    test('is requested on Android 12', async () => {
      const requestPermission = mockRefusal(31);

      await openMedia();

      expect(requestPermission).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
    });

    test('is not requested on Android 11', async () => {
      const requestPermission = mockRefusal(30);

      await openMedia();

      expect(requestPermission).not.toHaveBeenCalled();
    });

    test('is not required for a call', async () => {
      mockRefusal(31);

      const { media, stream } = await openMedia();

      expect(media.stream).toBe(stream);
    });
  });
}

test('the self view is drawn above the remote video', async () => {
  const { media } = await openMedia();

  render(<nativeVideoCalling.VideoView isSelfView stream={media.stream} label="Your video" />);

  expect(screen.toJSON()).toMatchObject({
    children: [{ props: { streamURL: 'stream-url', zOrder: 1 } }],
  });
});
