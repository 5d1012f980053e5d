import type {
  CaregiverPhone,
  PhoneListResponse,
  PhoneResponse,
  PhoneSummaryResponse,
  PhoneUpdateRequest,
  TimeZoneListResponse,
  TimeZoneOption,
} from '@/api/types';
import { isCaregiverPhone } from '@/queries/phoneCache';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { saveVersionedItem } from './versions';

export const PHONE_ID = 'phone-rose';

export const TIME_ZONE_OPTIONS: TimeZoneOption[] = [
  {
    timeZone: 'America/Chicago',
    regionCode: 'US',
    city: 'Chicago',
    country: 'United States',
    utcOffsetMin: -360,
  },
  {
    timeZone: 'Europe/Lisbon',
    regionCode: 'PT',
    city: 'Lisbon',
    country: 'Portugal',
    utcOffsetMin: 0,
  },
  {
    timeZone: 'America/New_York',
    regionCode: 'US',
    city: 'New York',
    country: 'United States',
    utcOffsetMin: -300,
  },
  {
    timeZone: 'America/Sao_Paulo',
    regionCode: 'BR',
    city: 'São Paulo',
    country: 'Brazil',
    utcOffsetMin: -180,
  },
];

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
  api.handleRoute<PhoneResponse, PhoneUpdateRequest>('PUT /phones/:phoneId', ({ params, body }) => {
    const phone = phones.filter(isCaregiverPhone).find(({ id }) => id === params.phoneId);
    return saveVersionedItem(phone, body);
  });
  api.handleRoute('DELETE /phones/:phoneId', ({ params }) => {
    phones = phones.filter(({ id }) => id !== params.phoneId);
  });
  api.handleRoute<TimeZoneListResponse>('GET /time-zones', () => ({ items: TIME_ZONE_OPTIONS }));
  api.handleRoute('GET /phones/:phoneId/summary', () => summary);
  api.handleRoute('POST /phones/:phoneId/sync-retry', () => undefined);
}
