import { useTranslation } from 'react-i18next';

import { getErrorResponse, hasErrorCode } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { ProgressBar } from '@/components/ProgressBar';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { describeError } from '@/localization/errorMessages';
import type { useUploadMedia } from '@/queries/media';

type UploadStatusProps = ReturnType<typeof useUploadMedia> & { onRetry: (uri: string) => void };

/** The progress of an upload, or the cause of its failure, with Retry if that can help. */
export function UploadStatus({ upload, progress, onRetry }: UploadStatusProps) {
  const { t } = useTranslation();
  if (upload.isPending) {
    return (
      <Column gap="xs">
        <Text aria-hidden variant="detail" color="textMuted">
          {t('upload.inProgress')}
        </Text>
        <ProgressBar fraction={progress} accessibilityLabel={t('upload.inProgress')} />
      </Column>
    );
  }
  if (!upload.isError) return null;
  const retryAction = { label: t('common.retry'), onPress: () => onRetry(upload.variables) };
  return (
    <Banner
      tone="danger"
      icon="error"
      title={t('upload.failed')}
      message={describeError(upload.error)}
      action={isFileRejected(upload.error) ? undefined : retryAction}
    />
  );
}

function isFileRejected(error: unknown): boolean {
  return (
    hasErrorCode(error, 'payloadTooLarge') || getErrorResponse(error)?.fields?.file !== undefined
  );
}
