import type { ListedNumberResponse, ListType } from '@/api/types';
import { buildCall } from '@test/resources/callHistory';
import { buildContact } from '@test/resources/contacts';

import { getDecidingSetting, listCorrections } from './corrections';

const { id: contactId } = buildContact();

function buildListedNumber(listType: ListType): ListedNumberResponse {
  return {
    id: 'listed-number',
    number: '+12025550148',
    formattedNumber: '(202) 555-0148',
    listType,
    label: null,
    syncStatus: 'applied',
  };
}

function listKinds(...parameters: Parameters<typeof listCorrections>) {
  return listCorrections(...parameters).map(({ kind }) => kind);
}

test('a number blocked as unknown can be allowlisted', () => {
  const call = buildCall({ outcome: 'blocked', screeningReason: 'unknownCaller' });
  expect(listKinds(call, [], [])).toEqual(['allowNumber', 'addContact', 'blockNumber']);
});

test('an allowlisted number is not offered the allowlist again', () => {
  const call = buildCall({ outcome: 'blocked', screeningReason: 'unknownCaller' });
  expect(listKinds(call, [], [buildListedNumber('allowlist')])).not.toContain('allowNumber');
});

test('a number held by quiet hours is not offered the allowlist', () => {
  const call = buildCall({ outcome: 'quiet', screeningReason: 'quietHours' });
  expect(listKinds(call, [], [])).not.toContain('allowNumber');
});

test.each(['quiet', 'repeatLimited'] as const)(
  'a contact with outcome=%s can be exempted',
  (outcome) => {
    expect(listKinds(buildCall({ contactId, outcome }), [buildContact()], [])).toContain(
      'exemptContact',
    );
  },
);

test('an exempt contact is not offered the exemption again', () => {
  const contact = buildContact({ screeningExempt: true });
  expect(listKinds(buildCall({ contactId, outcome: 'quiet' }), [contact], [])).toEqual([
    'blockContact',
  ]);
});

test('a blocked contact can only be unblocked', () => {
  const contact = buildContact({ blocked: true });
  expect(listKinds(buildCall({ contactId }), [contact], [])).toEqual(['unblockContact']);
});

test("a contact's number on the blocklist is unblocked there", () => {
  const kinds = listKinds(
    buildCall({ contactId }),
    [buildContact()],
    [buildListedNumber('blocklist')],
  );
  expect(kinds).toEqual(['unblockNumber']);
});

test('a short code can be blocked but cannot become a contact', () => {
  expect(listKinds(buildCall({ number: '7726' }), [], [])).toEqual(['blockNumber']);
});

test.each([
  ['an emergency number', buildCall({ number: '911', screeningReason: 'emergencyNumber' })],
  ['a withheld number', buildCall({ number: null })],
  ["a caregiver's video call", buildCall({ video: true })],
])('%s has no corrections', (_name, call) => {
  expect(listKinds(call, [], [])).toEqual([]);
});

test.each([
  ['blockUnknown', buildCall({ outcome: 'blocked', screeningReason: 'unknownCaller' })],
  ['quietStart', buildCall({ outcome: 'quiet' })],
  ['repeatLimitAppliesToOutgoing', buildCall({ outcome: 'repeatLimited', direction: 'out' })],
  ['autoAnswer', buildCall({ outcome: 'autoAnswered' })],
  [undefined, buildCall({ outcome: 'blocked', screeningReason: 'blockedNumber' })],
])('getDecidingSetting returns %s', (expectedField, call) => {
  expect(getDecidingSetting(call)).toBe(expectedField);
});
