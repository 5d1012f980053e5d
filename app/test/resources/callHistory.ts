import { randomUUID } from 'expo-crypto';

import type { ActivityResponse, CallListResponse, CallResponse } from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { selectPage } from './pages';
import { PHONE_ID } from './phones';

export function buildCall(overrides: Partial<CallResponse> = {}): CallResponse {
  return {
    id: randomUUID(),
    phoneId: PHONE_ID,
    direction: 'in',
    number: '+12025550148',
    formattedNumber: '(202) 555-0148',
    contactId: null,
    name: null,
    photoUrl: null,
    video: false,
    startedAt: '2020-03-02T13:32:00-05:00',
    durationSec: 0,
    outcome: 'answered',
    action: 'connect',
    screeningReason: null,
    putThrough: true,
    ...overrides,
  };
}

export function serveCalls(api: InMemoryApiServer, calls: CallResponse[]): void {
  api.handleRoute<CallListResponse>('GET /phones/:phoneId/calls', ({ params }) =>
    selectPage(
      calls.filter((call) => !params.outcome || call.outcome === params.outcome),
      params.cursor,
    ),
  );
}

/** Serves 2 calls on each requested day, from January 1, 2027. */
export function serveActivity(
  api: InMemoryApiServer,
  overrides: Partial<ActivityResponse> = {},
): void {
  api.handleRoute<ActivityResponse>('GET /phones/:phoneId/activity', ({ params }) => {
    const dayCount = Number(params.days);
    return {
      items: Array.from({ length: dayCount }, (_, index) => ({
        date: `2027-01-${String(index + 1).padStart(2, '0')}`,
        count: 2,
      })),
      callCount: 2 * dayCount,
      previousCallCount: 10,
      totalDurationSec: 600,
      partnerCount: 0,
      topPartners: [],
      nightCallCount: 0,
      ...overrides,
    };
  });
}
