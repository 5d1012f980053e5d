import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { useCurrentMemberPhone } from '@/providers/PhoneScope';

import { ActiveCallView } from './ActiveCallView';
import { CallBackdrop } from './CallBackdrop';
import { EndedCallView } from './EndedCallView';
import { useOutgoingCall } from './useOutgoingCall';

export function VideoCallScreen() {
  const isFocused = useIsFocused();
  const [attempt, setAttempt] = useState({ index: 0, quietHoursConfirmed: false });
  return (
    <CallBackdrop>
      {isFocused && <StatusBar style="light" />}
      <CallAttempt
        key={attempt.index}
        quietHoursConfirmed={attempt.quietHoursConfirmed}
        onRetry={(quietHoursConfirmed) =>
          setAttempt({ index: attempt.index + 1, quietHoursConfirmed })
        }
      />
    </CallBackdrop>
  );
}

interface CallAttemptProps {
  quietHoursConfirmed: boolean;
  onRetry: (quietHoursConfirmed: boolean) => void;
}

function CallAttempt({ quietHoursConfirmed, onRetry }: CallAttemptProps) {
  const navigation = useNavigation();
  const phone = useCurrentMemberPhone();
  const { state, hangUp, ...media } = useOutgoingCall(phone.id, quietHoursConfirmed);

  function leaveCall() {
    hangUp();
    const wasConnected = 'connectedAt' in state;
    if (!wasConnected) navigation.goBack();
  }

  if (state.status !== 'ended') {
    return <ActiveCallView {...media} phone={phone} state={state} onHangUp={leaveCall} />;
  }
  return (
    <EndedCallView
      phone={phone}
      state={state}
      onClose={() => navigation.goBack()}
      onRetry={() => onRetry(quietHoursConfirmed || state.reason === 'quietHoursUnconfirmed')}
    />
  );
}
