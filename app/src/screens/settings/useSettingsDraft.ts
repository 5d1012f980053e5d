import { useState } from 'react';

import { getErrorResponse, hasErrorCode } from '@/api/errors';
import type { SettingsResponse } from '@/api/types';
import { describeError } from '@/localization/errorMessages';
import { useUpdateSettings, type SettingsChanges } from '@/queries/settings';

/**
 * Collects changes to the `settings` of the first render, so that a save conflicts with any edit
 * made since by another caregiver. After a conflict the changes move onto the reloaded settings.
 */
export function useSettingsDraft(settings: SettingsResponse, onSaved: () => void) {
  const updateSettings = useUpdateSettings(settings.phoneId, { hasInlineErrors: true });
  const [base, setBase] = useState(settings);
  const [changes, setChanges] = useState<SettingsChanges>({});
  const { error } = updateSettings;
  const hasConflict = hasErrorCode(error, 'versionConflict');
  const isQuietEndInvalid = getErrorResponse(error)?.fields?.quietEnd !== undefined;
  if (hasConflict && base.version !== settings.version) setBase(settings);

  const changedFields = Object.keys(changes) as (keyof SettingsChanges)[];
  const isDirty = changedFields.some((field) => changes[field] !== base[field]);

  function applyChanges(newChanges: SettingsChanges) {
    if (isQuietEndInvalid) updateSettings.reset();
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
  }

  function saveChanges() {
    if (!isDirty && base.version === settings.version) onSaved();
    else updateSettings.mutate({ base, changes }, { onSuccess: onSaved });
  }

  return {
    values: { ...base, ...changes },
    isDirty,
    isSaving: updateSettings.isPending,
    errorMessage: error && !isQuietEndInvalid ? describeError(error) : null,
    quietEndError: isQuietEndInvalid ? describeError(error) : undefined,
    hasConflict,
    applyChanges,
    saveChanges,
  };
}
