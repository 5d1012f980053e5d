import { useState } from 'react';

import type { DeviceConfigResponse } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { radius, sizes, spacing } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';
import { typography } from '@/styles/typography';

import { Caption, ControlCard } from './ControlCard';
import { useCallState, useSimulator } from '../simulatorContext';

const UNKNOWN_CALLER = { name: 'Unknown number', number: '+12025550199' };
const WITHHELD_CALLER = { name: 'Withheld number', number: '' };

export function CallControls({ config }: { config: DeviceConfigResponse }) {
  const { calls, clock } = useSimulator();
  const { call } = useCallState();
  const inputStyle = useInputStyle();
  const [selectedNumber, setSelectedNumber] = useState<string>();
  const [time, setTime] = useState('');
  const callers = listCallers(config);
  const caller =
    callers.find(({ number }) => number === selectedNumber) ?? config.contacts[0] ?? UNKNOWN_CALLER;

  function changeTime(newTime: string) {
    setTime(newTime);
    if (newTime) clock.setTimeOfDay(newTime, config.timeZone);
    else clock.resetTime();
  }

  return (
    <ControlCard title="Calls" icon="call">
      <Row gap="sm">
        <Column grow gap="xs">
          <Caption>Caller</Caption>
          <select
            aria-label="Caller"
            value={caller.number}
            onChange={(event) => setSelectedNumber(event.target.value)}
            style={inputStyle}
          >
            {callers.map(({ name, number }) => (
              <option key={name + number} value={number}>
                {name}
              </option>
            ))}
          </select>
        </Column>
        <Column grow gap="xs">
          <Caption>Time on the phone</Caption>
          <input
            aria-label="Time on the phone"
            type="time"
            value={time}
            onChange={(event) => changeTime(event.target.value)}
            style={inputStyle}
          />
        </Column>
      </Row>
      {time !== '' && (
        <Banner
          tone="info"
          icon="history"
          title="The phone's clock is set back"
          action={{ label: 'Use real time', onPress: () => changeTime('') }}
        />
      )}
      <Row wrap gap="sm">
        <Button
          grow
          icon="phone-callback"
          label="Call the phone"
          disabled={call !== null}
          onPress={() => calls.receiveCall(caller === WITHHELD_CALLER ? null : caller.number)}
        />
        <Button
          grow
          variant="outlined"
          tone="danger"
          icon="emergency"
          label="Dial emergency"
          disabled={call?.outcome === 'emergency'}
          onPress={() => calls.dialEmergency()}
        />
      </Row>
      {call?.phase === 'dialingCaregivers' && (
        <Banner
          tone="warning"
          icon="ring-volume"
          title="Ringing the caregivers"
          message={config.caregiverNumbers.join(', ')}
          action={{ label: 'Accept as caregiver', onPress: () => calls.connectCall('caregiver') }}
        />
      )}
      <Caption>To call out, tap a face or the dial pad on the phone.</Caption>
    </ControlCard>
  );
}

function listCallers({ contacts, allowlist, blocklist }: DeviceConfigResponse) {
  return [
    ...contacts,
    UNKNOWN_CALLER,
    WITHHELD_CALLER,
    ...allowlist.map((number) => ({ name: `Allowed: ${number}`, number })),
    ...blocklist.map((number) => ({ name: `Blocked: ${number}`, number })),
  ];
}

function useInputStyle() {
  const { colors, scheme } = useTheme();
  return {
    boxSizing: 'border-box',
    width: '100%',
    height: sizes.touchTarget,
    paddingInline: spacing.md,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: radius.control,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    colorScheme: scheme,
    color: colors.text,
    background: colors.surface,
  } as const;
}
