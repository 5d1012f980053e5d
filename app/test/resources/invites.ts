import dayjs from 'dayjs';

import type { InviteListResponse, InviteResponse } from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { PHONE_ID } from './phones';

export function createExpiryTime(): string {
  return dayjs().add(7, 'day').toISOString();
}

export function buildReceivedInvite(overrides: Partial<InviteResponse> = {}): InviteResponse {
  return {
    id: 'invite-rose',
    phoneId: PHONE_ID,
    seniorName: 'Rose',
    inviterName: 'Daniel',
    role: 'comanager',
    inviteExpiresAt: createExpiryTime(),
    ...overrides,
  };
}

export function serveReceivedInvites(api: InMemoryApiServer, invites: InviteResponse[]): void {
  api.handleRoute<InviteListResponse>('GET /invites', () => ({ items: invites }));
  api.handleRoute('POST /invites/:inviteId/decline', ({ params }) => {
    invites = invites.filter(({ id }) => id !== params.inviteId);
  });
}
