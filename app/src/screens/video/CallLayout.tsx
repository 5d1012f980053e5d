import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyBanner } from '@/components/EmergencyBanner';
import { Column, Row } from '@/components/Stack';
import { callColors } from '@/styles/callColors';
import { spacing } from '@/styles/metrics';

interface CallLayoutProps extends PropsWithChildren {
  header?: ReactNode;
  controls: ReactNode;
  /** Darkens the video behind `header` and `controls`. */
  hasScrims?: boolean;
}

/** The content scrolls, so that the controls stay within reach at any text size. */
export function CallLayout({ header, controls, hasScrims = false, children }: CallLayoutProps) {
  const insets = useSafeAreaInsets();
  const { scrim, scrimEdge } = callColors;
  const scrimStyle = hasScrims && { backgroundColor: scrim };
  return (
    <Column grow>
      <View style={[styles.header, scrimStyle, { paddingTop: insets.top + spacing.md }]}>
        {header}
      </View>
      {hasScrims && <LinearGradient colors={[scrim, scrimEdge]} style={styles.topFade} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <EmergencyBanner />
        {children}
      </ScrollView>
      {hasScrims && <LinearGradient colors={[scrimEdge, scrim]} style={styles.bottomFade} />}
      <Row
        wrap
        align="flex-start"
        justify="space-evenly"
        style={[styles.controls, scrimStyle, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {controls}
      </Row>
    </Column>
  );
}

const FADE_HEIGHT = 64;

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl },
  topFade: { height: FADE_HEIGHT, marginBottom: -FADE_HEIGHT },
  scrollView: { zIndex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bottomFade: { height: FADE_HEIGHT, marginTop: -FADE_HEIGHT },
  controls: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
});
