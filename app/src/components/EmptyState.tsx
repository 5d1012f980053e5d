import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { radius, spacing } from '@/styles/metrics';
import { FADE_IN } from '@/styles/motion';

import { GradientPanel } from './GradientPanel';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icon: IconName;
  /** Shown in place of `icon` where there is room. */
  illustration?: ReactNode;
}

/** `children` are the actions that fill the empty screen. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  const iconSize = isShortScreen ? 40 : 56;
  return (
    <Animated.View entering={FADE_IN} style={[styles.container, isShortScreen && styles.compact]}>
      {illustration && !isShortScreen ? (
        <GradientPanel style={[styles.circle, { width: 200 }]}>{illustration}</GradientPanel>
      ) : (
        <GradientPanel style={[styles.circle, { width: iconSize * 2.25 }]}>
          <Icon name={icon} color="primary" size={iconSize} />
        </GradientPanel>
      )}
      <Column gap="sm">
        <Text role="heading" variant="figure" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="md">{children}</Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.lg, paddingVertical: spacing.sm },
  circle: { alignSelf: 'center', aspectRatio: 1, borderRadius: radius.pill },
});
