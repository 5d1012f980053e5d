import type { SettingsResponse, SettingsUpdateRequest } from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { PHONE_ID } from './phones';
import { saveVersionedItem } from './versions';

export const SUSPENSION_DEADLINE = '2099-01-01T17:41:00-05:00';

export function buildSettings(overrides: Partial<SettingsResponse> = {}): SettingsResponse {
  return {
    phoneId: PHONE_ID,
    version: 1,
    syncStatus: 'applied',
    pendingFields: [],
    screeningSuspendedUntil: null,
    blockUnknown: false,
    quietStart: null,
    quietEnd: null,
    quietAllowContacts: false,
    quietHoursApplyToOutgoing: false,
    repeatLimit: 0,
    repeatWindowMin: 10,
    repeatLimitAppliesToOutgoing: false,
    rejectedCallMessage: 'Everything is all right.',
    autoAnswer: false,
    autoAnswerVideo: false,
    autoAnswerDelaySec: 5,
    speaker: false,
    autoLockSec: 120,
    darkMode: false,
    largeText: false,
    highContrast: false,
    tremorMode: false,
    ringtone: 'classic',
    ringVolume: 7,
    announceCharging: false,
    announceCaller: false,
    lowBatteryPct: 20,
    lowBatterySms: true,
    noCallsDays: 3,
    featuresOff: [],
    ...overrides,
  };
}

export function serveSettings(api: InMemoryApiServer, settings: SettingsResponse): void {
  api.handleRoute('GET /phones/:phoneId/settings', () => settings);
  api.handleRoute<SettingsResponse, SettingsUpdateRequest>(
    'PUT /phones/:phoneId/settings',
    ({ body }) => saveVersionedItem(settings, body),
  );
  api.handleRoute('PUT /phones/:phoneId/screening-suspension', () =>
    Object.assign(settings, { screeningSuspendedUntil: SUSPENSION_DEADLINE }),
  );
  api.handleRoute('DELETE /phones/:phoneId/screening-suspension', () =>
    Object.assign(settings, { screeningSuspendedUntil: null }),
  );
}
