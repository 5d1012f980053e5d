import { countRemainingDays } from './memberships';

test.each([
  ['2027-01-15T12:00:05Z', 7],
  ['2027-01-08T12:01:00Z', 1],
  ['2027-01-08T12:00:00Z', 0],
])('an invite with expiresAt=%s has %i days remaining', (expiresAt, expectedDays) => {
  expect(countRemainingDays(expiresAt, Date.parse('2027-01-08T12:00:00Z'))).toBe(expectedDays);
});
