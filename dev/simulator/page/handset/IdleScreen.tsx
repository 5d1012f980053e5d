import { useEffect, useState, type PropsWithChildren } from 'react';

import type { DeviceConfigResponse } from '@/api/types';
import { Column } from '@/components/Stack';
import { SeniorButton } from '@/screens/preview/SeniorButton';
import { SeniorHomeScreen } from '@/screens/preview/SeniorHomeScreen';
import { SeniorIcon, SeniorText } from '@/screens/preview/SeniorText';

import { DialPadScreen } from './DialPadScreen';
import { HandsetScreen } from './HandsetScreen';
import type { Occurrence } from '../../core/ReminderScheduler';
import {
  useCallState,
  usePhoneClock,
  usePhoneContacts,
  usePhoneState,
  useSimulator,
} from '../simulatorContext';

interface IdleScreenProps {
  config: DeviceConfigResponse;
  occurrence?: Occurrence;
}

/** What a paired phone shows between calls. A reminder wakes it and keeps it unlocked. */
export function IdleScreen({ config, occurrence }: IdleScreenProps) {
  return (
    <AutoLock key={occurrence?.shownAt} timeoutSec={occurrence ? 0 : config.settings.autoLockSec}>
      <UnlockedScreen config={config} occurrence={occurrence} />
    </AutoLock>
  );
}

function UnlockedScreen({ config: { settings, timeZone }, occurrence }: IdleScreenProps) {
  const { calls, reminders } = useSimulator();
  const { readings } = usePhoneState();
  const { missedCallCount } = useCallState();
  const contacts = usePhoneContacts();
  const clock = usePhoneClock(timeZone);
  const [isDialPadOpen, setIsDialPadOpen] = useState(false);

  if (isDialPadOpen && !settings.featuresOff.includes('dialPad')) {
    return <DialPadScreen onClose={() => setIsDialPadOpen(false)} />;
  }
  return (
    <SeniorHomeScreen
      contacts={contacts}
      note={occurrence?.reminder.text}
      displaySettings={settings}
      featuresOff={settings.featuresOff}
      clock={clock}
      battery={readings}
      missedCallCount={missedCallCount}
      onContactPress={(contact) => calls.dialNumber(contact.number)}
      onNotePress={occurrence && (() => reminders.acknowledgeOccurrence(occurrence))}
      onMissedCallsPress={() => calls.clearMissedCalls()}
      onDialPadPress={() => setIsDialPadOpen(true)}
      onEmergencyPress={() => calls.dialEmergency()}
    />
  );
}

/** Replaces `children` with the lock screen after `timeoutSec` without a touch; 0 never does. */
function AutoLock({ timeoutSec, children }: PropsWithChildren<{ timeoutSec: number }>) {
  const [isLocked, setIsLocked] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (timeoutSec === 0 || isLocked) return;
    const timer = setTimeout(() => setIsLocked(true), timeoutSec * 1000);
    return () => clearTimeout(timer);
  }, [timeoutSec, isLocked, touchCount]);

  if (isLocked && timeoutSec > 0) {
    return (
      <HandsetScreen
        actions={
          <SeniorButton icon="lock-open" label="Unlock" onPress={() => setIsLocked(false)} />
        }
      >
        <SeniorIcon name="lock" color="textMuted" size={56} />
        <SeniorText variant="figure">Screen locked</SeniorText>
      </HandsetScreen>
    );
  }
  return (
    <Column grow onPointerDown={() => setTouchCount(touchCount + 1)}>
      {children}
    </Column>
  );
}
