import { use, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radius, sizes, spacing } from '@/styles/metrics';
import { DisplaySettingsContext, useSeniorTheme } from '@/styles/seniorTheme';

import { SeniorIcon, SeniorText } from './SeniorText';

const TREMOR_MIN_PRESS_MS = 300;
const CONTENT_COLORS = {
  neutral: 'onNeutral',
  positive: 'onPositive',
  danger: 'onDanger',
} as const;

interface PressProps {
  label: string;
  /** Without it, the control is only drawn. */
  onPress?: () => void;
  ignoresTremorMode?: boolean;
}

/** A touch target of the managed phone. In tremor mode it ignores brief taps. */
export function SeniorTouchable({
  label,
  onPress,
  ignoresTremorMode = false,
  ...viewProps
}: PropsWithChildren<PressProps & { style: StyleProp<ViewStyle> }>) {
  const requiresLongPress = use(DisplaySettingsContext).tremorMode && !ignoresTremorMode;
  if (!onPress) return <View {...viewProps} accessible role="img" aria-label={label} />;
  const pressProps = requiresLongPress
    ? { onLongPress: () => onPress(), delayLongPress: TREMOR_MIN_PRESS_MS }
    : { onPress: () => onPress() };
  return <Touchable {...viewProps} {...pressProps} aria-label={label} />;
}

interface SeniorButtonProps extends PressProps {
  icon: IconName;
  tone?: keyof typeof CONTENT_COLORS;
  isIconOnly?: boolean;
}

export function SeniorButton({ icon, tone = 'neutral', isIconOnly, ...props }: SeniorButtonProps) {
  const { colors, outline } = useSeniorTheme();
  return (
    <SeniorTouchable {...props} style={[styles.button, outline, { backgroundColor: colors[tone] }]}>
      <SeniorIcon name={icon} color={CONTENT_COLORS[tone]} />
      {!isIconOnly && <SeniorText color={CONTENT_COLORS[tone]}>{props.label}</SeniorText>}
    </SeniorTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
});
