import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';
import { useGeofences } from '@/queries/geofences';
import { ItemLoader } from '@/screens/common/ItemLoader';

import { GeofenceForm } from './GeofenceForm';

export function GeofenceFormScreen({ route }: ScreenProps<'GeofenceForm'>) {
  const { t } = useTranslation();
  const { phoneId, geofenceId } = route.params;
  const geofencesQuery = useGeofences(phoneId);
  if (!geofenceId) return <GeofenceForm />;
  return (
    <ItemLoader
      title={t('geofences.edit')}
      query={geofencesQuery}
      item={geofencesQuery.data?.find(({ id }) => id === geofenceId)}
    >
      {(geofence) => <GeofenceForm geofence={geofence} />}
    </ItemLoader>
  );
}
