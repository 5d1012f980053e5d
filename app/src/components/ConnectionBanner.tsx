import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { useNow } from '@/hooks/useNow';
import { useIsOffline } from '@/stores/connection';
import { spacing } from '@/styles/metrics';
import { formatDayAndTime } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';

import { Banner } from './Banner';

const SLOW_RESPONSE_MS = 2_500;

export interface ScreenQuery extends Pick<UseQueryResult, 'dataUpdatedAt' | 'isFetching'> {
  refetch: () => Promise<unknown>;
}

/** Says that the app is offline or that the API is slow, and how old the data of `query` is. */
export function ConnectionBanner({ query }: { query?: ScreenQuery }) {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const updatedAt = query?.dataUpdatedAt ?? 0;
  const isSlow = useDelayedFlag(updatedAt > 0 && query?.isFetching === true, SLOW_RESPONSE_MS);
  if (!isFocused || !(isOffline || isSlow)) return null;
  return (
    <View style={styles.container}>
      <ConnectionNotice isOffline={isOffline} updatedAt={updatedAt} />
    </View>
  );
}

function ConnectionNotice({ isOffline, updatedAt }: { isOffline: boolean; updatedAt: number }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const now = useNow();
  const lastUpdated = t('connection.lastUpdated', {
    time: formatDayAndTime(toWallClock(updatedAt), toWallClock(now)),
  });

  if (!isOffline) return <Banner tone="neutral" icon="sync" title={lastUpdated} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      title={t('connection.offline')}
      message={updatedAt > 0 ? lastUpdated : t('connection.editsDisabled')}
      action={{ label: t('common.retry'), onPress: () => void queryClient.invalidateQueries() }}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
