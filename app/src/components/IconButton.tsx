import { radius, sizes } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type DisabledProps } from './Touchable';

interface IconButtonProps extends DisabledProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'outlined' | 'floating';
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  ...disabledProps
}: IconButtonProps) {
  const styles = useStyles();
  const isPrimary = variant === 'tinted' || variant === 'outlined';
  return (
    <Touchable
      {...disabledProps}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} size={24} color={isPrimary ? 'primary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  tinted: { backgroundColor: colors.primaryTint },
  outlined: {
    width: sizes.button,
    height: sizes.button,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  floating: {
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
