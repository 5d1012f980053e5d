import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Stack';
import { SeniorButton, SeniorTouchable } from '@/screens/preview/SeniorButton';
import { SeniorText } from '@/screens/preview/SeniorText';
import { radius } from '@/styles/metrics';
import { useSeniorTheme } from '@/styles/seniorTheme';

import { HandsetScreen } from './HandsetScreen';
import { useSimulator } from '../simulatorContext';

const KEYS = [...'123456789+0#'];
const MAX_NUMBER_LENGTH = 16;

export function DialPadScreen({ onClose }: { onClose: () => void }) {
  const { calls } = useSimulator();
  const { colors, outline, targetGap } = useSeniorTheme();
  const [number, setNumber] = useState('');

  function dialNumber() {
    if (number !== '') calls.dialNumber(number);
  }

  return (
    <HandsetScreen>
      <SeniorText variant="page" color={number ? 'text' : 'textMuted'}>
        {number || 'Dial a number'}
      </SeniorText>
      {/* Call is far from where End call appears, so that a double tap cannot end the dial. */}
      <Row style={[styles.row, { gap: targetGap }]}>
        <SeniorButton isIconOnly icon="arrow-back" label="Back" onPress={onClose} />
        <Column grow>
          <SeniorButton tone="positive" icon="call" label="Call" onPress={dialNumber} />
        </Column>
        <SeniorButton
          isIconOnly
          icon="backspace"
          label="Delete digit"
          onPress={() => setNumber(number.slice(0, -1))}
        />
      </Row>
      <Row wrap style={[styles.row, { gap: targetGap }]}>
        {KEYS.map((key) => (
          <SeniorTouchable
            key={key}
            label={key}
            onPress={() => setNumber((number + key).slice(0, MAX_NUMBER_LENGTH))}
            style={[styles.key, outline, { backgroundColor: colors.neutral }]}
          >
            <SeniorText variant="page" color="onNeutral">
              {key}
            </SeniorText>
          </SeniorTouchable>
        ))}
      </Row>
    </HandsetScreen>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%' },
  key: {
    flexGrow: 1,
    flexBasis: '26%',
    height: 76,
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
