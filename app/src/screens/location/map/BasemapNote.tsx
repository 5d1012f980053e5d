import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

import type { FallbackReason } from './useBasemap';

export function BasemapNote({ reason }: { reason: FallbackReason }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="info-outline" color="textMuted" size={18} />
      <Text variant="detail" color="textMuted">
        {t(`location.map.${reason}`)}
      </Text>
    </Row>
  );
}
