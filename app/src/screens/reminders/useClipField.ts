import { useController, type Control } from 'react-hook-form';

import { useCurrentPhone } from '@/providers/PhoneScope';
import { useUploadMedia } from '@/queries/media';

import type { ReminderValues } from './reminderValues';

export type ClipField = ReturnType<typeof useClipField>;

/** The form's `audioUrl`, and the upload that replaces it. */
export function useClipField(control: Control<ReminderValues>, storedDurationSec: number | null) {
  const { field, fieldState } = useController({ control, name: 'audioUrl' });
  const { upload, progress } = useUploadMedia(useCurrentPhone().id);

  function uploadClip(uri: string) {
    // Saving after a failed upload must not keep the clip that the user meant to replace.
    field.onChange(null);
    upload.mutate(uri, { onSuccess: ({ url }) => field.onChange(url) });
  }

  return {
    url: field.value,
    durationSec: upload.data?.durationSec ?? storedDurationSec ?? 0,
    errorMessage: fieldState.error?.message,
    upload,
    progress,
    uploadClip,
  };
}
