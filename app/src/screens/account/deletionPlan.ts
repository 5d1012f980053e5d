import type { MemberResponse, PhoneResponse } from '@/api/types';
import { isActiveMember, isLastOwner, type ActiveMember } from '@/screens/caregivers/memberships';

export interface LastOwnerPhone {
  phoneId: string;
  seniorName: string;
  comanagers: ActiveMember[];
}

/** The account id of the phone's new owner; null removes the phone; undefined is not chosen yet. */
export type PhoneChoice = string | null | undefined;

export function listLastOwnerPhones(
  phones: PhoneResponse[],
  members: MemberResponse[],
  accountId: string | undefined,
): LastOwnerPhone[] {
  return phones.flatMap(({ id: phoneId, seniorName }) => {
    const phoneMembers = members.filter((member) => member.phoneId === phoneId);
    if (!isLastOwner(phoneMembers, accountId)) return [];
    const comanagers = phoneMembers
      .filter(isActiveMember)
      .filter(({ role }) => role === 'comanager');
    return [{ phoneId, seniorName, comanagers }];
  });
}

/** Returns null while a phone has no choice, or its chosen owner is no longer a co-manager. */
export function buildDeletionPlan(
  phones: LastOwnerPhone[],
  choicesByPhoneId: Record<string, PhoneChoice>,
) {
  const transfers = [];
  const removals = [];
  for (const { phoneId, seniorName, comanagers } of phones) {
    const choice = choicesByPhoneId[phoneId];
    if (choice === null) {
      removals.push({ phoneId, seniorName });
      continue;
    }
    const newOwner = comanagers.find(({ account }) => account.id === choice)?.account;
    if (!newOwner) return null;
    transfers.push({
      phoneId,
      seniorName,
      newOwnerId: newOwner.id,
      newOwnerName: newOwner.displayName,
    });
  }
  return { transfers, removals };
}
