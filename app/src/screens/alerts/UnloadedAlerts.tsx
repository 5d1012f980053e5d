import { useTranslation } from 'react-i18next';

import type { CaregiverPhone } from '@/api/types';
import { Banner } from '@/components/Banner';
import { useActiveAlerts } from '@/queries/alerts';

import { ALERT_APPEARANCES } from './alertAppearances';

/** Shows the alert kinds that `phone` reports while the alerts themselves have not loaded. */
export function UnloadedAlerts({ phone }: { phone: CaregiverPhone }) {
  const { t } = useTranslation();
  const { data: alerts = [], isSuccess } = useActiveAlerts();
  if (isSuccess) return null;

  return phone.activeAlertKinds
    .filter((kind) => !alerts.some((alert) => alert.phoneId === phone.id && alert.kind === kind))
    .map((kind) => (
      <Banner
        key={kind}
        {...ALERT_APPEARANCES[kind]}
        title={`${phone.seniorName}: ${t(`phones.alertSummary.${kind}`)}`}
      />
    ));
}
