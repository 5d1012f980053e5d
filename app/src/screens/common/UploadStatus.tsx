import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ProgressBar } from '@/components/ProgressBar';
import { describeError } from '@/localization/errorMessages';
import type { useUploadMedia } from '@/queries/media';

type UploadStatusProps = ReturnType<typeof useUploadMedia> & { onRetry: (uri: string) => void };

/** The progress of an upload, or the cause of its failure with Retry. */
export function UploadStatus({ upload, progress, onRetry }: UploadStatusProps) {
  const { t } = useTranslation();
  if (upload.isPending)
    return <ProgressBar fraction={progress} accessibilityLabel={t('upload.inProgress')} />;
  if (!upload.isError) return null;
  return (
    <Banner
      tone="danger"
      icon="error"
      title={t('upload.failed')}
      message={describeError(upload.error)}
      action={{ label: t('common.retry'), onPress: () => onRetry(upload.variables) }}
    />
  );
}
