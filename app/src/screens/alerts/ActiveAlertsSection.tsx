import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { SectionTitle } from '@/components/ListGroup';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useActiveAlerts } from '@/queries/alerts';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { usePhones } from '@/queries/phones';
import { PermissionBanner } from '@/screens/common/PermissionBanner';
import { useIsOffline } from '@/stores/connection';
import { spacing } from '@/styles/metrics';

import { AlertCard } from './AlertCard';
import { ALERT_ROUTES } from './alertRoutes';
import { UnloadedAlerts } from './UnloadedAlerts';

/** "Needs attention": every unresolved alert of every phone. */
export function ActiveAlertsSection({ now }: { now: number }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const phones = usePhones().data?.filter(isCaregiverPhone) ?? [];
  const query = useActiveAlerts();
  const alerts = query.data ?? [];
  // A query without data is pending again during each retry.
  const hasFailed = !query.isSuccess && query.errorUpdateCount > 0;

  return (
    <Column>
      {alerts.length > 0 && <SectionTitle title={t('alerts.activeSection')} />}
      <Column gap="md" style={styles.cards}>
        {hasFailed && !isOffline && (
          <Banner
            tone="warning"
            icon="sync-problem"
            title={t('alerts.loadFailed')}
            action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
          />
        )}
        {phones.map((phone) => (
          <UnloadedAlerts key={phone.id} phone={phone} />
        ))}
        {query.isPending && !hasFailed && <Skeleton shape="cards" count={1} />}
        {alerts.map((alert) => (
          <AlertCard
            key={alert.id}
            alert={alert}
            phone={phones.find((phone) => phone.id === alert.phoneId)}
            route={ALERT_ROUTES[alert.kind]}
            now={now}
            hasCallButton
          />
        ))}
        {phones.length > 0 && <PermissionBanner name="notifications" promptsIfUndetermined />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  cards: { paddingBottom: spacing.md },
});
