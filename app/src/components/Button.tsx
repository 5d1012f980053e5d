import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Tone } from '@/styles/colors';
import { radius, sizes, spacing } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type DisabledProps } from './Touchable';

interface ButtonProps extends DisabledProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
  /** Shares the width of a wrapping `Row` with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isLoading = false,
  grow,
  ...disabledProps
}: ButtonProps) {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  return (
    <Touchable
      {...disabledProps}
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors[tone] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors[tone] },
        variant === 'text' && styles.textButton,
        grow && styles.grow,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} size={20} />}
      <Text variant="label" color={contentColor} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  textButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  grow: { flexGrow: 1 },
});
