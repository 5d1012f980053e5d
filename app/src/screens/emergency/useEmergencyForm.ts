import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import type { EmergencyResponse, EmergencyUpdateRequest } from '@/api/types';
import { useApiForm } from '@/hooks/useApiForm';
import { useUpdateEmergencyConfig } from '@/queries/emergency';

/** The form follows `config` until its first change, so that it never states outdated choices. */
export function useEmergencyForm(config: EmergencyResponse) {
  const updateConfig = useUpdateEmergencyConfig(config.phoneId);
  const form = useApiForm(selectFormValues(config), (values) =>
    updateConfig.mutateAsync({
      ...values,
      // A caregiver who was removed during the edit has no switch left to turn off.
      notifyAccountIds: values.notifyAccountIds.filter((accountId) =>
        config.caregivers.some(({ id }) => id === accountId),
      ),
    }),
  );
  const { control, getValues, reset } = form.methods;
  const { isDirty } = useFormState({ control });

  useEffect(() => {
    if (!isDirty && getValues('version') !== config.version) reset(selectFormValues(config));
  }, [config, isDirty, getValues, reset]);

  return { form, hasConflict: hasErrorCode(updateConfig.error, 'versionConflict') };
}

function selectFormValues(config: EmergencyResponse): EmergencyUpdateRequest {
  const { version, mode, maxRepeatPerHour, notifyAccountIds } = config;
  return { version, mode, maxRepeatPerHour, notifyAccountIds };
}
