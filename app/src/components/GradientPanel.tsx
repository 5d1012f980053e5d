import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

/** The backdrop of an illustration. Screen readers skip it. */
export function GradientPanel({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.panel, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
});
