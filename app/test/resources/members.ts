import type {
  InviteRequest,
  MemberListResponse,
  MemberResponse,
  MemberUpdateRequest,
  Role,
} from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { createExpiryTime } from './invites';
import { PHONE_ID } from './phones';

/** The member named Maya is the signed-in account. */
export function buildMember(displayName: string, role: Role, phoneId = PHONE_ID): MemberResponse {
  const slug = displayName.toLowerCase();
  const accountId = `account-${slug}`;
  return {
    id: `member-${slug}`,
    phoneId,
    accountId,
    account: { id: accountId, displayName, photoUrl: null },
    role,
    status: 'active',
    contactId: null,
    inviteEmail: `${slug}@example.com`,
    inviteExpiresAt: null,
  };
}

export function buildSentInvite(overrides: Partial<MemberResponse> = {}): MemberResponse {
  return {
    ...buildMember('June', 'comanager'),
    accountId: null,
    account: null,
    status: 'invited',
    inviteExpiresAt: createExpiryTime(),
    ...overrides,
  };
}

export function serveMembers(api: InMemoryApiServer, members: MemberResponse[]): void {
  api.handleRoute<MemberListResponse>('GET /phones/:phoneId/members', ({ params }) => ({
    items: members.filter(({ phoneId }) => phoneId === params.phoneId),
  }));
  api.handleRoute<void, MemberUpdateRequest>(
    'PUT /phones/:phoneId/members/:accountId',
    ({ params, body }) => {
      members = members.map((member) =>
        member.accountId === params.accountId ? { ...member, ...body } : member,
      );
    },
  );
  api.handleRoute('DELETE /phones/:phoneId/members/:accountId', ({ params }) => {
    members = members.filter(({ accountId }) => accountId !== params.accountId);
  });
  api.handleRoute<MemberResponse, InviteRequest>('POST /phones/:phoneId/invites', ({ body }) => {
    const { email, ...values } = body;
    const invite = buildSentInvite({ ...values, id: `invite-${email}`, inviteEmail: email });
    members.push(invite);
    return invite;
  });
  api.handleRoute('POST /phones/:phoneId/invites/:inviteId/resend', ({ params }) => {
    members = members.map((member) =>
      member.id === params.inviteId ? { ...member, inviteExpiresAt: createExpiryTime() } : member,
    );
  });
  api.handleRoute('DELETE /phones/:phoneId/invites/:inviteId', ({ params }) => {
    members = members.filter(({ id }) => id !== params.inviteId);
  });
}
