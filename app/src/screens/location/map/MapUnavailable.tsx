import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/metrics';

export function MapUnavailable() {
  const { t } = useTranslation();
  return (
    <Column grow gap="sm" align="center" justify="center" style={{ padding: spacing.lg }}>
      <Icon name="map" color="textMuted" size={32} />
      <Text variant="detail" color="textMuted" isCentered>
        {t('location.map.unavailable')}
      </Text>
    </Column>
  );
}
