import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GeofenceResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useRepeatableSave } from '@/hooks/useRepeatableSave';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useDeleteGeofence, useSaveGeofence } from '@/queries/geofences';
import { DeleteButton } from '@/screens/common/DeleteButton';
import { getFix } from '@/screens/location/fix';
import { formatCoordinates, parseCoordinates, type Coordinates } from '@/utils/geo';

import { CenterPicker } from './CenterPicker';
import { RadiusField } from './RadiusField';

const DEFAULT_RADIUS_M = 150;

export function GeofenceForm({ geofence }: { geofence?: GeofenceResponse }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const saveGeofence = useRepeatableSave(useSaveGeofence(phone.id).mutateAsync);
  const deleteGeofence = useDeleteGeofence(phone.id);
  // Saving again after a lost response sends the same id, and so creates no second geofence.
  const [newGeofenceId] = useState(randomUUID);
  const fix = getFix(phone);
  const initialCenter = geofence ?? fix;
  const form = useApiForm(
    {
      id: geofence?.id ?? newGeofenceId,
      version: geofence?.version ?? null,
      name: geofence?.name ?? '',
      coordinates: initialCenter ? formatCoordinates(initialCenter) : '',
      radiusM: geofence?.radiusM ?? DEFAULT_RADIUS_M,
    },
    async ({ coordinates, ...values }) => {
      const center = parseCoordinates(coordinates);
      if (!center) throw new Error('the form was submitted with invalid coordinates');
      await saveGeofence({ ...values, ...center });
    },
  );
  const { control, setError, setValue } = form.methods;
  const [name, coordinates, radiusM] = useWatch({
    control,
    name: ['name', 'coordinates', 'radiusM'],
  });
  const center = parseCoordinates(coordinates);

  function setCenter(newCenter: Coordinates) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('coordinates', formatCoordinates(newCenter), options);
  }

  function submitForm() {
    if (center) form.submit();
    else setError('coordinates', { message: t('geofences.centerInvalid') }, { shouldFocus: true });
  }

  return (
    <FormScreen
      title={t(geofence ? 'geofences.edit' : 'geofences.new')}
      subtitle={phone.seniorName}
      form={{ ...form, submit: submitForm }}
      submitLabel={t('geofences.save')}
      isObsolete={deleteGeofence.isSuccess}
    >
      <TextField
        control={control}
        name="name"
        label={t('geofences.name')}
        hint={t('geofences.nameHint')}
      />
      <Card isEdgeToEdge>
        <CenterPicker geofence={center && { ...center, name, radiusM }} onChange={setCenter} />
        <RadiusField control={control} name="radiusM" />
      </Card>
      {fix && (
        <Button
          variant="outlined"
          icon="person-pin-circle"
          label={t('geofences.useFix')}
          onPress={() => setCenter(fix)}
        />
      )}
      <TextField
        control={control}
        name="coordinates"
        label={t('geofences.coordinates')}
        hint={t('geofences.coordinatesHint')}
      />
      {geofence && (
        <DeleteButton
          label={t('geofences.delete')}
          confirmation={{
            title: t('geofences.deleteTitle', { name: geofence.name }),
            message: t('geofences.deleteMessage', { name: phone.seniorName }),
          }}
          isLoading={deleteGeofence.isPending}
          onConfirm={() => deleteGeofence.mutate(geofence.id)}
        />
      )}
    </FormScreen>
  );
}
