import type { ReminderListResponse } from '@/api/types';
import { Column } from '@/components/Stack';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncBanner } from '@/screens/common/SyncBanner';
import { spacing } from '@/styles/metrics';

/** Shows a failed sync, or a pending deletion, which has no note to carry its badge. */
export function ReminderSyncNotice({ items, syncStatus }: ReminderListResponse) {
  const hasPendingItem = items.some((reminder) => reminder.syncStatus === 'pending');
  if (syncStatus === 'applied' || (syncStatus === 'pending' && hasPendingItem)) return null;
  return (
    <Column style={{ paddingBottom: spacing.md }}>
      {syncStatus === 'failed' ? <SyncBanner status="failed" /> : <SyncBadge status="pending" />}
    </Column>
  );
}
