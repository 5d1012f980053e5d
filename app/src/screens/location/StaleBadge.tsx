import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';

export function StaleBadge() {
  const { t } = useTranslation();
  return (
    <View>
      <Badge tone="warning" icon="schedule" label={t('location.stale')} />
    </View>
  );
}
