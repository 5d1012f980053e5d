import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius, spacing } from '@/styles/metrics';
import { FADE_IN } from '@/styles/motion';
import { createThemedStyles } from '@/styles/theme';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** Lets the content, such as a photo, reach the rounded edges. */
  isEdgeToEdge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isEdgeToEdge, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isEdgeToEdge ? styles.edgeToEdge : styles.padded, style];
  if (!onPress) {
    return (
      <Animated.View entering={FADE_IN} style={cardStyle}>
        {children}
      </Animated.View>
    );
  }
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  edgeToEdge: { overflow: 'hidden' },
}));
