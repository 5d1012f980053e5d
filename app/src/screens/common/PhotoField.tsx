import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/forms/FieldError';
import { GradientPanel } from '@/components/GradientPanel';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { useUploadMedia } from '@/queries/media';
import { usePermission } from '@/queries/permissions';
import { useServices } from '@/services';
import { radius } from '@/styles/metrics';

import { PermissionBanner } from './PermissionBanner';
import { pickPhoto, type PhotoSource } from './pickPhoto';
import { UploadStatus } from './UploadStatus';

const PHOTO_SIZE = 120;

interface PhotoFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  /** The phone that the photo belongs to; null for the account's own. */
  phoneId: string | null;
}

/** Uploads a photo as soon as it is chosen. The field's value is its media URL. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  phoneId,
}: PhotoFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { files } = useServices();
  const camera = usePermission('camera');
  const { upload, progress } = useUploadMedia(phoneId);
  const [pickFailure, setPickFailure] = useState<'cameraRefused' | 'unreadable' | null>(null);
  const photoUrl: string | null = field.value;

  function uploadPhoto(uri: string) {
    upload.mutate(uri, { onSuccess: ({ url }) => field.onChange(url) });
  }

  async function choosePhoto(source: PhotoSource) {
    setPickFailure(null);
    if (source === 'camera' && !(await camera.requestPermission())) {
      setPickFailure('cameraRefused');
      return;
    }
    try {
      const uri = await pickPhoto(source, files);
      if (uri) uploadPhoto(uri);
    } catch {
      upload.reset();
      setPickFailure('unreadable');
    }
  }

  return (
    <Column gap="sm">
      <Row gap="xl" wrap>
        {photoUrl ? (
          <Avatar name="" photoUrl={photoUrl} size={PHOTO_SIZE} />
        ) : (
          <GradientPanel style={styles.placeholder}>
            <Icon name="person" color="primary" size={64} />
          </GradientPanel>
        )}
        <Column align="flex-start">
          <Button
            variant="text"
            icon="photo-library"
            label={t('photo.choose')}
            requiresConnection
            onPress={() => void choosePhoto('library')}
          />
          <Button
            variant="text"
            icon="photo-camera"
            label={t('photo.take')}
            requiresConnection
            onPress={() => void choosePhoto('camera')}
          />
          {photoUrl !== null && (
            <Button
              variant="text"
              tone="neutral"
              icon="hide-image"
              label={t('photo.remove')}
              onPress={() => field.onChange(null)}
            />
          )}
        </Column>
      </Row>
      {pickFailure === 'cameraRefused' && <PermissionBanner name="camera" />}
      <UploadStatus upload={upload} progress={progress} onRetry={uploadPhoto} />
      <FieldError
        message={
          pickFailure === 'unreadable' ? t('errors.photoCorrupt') : fieldState.error?.message
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.pill },
});
