import type { AuditEventListResponse, AuditEventResponse } from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { ACCOUNT_ID } from './account';
import { buildSettings } from './settings';

export function buildAuditEvent(overrides: Partial<AuditEventResponse> = {}): AuditEventResponse {
  return {
    id: 'audit-event-volume',
    actor: { id: ACCOUNT_ID, displayName: 'Maya', photoUrl: null },
    action: 'settingsUpdated',
    subject: null,
    changes: [{ field: 'ringVolume', before: 7, after: 3 }],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function serveAuditEvents(api: InMemoryApiServer, items: AuditEventResponse[]): void {
  api.handleRoute<AuditEventListResponse>('GET /phones/:phoneId/audit-events', () => ({
    items,
    nextCursor: null,
  }));
  api.handleRoute('POST /phones/:phoneId/audit-events/:auditEventId/undo', () => buildSettings());
}
