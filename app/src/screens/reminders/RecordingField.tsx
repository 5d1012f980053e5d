import { useEffect } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/forms/FieldError';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useUploadMedia } from '@/queries/media';
import { PermissionBanner } from '@/screens/common/PermissionBanner';
import { UploadStatus } from '@/screens/common/UploadStatus';

import { ClipPlayer } from './ClipPlayer';
import { RecordingMeter } from './RecordingMeter';
import type { ReminderValues } from './reminderValues';
import { useClipRecorder } from './useClipRecorder';

export interface RecordingFieldProps {
  control: Control<ReminderValues>;
  /** The duration of the clip that the reminder was saved with. */
  storedDurationSec: number | null;
  onRecordingChange: (isRecording: boolean) => void;
}

/** Uploads a clip as soon as it is recorded. The value of `audioUrl` is its media URL. */
export function RecordingField({
  control,
  storedDurationSec,
  onRecordingChange,
}: RecordingFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'audioUrl' });
  const { upload, progress } = useUploadMedia(useCurrentPhone().id);
  const recorder = useClipRecorder(uploadClip);
  const isRecording = recorder.phase !== 'idle';

  useEffect(() => {
    onRecordingChange(isRecording);
    return () => onRecordingChange(false);
  }, [isRecording, onRecordingChange]);

  function uploadClip(uri: string) {
    // Saving after a failed upload must not keep the clip that the user meant to replace.
    field.onChange(null);
    upload.mutate(uri, { onSuccess: ({ url }) => field.onChange(url) });
  }

  function renderClipState() {
    if (recorder.phase === 'recording' || recorder.phase === 'stopping') {
      return <RecordingMeter durationSec={recorder.durationSec} levelsDb={recorder.levelsDb} />;
    }
    if (upload.isPending || upload.isError) {
      return <UploadStatus upload={upload} progress={progress} onRetry={uploadClip} />;
    }
    if (field.value !== null && !isRecording) {
      const durationSec = upload.data?.durationSec ?? storedDurationSec ?? 0;
      return <ClipPlayer url={field.value} durationSec={durationSec} />;
    }
    return <Text color="textMuted">{t('reminders.recordHint')}</Text>;
  }

  const errorMessages = {
    empty: t('errors.audioEmpty'),
    unavailable: t('reminders.recordFailed'),
    permissionRefused: fieldState.error?.message,
  };

  return (
    <Column gap="md">
      <Column gap="sm" justify="center" style={styles.clipState}>
        {renderClipState()}
      </Column>
      {recorder.failure === 'permissionRefused' && <PermissionBanner name="microphone" />}
      <FieldError
        message={recorder.failure ? errorMessages[recorder.failure] : fieldState.error?.message}
      />
      {recorder.phase === 'recording' ? (
        <Button
          tone="danger"
          icon="stop"
          label={t('reminders.stopRecording')}
          onPress={() => void recorder.stopRecording()}
        />
      ) : (
        <Button
          variant="outlined"
          icon="mic"
          label={t(field.value === null ? 'reminders.record' : 'reminders.recordAgain')}
          isLoading={isRecording}
          disabled={upload.isPending}
          onPress={() => void recorder.startRecording()}
        />
      )}
    </Column>
  );
}

// One height for every state keeps the button under the finger.
const styles = StyleSheet.create({ clipState: { minHeight: 64 } });
