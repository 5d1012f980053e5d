import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyBanner } from '@/components/EmergencyBanner';
import { GradientPanel } from '@/components/GradientPanel';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useGeofences } from '@/queries/geofences';
import { radius, sizes, spacing } from '@/styles/metrics';

import { getFix, getSurroundingArea } from './fix';
import { LocationPanel } from './LocationPanel';
import { MapButton } from './map/MapButton';
import { PhoneMap } from './map/PhoneMap';
import { useBasemap } from './map/useBasemap';

export function LocationScreen({ navigation }: ScreenProps<'Location'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const phone = useCurrentPhone();
  const fix = getFix(phone);
  const { data: geofences } = useGeofences(phone.id);
  const { basemap, fallbackReason } = useBasemap(fix);

  return (
    <Column grow>
      <View style={[styles.backButton, { top: insets.top + spacing.md }]}>
        <MapButton
          icon="arrow-back"
          accessibilityLabel={t('location.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={[styles.banners, { top: insets.top + sizes.row + spacing.md }]}>
        <EmergencyBanner />
      </View>
      {fix ? (
        <PhoneMap
          isInteractive
          basemap={basemap}
          focus={getSurroundingArea(fix, phone.nearestGeofence)}
          viewportSize={Math.min(width, height / 2)}
          geofences={geofences}
          insets={{ top: insets.top, bottom: radius.sheet }}
          style={styles.map}
        />
      ) : (
        <GradientPanel style={styles.map}>
          <Icon name="location-searching" color="primary" size={88} />
        </GradientPanel>
      )}
      <LocationPanel geofences={geofences} fallbackReason={fallbackReason} />
    </Column>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: spacing.md, zIndex: 1 },
  banners: {
    position: 'absolute',
    left: spacing.md,
    right: sizes.row + spacing.md,
    gap: spacing.sm,
    zIndex: 1,
  },
  // The map continues behind the panel's rounded corners.
  map: { flex: 1, marginBottom: -radius.sheet, borderRadius: 0 },
});
