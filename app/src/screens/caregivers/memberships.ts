import type { AccountSummary, MemberResponse } from '@/api/types';

const DAY_MS = 24 * 60 * 60 * 1000;

export type ActiveMember = MemberResponse & { account: AccountSummary };

export function isActiveMember(member: MemberResponse): member is ActiveMember {
  return member.account !== null;
}

/** `members` are those of one phone. */
export function isLastOwner(members: MemberResponse[], accountId: string | undefined): boolean {
  const owners = members.filter(({ role }) => role === 'owner');
  return owners.length === 1 && owners[0]?.accountId === accountId;
}

/** Rounds to the nearest day, but returns 0 only once `expiresAt` has passed. */
export function countRemainingDays(expiresAt: string | null, now: number): number {
  const remainingMs = expiresAt === null ? 0 : Date.parse(expiresAt) - now;
  return remainingMs <= 0 ? 0 : Math.max(1, Math.round(remainingMs / DAY_MS));
}
