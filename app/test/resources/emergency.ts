import type { EmergencyCaregiver, EmergencyResponse, EmergencyUpdateRequest } from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { ACCOUNT_ID } from './account';
import { PHONE_ID } from './phones';
import { saveVersionedItem } from './versions';

export const DANIEL_ID = 'account-daniel';

export function buildEmergencyCaregiver(
  overrides: Partial<EmergencyCaregiver> = {},
): EmergencyCaregiver {
  return {
    id: ACCOUNT_ID,
    displayName: 'Maya',
    photoUrl: null,
    channels: ['push', 'sms', 'email'],
    hasPhoneNumber: true,
    ...overrides,
  };
}

/** Maya and Daniel are both notified. Only Maya has a phone number. */
export function buildEmergencyConfig(
  overrides: Partial<EmergencyResponse> = {},
): EmergencyResponse {
  return {
    phoneId: PHONE_ID,
    version: 1,
    syncStatus: 'applied',
    mode: 'normal',
    maxRepeatPerHour: 3,
    notifyAccountIds: [DANIEL_ID, ACCOUNT_ID],
    subscriptionActive: false,
    subscriptionNumber: null,
    isReviewed: true,
    caregivers: [
      buildEmergencyCaregiver(),
      buildEmergencyCaregiver({
        id: DANIEL_ID,
        displayName: 'Daniel',
        channels: ['email'],
        hasPhoneNumber: false,
      }),
    ],
    ...overrides,
  };
}

export function serveEmergencyConfig(api: InMemoryApiServer, config: EmergencyResponse): void {
  api.handleRoute('GET /phones/:phoneId/emergency', () => config);
  api.handleRoute<EmergencyResponse, EmergencyUpdateRequest>(
    'PUT /phones/:phoneId/emergency',
    ({ body }) => saveVersionedItem(config, body),
  );
}
