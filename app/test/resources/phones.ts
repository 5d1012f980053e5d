import type {
  CaregiverPhone,
  PhoneListResponse,
  PhoneResponse,
  PhoneSummaryResponse,
} from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';

export const PHONE_ID = 'phone-rose';

export function buildPhone(overrides: Partial<CaregiverPhone> = {}): CaregiverPhone {
  const now = new Date();
  return {
    id: PHONE_ID,
    role: 'owner',
    seniorName: 'Rose',
    photoUrl: null,
    version: 1,
    number: '+12025550100',
    formattedNumber: '(202) 555-0100',
    timeZone: 'America/New_York',
    utcOffsetMin: -now.getTimezoneOffset(),
    regionCode: 'US',
    online: true,
    lastSeenAt: now.toISOString(),
    batteryPct: 78,
    charging: false,
    networkType: '4g',
    signalBars: 3,
    lat: 60.1671,
    lng: 24.9401,
    accuracyM: 40,
    locatedAt: now.toISOString(),
    nearestGeofence: null,
    settingsVersion: 1,
    lowBatteryPct: 20,
    callsToday: 4,
    activeAlertCount: 0,
    activeAlertKinds: [],
    screeningSuspendedUntil: null,
    emergencyCallbackUntil: null,
    ...overrides,
  };
}

export function buildSummary(overrides: Partial<PhoneSummaryResponse> = {}): PhoneSummaryResponse {
  return {
    contactCount: 5,
    nextReminderAt: null,
    missedCallsToday: 0,
    callsThisWeek: 27,
    settingsSyncStatus: 'applied',
    videoCallsEnabled: true,
    emergencyMode: 'normal',
    isEmergencyReviewed: true,
    caregiverCount: 2,
    hasInvitedMember: true,
    ...overrides,
  };
}

export function servePhones(
  api: InMemoryApiServer,
  phones: PhoneResponse[],
  summary = buildSummary(),
): void {
  api.handleRoute<PhoneListResponse>('GET /phones', () => ({ items: phones }));
  api.handleRoute('GET /phones/:phoneId/summary', () => summary);
  api.handleRoute('POST /phones/:phoneId/sync-retry', () => undefined);
}
