import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

import { IconButton } from './IconButton';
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

/** A slider between two step buttons, which are its alternative to dragging. */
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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(disabledProps);
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="md">
        <Text variant="label">{label}</Text>
        <Text variant="title" color="primary" style={{ flexShrink: 0 }}>
          {valueText}
        </Text>
      </Row>
      <Row gap="sm">
        <IconButton
          icon="remove"
          variant="tinted"
          accessibilityLabel={t('common.decrease', { name: label })}
          disabled={isDisabled || value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Slider
          // The native slider does not translate aria-* props.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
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
          style={{ flex: 1, height: sizes.touchTarget }}
        />
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel={t('common.increase', { name: label })}
          disabled={isDisabled || value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Column>
  );
}
