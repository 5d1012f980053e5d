import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SettingsResponse } from '@/api/types';
import { SeniorButton } from '@/screens/preview/SeniorButton';
import { SeniorContactPhoto } from '@/screens/preview/SeniorContactGrid';
import { SeniorIcon, SeniorText } from '@/screens/preview/SeniorText';
import { radius, spacing } from '@/styles/metrics';
import { RINGTONE_ASSETS } from '@/utils/ringtones';

import { openSimulatorMedia } from './openSimulatorMedia';
import { useIncomingCall, type IncomingCall } from './useIncomingCall';
import { browserVideoCalling } from '../../services/browserVideoCalling';
import type { SimulatedPhone } from '../core/SimulatedPhone';
import { HandsetScreen } from '../page/handset/HandsetScreen';
import { useCallState, usePhoneContacts, usePhoneState } from '../page/simulatorContext';
import { useSpokenText } from '../page/speech';

const MAX_RING_VOLUME = 10;

const { VideoView } = browserVideoCalling;

/** Covers the handset's screen during a video call. */
export function VideoCallOverlay({ phone }: { phone: SimulatedPhone }) {
  const call = useIncomingCall(phone);
  const { call: voiceCall } = useCallState();
  const isInVoiceCall = voiceCall?.direction === 'out' || voiceCall?.phase === 'connected';

  // A video call must never cover a voice call, which may be an emergency dial.
  useEffect(() => {
    if (isInVoiceCall) call?.session.endCall('interrupted');
  }, [call, isInVoiceCall]);

  return call && !isInVoiceCall && <IncomingCallView key={call.callId} call={call} />;
}

function IncomingCallView({ call }: { call: IncomingCall }) {
  const { session, callerName } = call;
  const { state, localMedia, remoteStream } = useStore(session.store);
  const settings = usePhoneState().config?.settings;
  const contact = usePhoneContacts().find(({ id }) => id === call.contactId);
  if (state.status === 'ended') return null;

  const isRinging = state.status === 'ringing';
  const answerCall = () => void session.answerCall(openSimulatorMedia);
  const endCall = () => session.endCall('hungUp');
  const actions = isRinging ? (
    <>
      <SeniorButton tone="positive" icon="videocam" label="Answer" onPress={answerCall} />
      <SeniorButton icon="call-end" label="Decline" onPress={endCall} />
    </>
  ) : (
    <SeniorButton icon="call-end" label="End call" onPress={endCall} />
  );

  return (
    <View role="dialog" aria-label="Video call" style={StyleSheet.absoluteFill}>
      <HandsetScreen actions={actions}>
        {contact ? (
          <View style={styles.photo}>
            <SeniorContactPhoto contact={contact} />
          </View>
        ) : (
          <SeniorIcon name="account-circle" color="textMuted" size={96} />
        )}
        <SeniorText variant="figure">{callerName}</SeniorText>
        {state.status !== 'connected' && (
          <SeniorText color="textMuted">
            {isRinging ? 'is video calling' : 'Connecting…'}
          </SeniorText>
        )}
        {isRinging && settings && <Ringer callerName={callerName} settings={settings} />}
        {state.status === 'connected' && remoteStream && (
          <View style={[StyleSheet.absoluteFill, styles.video]}>
            <VideoView stream={remoteStream} label={`${callerName}'s video`} />
          </View>
        )}
        {localMedia && (
          <View style={[styles.video, styles.selfView]}>
            <VideoView isSelfView stream={localMedia.stream} label="Your video" />
          </View>
        )}
      </HandsetScreen>
    </View>
  );
}

function Ringer({ callerName, settings }: { callerName: string; settings: SettingsResponse }) {
  useSpokenText(settings.announceCaller ? `${callerName} is calling` : undefined);
  return (
    <audio
      autoPlay
      loop
      src={Asset.fromModule(RINGTONE_ASSETS[settings.ringtone]).uri}
      ref={(audio) => {
        if (audio) audio.volume = settings.ringVolume / MAX_RING_VOLUME;
      }}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 190 },
  video: { overflow: 'hidden', borderRadius: radius.card },
  selfView: { position: 'absolute', top: spacing.sm, right: spacing.sm, width: 66, height: 88 },
});
