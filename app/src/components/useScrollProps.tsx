import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

import type { ScreenQuery } from './ConnectionBanner';

interface ScrollOptions {
  query?: ScreenQuery;
  gutter?: number;
  gap?: number;
}

/** The padding and pull to refresh of a screen's scroll view or virtualized list. */
export function useScrollProps({ query, gutter = spacing.lg, gap = spacing.md }: ScrollOptions) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshQuery() {
    setIsRefreshing(true);
    void query?.refetch().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      paddingHorizontal: gutter,
      paddingTop: spacing.sm,
      paddingBottom: insets.bottom + spacing.lg,
    },
    refreshControl: query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } satisfies ScrollViewProps;
}
