import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { getFix, getSurroundingArea } from '@/screens/location/fix';
import { WORLD_BASEMAP } from '@/screens/location/map/basemap';
import { BasemapNote } from '@/screens/location/map/BasemapNote';
import { MapButton } from '@/screens/location/map/MapButton';
import type { NamedCircle } from '@/screens/location/map/overlay';
import { PhoneMap } from '@/screens/location/map/PhoneMap';
import { useBasemap } from '@/screens/location/map/useBasemap';
import { spacing } from '@/styles/metrics';
import type { Coordinates } from '@/utils/geo';

const MAP_HEIGHT = 260;

interface CenterPickerProps {
  /** Null until it has a centre. */
  geofence: NamedCircle | null;
  onChange: (center: Coordinates) => void;
}

export function CenterPicker({ geofence, onChange }: CenterPickerProps) {
  const { t } = useTranslation();
  const fix = getFix(useCurrentPhone());
  const focus = geofence ?? (fix && getSurroundingArea(fix, null));
  const { basemap, fallbackReason } = useBasemap(focus);
  // A street archive confines the camera, so a centre beyond it is chosen on the world map.
  const [isWorldForced, setIsWorldForced] = useState(false);

  function selectCenter(center: Coordinates) {
    setIsWorldForced(false);
    onChange(center);
  }

  return (
    <View>
      <PhoneMap
        isInteractive
        basemap={isWorldForced ? WORLD_BASEMAP : basemap}
        focus={focus}
        viewportSize={MAP_HEIGHT}
        geofences={geofence ? [geofence] : []}
        onPress={selectCenter}
        style={styles.map}
      />
      {basemap?.kind === 'streets' && (
        <View style={styles.basemapButton}>
          <MapButton
            icon={isWorldForced ? 'signpost' : 'public'}
            accessibilityLabel={t(isWorldForced ? 'geofences.showStreets' : 'geofences.showWorld')}
            onPress={() => setIsWorldForced(!isWorldForced)}
          />
        </View>
      )}
      <Column gap="xs" style={styles.notes}>
        <Text variant="detail" color="textMuted">
          {t(geofence ? 'geofences.moveHint' : 'geofences.chooseHint')}
        </Text>
        {fallbackReason && <BasemapNote reason={fallbackReason} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  basemapButton: { position: 'absolute', top: spacing.md, left: spacing.md },
  notes: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
