import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { ScreenQuery } from '@/components/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PagedSectionList } from '@/components/PagedSectionList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import {
  useActiveAlerts,
  useMarkAllAlertsRead,
  useResolvedAlerts,
  useUnreadAlerts,
} from '@/queries/alerts';
import { sizes, spacing } from '@/styles/metrics';

import { ActiveAlertsSection } from './ActiveAlertsSection';
import { RESOLVED_ALERT_ROUTES } from './alertRoutes';
import { AlertRow } from './AlertRow';

export function AlertsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const activeQuery = useActiveAlerts();
  const resolvedQuery = useResolvedAlerts();
  const hasNoActiveAlerts = activeQuery.isSuccess && activeQuery.data.length === 0;
  const hasResolvedAlerts = Boolean(resolvedQuery.data?.length);
  const screenQuery: ScreenQuery = {
    dataUpdatedAt: activeQuery.dataUpdatedAt,
    isFetching: activeQuery.isFetching,
    refetch: () => Promise.all([activeQuery.refetch(), resolvedQuery.refetch()]),
  };

  const header = (
    <Column>
      <InboxHeading />
      <ActiveAlertsSection now={now} />
      {hasNoActiveAlerts && hasResolvedAlerts && (
        <Column style={styles.noActiveAlerts}>
          <ListGroup>
            <ListRow icon="check-circle" title={t('alerts.noActiveAlerts')} />
          </ListGroup>
        </Column>
      )}
    </Column>
  );
  return (
    <ScreenFrame query={screenQuery}>
      <PagedSectionList
        query={resolvedQuery}
        refreshQuery={screenQuery}
        header={header}
        getSectionTitle={() => t('alerts.resolvedSection')}
        renderRow={(alert) => (
          <AlertRow alert={alert} route={RESOLVED_ALERT_ROUTES[alert.kind]} now={now} />
        )}
        emptyState={activeQuery.data?.length === 0 && <EmptyInbox />}
      />
    </ScreenFrame>
  );
}

function InboxHeading() {
  const { t } = useTranslation();
  const hasUnreadAlerts = useUnreadAlerts().length > 0;
  const markAllRead = useMarkAllAlertsRead();
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Text role="heading" variant="page">
        {t('tabs.alerts')}
      </Text>
      {hasUnreadAlerts && (
        <Button
          variant="text"
          label={t('alerts.markAllRead')}
          requiresConnection
          isLoading={markAllRead.isPending}
          onPress={markAllRead.mutate}
        />
      )}
    </Row>
  );
}

function EmptyInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="notifications-none"
      title={t('alerts.emptyTitle')}
      message={t('alerts.emptyMessage')}
    >
      <Button
        variant="outlined"
        label={t('alerts.openChannels')}
        onPress={() => navigation.navigate('AlertChannels')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignContent: 'center',
    minHeight: sizes.row,
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  noActiveAlerts: { paddingBottom: spacing.md },
});
