import { useTranslation } from 'react-i18next';

import type { SyncStatus } from '@/api/types';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';

import { Badge } from './Badge';

/** Marks an item that the managed phone has not applied. */
export function SyncBadge({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  useChangeAnnouncement(t(`sync.${status}`));
  if (status === 'applied') return null;
  if (status === 'failed') return <Badge tone="danger" icon="error" label={t('sync.failed')} />;
  return <Badge tone="warning" icon="schedule" label={t('sync.pending')} />;
}
