import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Stack';
import type { MapHandle } from '@/services/maps';
import { spacing } from '@/styles/metrics';

import { MapButton } from './MapButton';

interface MapControlsProps {
  mapRef: RefObject<MapHandle | null>;
  topInset: number;
}

export function MapControls({ mapRef, topInset }: MapControlsProps) {
  const { t } = useTranslation();
  return (
    <Column
      gap="sm"
      style={{ position: 'absolute', top: topInset + spacing.md, right: spacing.md }}
    >
      <MapButton
        icon="my-location"
        accessibilityLabel={t('location.map.recenter')}
        onPress={() => mapRef.current?.resetCamera()}
      />
      <MapButton
        icon="add"
        accessibilityLabel={t('location.map.zoomIn')}
        onPress={() => mapRef.current?.zoomBy(1)}
      />
      <MapButton
        icon="remove"
        accessibilityLabel={t('location.map.zoomOut')}
        onPress={() => mapRef.current?.zoomBy(-1)}
      />
    </Column>
  );
}
