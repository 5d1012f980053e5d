import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { spacing } from '@/styles/metrics';

import { describeFix, describeNearestGeofence } from './describeLocation';
import { getFix, isFixStale, type Fix } from './fix';
import { PhoneMap } from './map/PhoneMap';
import { useBasemap } from './map/useBasemap';
import { StaleBadge } from './StaleBadge';

const MAP_HEIGHT = 150;

export function LocationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = useCurrentPhone();
  const fix = getFix(phone);
  const openLocation = () => navigation.navigate('Location', { phoneId: phone.id });

  if (fix) return <FixCard fix={fix} onPress={openLocation} />;
  return (
    <ListGroup>
      <ListRow
        icon="location-searching"
        tone="neutral"
        title={t('location.noFix.title')}
        detail={t('location.noFix.detail')}
        onPress={openLocation}
      />
    </ListGroup>
  );
}

function FixCard({ fix, onPress }: { fix: Fix; onPress: () => void }) {
  const { t } = useTranslation();
  const { nearestGeofence } = useCurrentPhone();
  const { basemap } = useBasemap(fix);
  const isLargeText = useIsLargeText();
  const now = useNow();
  const staleBadge = isFixStale(fix, now) && <StaleBadge />;

  return (
    <Card isEdgeToEdge onPress={onPress}>
      <PhoneMap
        basemap={basemap}
        focus={{ ...fix, radiusM: fix.accuracyM ?? 0 }}
        viewportSize={MAP_HEIGHT}
        style={styles.map}
      />
      <View style={styles.summary}>
        <ListRow
          title={
            nearestGeofence ? describeNearestGeofence(nearestGeofence) : t('location.lastLocation')
          }
          detail={describeFix(fix, now)}
          footer={isLargeText && staleBadge}
          trailing={
            <Row gap="xs">
              {!isLargeText && staleBadge}
              <Icon name="chevron-right" color="textMuted" />
            </Row>
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  summary: { paddingHorizontal: spacing.lg },
});
