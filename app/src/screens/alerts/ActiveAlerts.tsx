import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useActiveAlerts } from '@/queries/alerts';

import { AlertCard } from './AlertCard';
import { DASHBOARD_ALERT_ROUTES } from './alertRoutes';
import { UnloadedAlerts } from './UnloadedAlerts';

// Each emergency dial has its own alert, and a run of them must not push the location far down.
const MAX_CARD_COUNT = 3;

/** The current phone's unresolved alerts, for its dashboard. */
export function ActiveAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = useCurrentPhone();
  const now = useNow();
  const alerts = useActiveAlerts().data?.filter((alert) => alert.phoneId === phone.id) ?? [];

  return (
    <>
      <UnloadedAlerts phone={phone} />
      {alerts.slice(0, MAX_CARD_COUNT).map((alert) => (
        <AlertCard
          key={alert.id}
          alert={alert}
          phone={phone}
          route={DASHBOARD_ALERT_ROUTES[alert.kind]}
          now={now}
        />
      ))}
      {alerts.length > MAX_CARD_COUNT && (
        <Button
          variant="outlined"
          tone="danger"
          icon="notifications"
          label={t('alerts.seeAll', { alertCount: alerts.length })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true })}
        />
      )}
    </>
  );
}
