import type { AccountResponse, AccountUpdateRequest, SessionResponse } from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';

export const ACCOUNT_ID = 'account-maya';

export function buildAccount(overrides: Partial<AccountResponse> = {}): AccountResponse {
  return {
    id: ACCOUNT_ID,
    email: 'maya@example.com',
    displayName: 'Maya',
    photoUrl: null,
    phoneNumber: '+12025550111',
    formattedPhoneNumber: '+1 202-555-0111',
    language: 'en',
    emailAlertsEnabled: true,
    hasPassword: true,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function serveAccount(api: InMemoryApiServer, account: AccountResponse): void {
  api.handleRoute('GET /account', () => account);
  api.handleRoute<AccountResponse, AccountUpdateRequest>('PUT /account', ({ body }) =>
    Object.assign(account, body),
  );
  api.handleRoute('DELETE /account', () => undefined);
  api.handleRoute('PUT /account/password', () => undefined);
  api.handleRoute('POST /auth/code', () => undefined);
  api.handleRoute('POST /auth/logout-all', () => undefined);
  api.handleRoute('POST /auth/logout', () => undefined);
  for (const action of ['login', 'register', 'password-reset', 'refresh']) {
    api.handleRoute<SessionResponse>(`POST /auth/${action}`, () => ({
      token: 'new-token',
      account,
    }));
  }
}
