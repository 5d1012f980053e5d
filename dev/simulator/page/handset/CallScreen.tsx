import { StyleSheet, View } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { SeniorButton } from '@/screens/preview/SeniorButton';
import { SeniorContactPhoto } from '@/screens/preview/SeniorContactGrid';
import { SeniorIcon, SeniorText } from '@/screens/preview/SeniorText';

import { HandsetScreen } from './HandsetScreen';
import type { ActiveCall } from '../../core/activeCall';
import { usePhoneContacts, usePhoneState, useSimulator } from '../simulatorContext';
import { useSpokenText } from '../speech';

const RESPONDER_NAMES = {
  emergencyServices: 'Emergency services',
  subscription: 'Your emergency helpline',
  caregiver: 'Your family',
};

export function CallScreen({ call }: { call: ActiveCall }) {
  const settings = usePhoneState().config?.settings;
  const contact = usePhoneContacts().find(({ number }) => number === call.number);
  const isEmergency = call.outcome === 'emergency';
  const rejectedMessage = call.phase === 'rejected' ? settings?.rejectedCallMessage : undefined;
  const announcesCaller = call.phase === 'ringing' && settings?.announceCaller;

  useSpokenText(rejectedMessage);
  useSpokenText(announcesCaller ? `${contact?.name ?? 'An unknown number'} is calling` : undefined);

  return (
    <HandsetScreen actions={<CallActions call={call} />}>
      {contact ? (
        <View style={styles.photo}>
          <SeniorContactPhoto contact={contact} />
        </View>
      ) : (
        <SeniorIcon
          name={isEmergency ? 'emergency' : 'account-circle'}
          color={isEmergency ? 'danger' : 'textMuted'}
          size={96}
        />
      )}
      <SeniorText variant="figure">
        {rejectedMessage ?? contact?.name ?? describeOtherParty(call)}
      </SeniorText>
      <CallStatus key={call.phase} call={call} />
    </HandsetScreen>
  );
}

function describeOtherParty({ phase, responder, number }: ActiveCall): string {
  if (phase === 'confirming') return 'Is this an emergency?';
  if (phase === 'dialingCaregivers') return 'Calling your family first';
  return responder ? RESPONDER_NAMES[responder] : (number ?? 'Withheld number');
}

function CallStatus({ call }: { call: ActiveCall }) {
  const now = useNow(250);
  return <SeniorText color="textMuted">{describeStatus(call, now)}</SeniorText>;
}

function describeStatus(call: ActiveCall, now: number): string {
  const remainingSec = Math.max(0, Math.ceil(((call.phaseEndsAt ?? now) - now) / 1000));
  const elapsedSec = Math.floor((now - (call.connectedAt ?? now)) / 1000);
  switch (call.phase) {
    case 'screening':
    case 'dialing':
      return 'Calling…';
    case 'rejected':
      return '';
    case 'ringing':
      return call.outcome === 'autoAnswered' ? `Answering in ${remainingSec} s` : 'is calling';
    case 'confirming':
    case 'dialingCaregivers':
      return `Calling ${call.number} in ${remainingSec} s`;
    case 'connected':
      return `Connected · ${Math.floor(elapsedSec / 60)}:${String(elapsedSec % 60).padStart(2, '0')}`;
  }
}

function CallActions({ call: { phase, isSpeakerOn } }: { call: ActiveCall }) {
  const { calls } = useSimulator();
  const endCall = () => calls.endCall();
  const cancelDial = () => calls.cancelEmergencyDial();
  switch (phase) {
    case 'screening':
      return null;
    case 'rejected':
      return <SeniorButton tone="positive" icon="check" label="OK" onPress={endCall} />;
    case 'ringing':
      return (
        <>
          <SeniorButton
            tone="positive"
            icon="call"
            label="Answer"
            onPress={() => calls.connectCall()}
          />
          <SeniorButton icon="call-end" label="Decline" onPress={endCall} />
        </>
      );
    case 'confirming':
      return (
        <>
          <SeniorButton
            ignoresTremorMode
            tone="danger"
            icon="call"
            label="Yes, call now"
            onPress={() => calls.connectCall('emergencyServices')}
          />
          <SeniorButton icon="close" label="No, cancel" onPress={cancelDial} />
        </>
      );
    case 'dialingCaregivers':
      return <SeniorButton icon="close" label="Cancel" onPress={cancelDial} />;
    case 'dialing':
    case 'connected':
      return (
        <>
          <SeniorButton
            tone={isSpeakerOn ? 'positive' : 'neutral'}
            icon={isSpeakerOn ? 'volume-up' : 'volume-mute'}
            label={isSpeakerOn ? 'Speaker is on' : 'Speaker is off'}
            onPress={() => calls.setSpeaker(!isSpeakerOn)}
          />
          <SeniorButton icon="call-end" label="End call" onPress={endCall} />
        </>
      );
  }
}

const styles = StyleSheet.create({ photo: { width: 190 } });
