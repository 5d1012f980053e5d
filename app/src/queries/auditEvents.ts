import { listAuditEvents } from '@/api/generated/audit';

import { queryKeys } from './keys';
import { usePagedQuery } from './pagination';

export function useAuditEvents(phoneId: string) {
  return usePagedQuery(queryKeys.phoneResource(phoneId, 'auditEvents'), (cursor) =>
    listAuditEvents(phoneId, { cursor }),
  );
}
