import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/forms/FieldError';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { PermissionBanner } from '@/screens/common/PermissionBanner';
import { UploadStatus } from '@/screens/common/UploadStatus';

import { ClipPlayer } from './ClipPlayer';
import { RecordingMeter } from './RecordingMeter';
import type { ClipField } from './useClipField';
import { useClipRecorder } from './useClipRecorder';

interface RecordingFieldProps {
  clip: ClipField;
  onRecordingChange: (isRecording: boolean) => void;
}

/** Uploads a clip as soon as it is recorded. */
export function RecordingField({ clip, onRecordingChange }: RecordingFieldProps) {
  const { t } = useTranslation();
  const { upload, progress, uploadClip } = clip;
  const recorder = useClipRecorder(uploadClip);
  const isRecording = recorder.phase !== 'idle';

  useEffect(() => {
    onRecordingChange(isRecording);
    return () => onRecordingChange(false);
  }, [isRecording, onRecordingChange]);

  function renderClipState() {
    if (recorder.phase === 'recording' || recorder.phase === 'stopping') {
      return <RecordingMeter durationSec={recorder.durationSec} levelsDb={recorder.levelsDb} />;
    }
    if (upload.isPending || upload.isError) {
      return <UploadStatus upload={upload} progress={progress} onRetry={uploadClip} />;
    }
    if (clip.url !== null && !isRecording) {
      return <ClipPlayer url={clip.url} durationSec={clip.durationSec} />;
    }
    return <Text color="textMuted">{t('reminders.recordHint')}</Text>;
  }

  const errorMessages = {
    empty: t('errors.audioEmpty'),
    unavailable: t('reminders.recordFailed'),
    permissionRefused: clip.errorMessage,
  };

  return (
    <Column gap="md">
      <Column gap="sm" justify="center" style={styles.clipState}>
        {renderClipState()}
      </Column>
      {recorder.failure === 'permissionRefused' && <PermissionBanner name="microphone" />}
      <FieldError
        message={recorder.failure ? errorMessages[recorder.failure] : clip.errorMessage}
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
          label={t(clip.url === null ? 'reminders.record' : 'reminders.recordAgain')}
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
