import { buildCommand } from '@test/resources/location';

import { getLocateResult, getSurroundingArea, isFixStale, type Fix } from './fix';

const FIX: Fix = { lat: 60.1671, lng: 24.9401, accuracyM: 40, locatedAt: '2027-01-08T12:00:00Z' };

test.each([
  ['12:30:00', false],
  ['12:30:01', true],
])('at %s, isFixStale of a fix from 12:00 is %s', (time, isStale) => {
  expect(isFixStale(FIX, Date.parse(`2027-01-08T${time}Z`))).toBe(isStale);
});

test.each([
  ['applied', '11:59:55', 'updated'],
  ['applied', '12:00:30', 'updated'],
  ['applied', '12:05:00', 'noNewerFix'],
  ['failed', '12:00:30', 'failed'],
  ['failed', '11:52:00', 'updated'],
] as const)('with a fix from 12:00, a command %s and sent at %s is %s', (status, time, result) => {
  const command = buildCommand({ status, createdAt: `2027-01-08T${time}Z` });

  expect(getLocateResult(command, FIX)).toBe(result);
});

test('the surrounding area reaches a nearby geofence', () => {
  const area = getSurroundingArea(FIX, { name: 'Home', inside: false, distanceM: 504 });

  expect(area.radiusM).toBe(504);
});

test('the surrounding area ignores a distant geofence', () => {
  const area = getSurroundingArea(FIX, { name: 'Home', inside: false, distanceM: 8000 });

  expect(area).toEqual(getSurroundingArea(FIX, null));
});
