import { buildPhone, TIME_ZONE_OPTIONS } from '@test/resources/phones';

import { describeTimeZone, searchTimeZones } from './timeZoneOptions';

function searchCities(searchText: string): string[] {
  return searchTimeZones(TIME_ZONE_OPTIONS, searchText, buildPhone()).map(({ city }) => city);
}

test("the phone's zone and region are listed first", () => {
  expect(searchCities('')).toEqual(['New York', 'Chicago', 'Lisbon', 'São Paulo']);
});

test.each([
  ['SÃO paulo', 'São Paulo'],
  ['portugal', 'Lisbon'],
])('searching for "%s" finds %s', (searchText, expectedCity) => {
  expect(searchCities(searchText)).toEqual([expectedCity]);
});

test('a zone is described by its city while the options are not loaded', () => {
  expect(describeTimeZone(buildPhone())).toBe('New York');
});
