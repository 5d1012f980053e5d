import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  grow?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  grow,
  disabled,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, grow && styles.grow]}
    >
      <Text
        variant={isSelected ? 'label' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  grow: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
