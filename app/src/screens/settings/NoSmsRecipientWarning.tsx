import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useEmergencyConfig } from '@/queries/emergency';

export function NoSmsRecipientWarning() {
  const { t } = useTranslation();
  // The emergency configuration is the resource that reports each caregiver's channels.
  const caregivers = useEmergencyConfig(useCurrentPhone().id).data?.caregivers;
  if (!caregivers || caregivers.some(({ channels }) => channels.includes('sms'))) return null;
  return <Badge tone="warning" icon="warning" label={t('settings.noSmsRecipient')} />;
}
