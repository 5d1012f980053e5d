import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOffline } from '@/stores/connection';
import { sizes } from '@/styles/metrics';

/** The props with which every control is disabled. */
export interface DisabledProps {
  disabled?: boolean;
  /** Disables the control while the app is offline. Set it on every control that saves. */
  requiresConnection?: boolean;
}

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'>, DisabledProps {
  style?: StyleProp<ViewStyle>;
}

export function useIsDisabled({
  disabled = false,
  requiresConnection = false,
}: DisabledProps): boolean {
  const isOffline = useIsOffline();
  return disabled || (requiresConnection && isOffline);
}

export function Touchable({
  role = 'button',
  disabled,
  requiresConnection,
  style,
  ...props
}: TouchableProps) {
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  return (
    <Pressable
      {...props}
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
        style,
        pressed && { opacity: 0.7 },
        isDisabled && { opacity: 0.5 },
      ]}
    />
  );
}
