import Slider from '@react-native-community/slider';

import { sizes } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { useIsDisabled, type DisabledProps } from './Touchable';

interface SliderRowProps extends DisabledProps {
  label: string;
  /** `value` with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function SliderRow({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
  ...disabledProps
}: SliderRowProps) {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(disabledProps);
  return (
    <Column>
      <Row justify="space-between" gap="md">
        <Text variant="label">{label}</Text>
        <Text variant="title" color="primary">
          {valueText}
        </Text>
      </Row>
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.primary}
        style={{ height: sizes.touchTarget }}
      />
    </Column>
  );
}
