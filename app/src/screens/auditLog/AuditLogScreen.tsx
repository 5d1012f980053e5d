import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedSectionList } from '@/components/PagedSectionList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useAuditEvents } from '@/queries/auditEvents';
import { formatDay } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';

import { AuditEventRow } from './AuditEventRow';
import { findUndoableEventIds } from './undoableEvents';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { id: phoneId, seniorName: name } = useCurrentPhone();
  const eventsQuery = useAuditEvents(phoneId);
  const today = toWallClock(useNow(60_000));
  const undoableIds = findUndoableEventIds(eventsQuery.data ?? []);
  return (
    <ScreenFrame title={t('auditLog.title')} subtitle={name} query={eventsQuery}>
      <PagedSectionList
        query={eventsQuery}
        getSectionTitle={(event) => formatDay(toWallClock(event.createdAt), today)}
        renderRow={(event) => <AuditEventRow event={event} canUndo={undoableIds.has(event.id)} />}
        emptyState={
          <EmptyState
            icon="manage-history"
            title={t('auditLog.emptyTitle')}
            message={t('auditLog.emptyMessage', { name })}
          />
        }
      />
    </ScreenFrame>
  );
}
