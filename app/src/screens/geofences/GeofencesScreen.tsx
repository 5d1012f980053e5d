import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { GeofenceResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useGeofences } from '@/queries/geofences';
import { isHomeName } from '@/screens/location/describeLocation';
import { getFix, getSurroundingArea, type Fix } from '@/screens/location/fix';
import { PhoneMap } from '@/screens/location/map/PhoneMap';
import { useBasemap } from '@/screens/location/map/useBasemap';
import { spacing } from '@/styles/metrics';
import { formatDistance } from '@/utils/formatDistance';

const MAP_HEIGHT = 220;

export function GeofencesScreen({ navigation }: ScreenProps<'Geofences'>) {
  const { t } = useTranslation();
  const { id: phoneId, seniorName } = useCurrentPhone();
  const geofencesQuery = useGeofences(phoneId);
  const addButton = (
    <Button
      icon="add"
      label={t('geofences.add')}
      requiresConnection
      onPress={() => navigation.navigate('GeofenceForm', { phoneId })}
    />
  );

  return (
    <Screen
      title={t('geofences.title')}
      subtitle={seniorName}
      query={geofencesQuery}
      footer={addButton}
    >
      <QueryView query={geofencesQuery}>
        {(geofences) =>
          geofences.length > 0 ? (
            <GeofenceList geofences={geofences} />
          ) : (
            <EmptyState
              icon="share-location"
              title={t('geofences.emptyTitle')}
              message={t('geofences.emptyMessage', { name: seniorName })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function GeofenceList({ geofences }: { geofences: GeofenceResponse[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = useCurrentPhone();
  const fix = getFix(phone);
  return (
    <>
      {fix && <OverviewMap fix={fix} geofences={geofences} />}
      <ListGroup>
        {geofences.map(({ id: geofenceId, name, radiusM }) => (
          <ListRow
            key={geofenceId}
            icon={isHomeName(name) ? 'home' : 'place'}
            tone="info"
            title={name}
            detail={t('geofences.radiusDetail', { distance: formatDistance(radiusM) })}
            onPress={() => navigation.navigate('GeofenceForm', { phoneId: phone.id, geofenceId })}
          />
        ))}
      </ListGroup>
      <Text variant="detail" color="textMuted" style={{ paddingHorizontal: spacing.xs }}>
        {t('geofences.explanation', { name: phone.seniorName })}
      </Text>
    </>
  );
}

function OverviewMap({ fix, geofences }: { fix: Fix; geofences: GeofenceResponse[] }) {
  const { nearestGeofence } = useCurrentPhone();
  const { basemap } = useBasemap(fix);
  return (
    <Card isEdgeToEdge>
      <PhoneMap
        basemap={basemap}
        focus={getSurroundingArea(fix, nearestGeofence)}
        viewportSize={MAP_HEIGHT}
        geofences={geofences}
        style={{ height: MAP_HEIGHT }}
      />
    </Card>
  );
}
