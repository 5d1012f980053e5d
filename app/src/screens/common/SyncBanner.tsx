import { useTranslation } from 'react-i18next';

import type { SyncStatus } from '@/api/types';
import { Banner } from '@/components/Banner';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useRetrySync } from '@/queries/phones';

/** Offers Retry when the managed phone could not apply the latest edits. */
export function SyncBanner({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const retrySync = useRetrySync(phone.id);
  if (status !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      icon="sync-problem"
      title={t('sync.failedTitle')}
      message={t('sync.failedMessage', { name: phone.seniorName })}
      action={{
        label: t('common.retry'),
        onPress: retrySync.mutate,
        isLoading: retrySync.isPending,
        requiresConnection: true,
      }}
    />
  );
}
