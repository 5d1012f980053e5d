import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccountId } from '@/stores/session';
import { spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { ConnectionBanner, type ScreenQuery } from './ConnectionBanner';
import { EmergencyBanner } from './EmergencyBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** A screen without `title` has no native header, and starts below the status bar. */
export interface ScreenFrameProps extends Partial<ScreenHeaderProps> {
  /** The screen's main query, for pull to refresh and "Last updated". */
  query?: ScreenQuery;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  gutter?: number;
  /** A phone whose alerts the screen shows by itself, so that it needs no emergency banner. */
  alertsShownForPhoneId?: string;
}

export function ScreenFrame({
  title,
  query,
  footer,
  gutter = spacing.lg,
  alertsShownForPhoneId,
  children,
  ...header
}: PropsWithChildren<ScreenFrameProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSignedIn = useAccountId() !== undefined;
  return (
    <View style={[styles.screen, title === undefined && { paddingTop: insets.top }]}>
      {title !== undefined && <ScreenHeader {...header} title={title} />}
      {isSignedIn && title !== undefined && (
        <EmergencyBanner excludedPhoneId={alertsShownForPhoneId} style={styles.banner} />
      )}
      {isSignedIn && <ConnectionBanner query={query} />}
      {children}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.footer,
            { paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.md, backgroundColor: colors.background },
}));
