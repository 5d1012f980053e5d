import { randomUUID } from 'expo-crypto';

import type { AlertListResponse, AlertResponse, ChannelsResponse } from '@/api/types';

import { ApiFailure, type InMemoryApiServer } from '../InMemoryApiServer';
import { ACCOUNT_ID } from './account';
import { selectPage } from './pages';
import { PHONE_ID } from './phones';

export function buildAlert(overrides: Partial<AlertResponse> = {}): AlertResponse {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    phoneId: PHONE_ID,
    seniorName: 'Rose',
    kind: 'emergency',
    createdAt: now,
    occurredAt: now,
    batteryPct: null,
    noCallsDays: null,
    readBy: [],
    acknowledgedBy: null,
    acknowledgedByAccount: null,
    acknowledgedAt: null,
    escalatedAt: null,
    resolvedAt: null,
    ...overrides,
  };
}

export function buildAcknowledgement(id: string, displayName: string): Partial<AlertResponse> {
  return {
    acknowledgedAt: new Date().toISOString(),
    acknowledgedBy: id,
    acknowledgedByAccount: { id, displayName, photoUrl: null },
  };
}

export function serveAlerts(api: InMemoryApiServer, alerts: AlertResponse[]): void {
  function updateAlert(alertId: unknown, changes: Partial<AlertResponse> = {}): AlertResponse {
    const alert = alerts.find(({ id }) => id === alertId);
    if (!alert) throw new ApiFailure(404, { code: 'notFound' });
    return Object.assign(alert, changes, { readBy: [ACCOUNT_ID] });
  }

  api.handleRoute<AlertListResponse>('GET /alerts', ({ params }) =>
    selectPage(
      alerts.filter((alert) => (alert.resolvedAt !== null) === params.resolved),
      params.cursor,
    ),
  );
  api.handleRoute('POST /alerts/read', () => alerts.forEach(({ id }) => updateAlert(id)));
  api.handleRoute('POST /alerts/:alertId/read', ({ params }) => updateAlert(params.alertId));
  api.handleRoute('POST /alerts/:alertId/acknowledge', ({ params }) =>
    updateAlert(params.alertId, buildAcknowledgement(ACCOUNT_ID, 'Maya')),
  );
  api.handleRoute('POST /alerts/:alertId/resolve', ({ params }) =>
    updateAlert(params.alertId, { resolvedAt: new Date().toISOString() }),
  );
}

export function serveChannels(
  api: InMemoryApiServer,
  overrides: Partial<ChannelsResponse> = {},
): void {
  api.handleRoute<ChannelsResponse>('GET /account/channels', () => ({
    push: 'ready',
    sms: 'ready',
    email: 'ready',
    ...overrides,
  }));
  api.handleRoute('POST /account/push-tokens', () => undefined);
  api.handleRoute('POST /account/test-alert', () => undefined);
}
