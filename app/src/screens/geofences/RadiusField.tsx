import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/forms/FieldError';
import { SliderRow } from '@/components/SliderRow';
import { Column } from '@/components/Stack';
import { spacing } from '@/styles/metrics';
import { formatDistance } from '@/utils/formatDistance';

/** The steps widen, so that one slider serves both a house and a town. */
const RADIUS_STEPS_M = [50, 75, 100, 150, 200, 300, 500, 750, 1000, 1500, 2000, 3000, 5000, 10_000];

interface RadiusFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
}

export function RadiusField<Values extends FieldValues>({
  control,
  name,
}: RadiusFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Column style={{ padding: spacing.lg, paddingTop: 0 }}>
      <SliderRow
        label={t('geofences.radius')}
        valueText={formatDistance(value)}
        value={RADIUS_STEPS_M.findIndex((stepM) => stepM >= value)}
        min={0}
        max={RADIUS_STEPS_M.length - 1}
        onChange={(stepIndex) => onChange(RADIUS_STEPS_M[stepIndex])}
      />
      <FieldError message={error?.message} />
    </Column>
  );
}
