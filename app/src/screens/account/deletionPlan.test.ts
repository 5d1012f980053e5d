import type { MemberResponse } from '@/api/types';
import { ACCOUNT_ID } from '@test/resources/account';
import { buildMember, buildSentInvite } from '@test/resources/members';
import { buildPhone, PHONE_ID } from '@test/resources/phones';

import { buildDeletionPlan, listLastOwnerPhones } from './deletionPlan';

function listPhonesSharedWith(...otherMembers: MemberResponse[]) {
  return listLastOwnerPhones(
    [buildPhone()],
    [buildMember('Maya', 'owner'), ...otherMembers],
    ACCOUNT_ID,
  );
}

test('a phone with a second owner needs no choice', () => {
  expect(listPhonesSharedWith(buildMember('Daniel', 'owner'))).toEqual([]);
});

test('video callers and invites are not offered as owners', () => {
  const [phone] = listPhonesSharedWith(buildMember('Leo', 'contact'), buildSentInvite());

  expect(phone?.comanagers).toEqual([]);
});

test('a phone is never removed by default', () => {
  expect(buildDeletionPlan(listPhonesSharedWith(), {})).toBeNull();
});

test('there is no plan once the chosen owner has left', () => {
  expect(buildDeletionPlan(listPhonesSharedWith(), { [PHONE_ID]: 'account-daniel' })).toBeNull();
});
