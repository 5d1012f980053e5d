import { getLocales } from 'expo-localization';

import { formatDistance } from './formatDistance';

test.each([
  ['metric', 1, '5 m'],
  ['metric', 41, '40 m'],
  ['metric', 504, '500 m'],
  ['metric', 998, '1 km'],
  ['metric', 1240, '1.2 km'],
  ['metric', 3_362_400, '3,362 km'],
  ['us', 40, '130 ft'],
  ['us', 504, '0.3 mi'],
  ['uk', 504, '550 yd'],
  ['uk', 3219, '2 mi'],
  [null, 40, '40 m'],
] as const)('in the %s system, %d m is "%s"', (measurementSystem, distanceM, expectedText) => {
  jest.mocked(getLocales).mockReturnValue([{ ...getLocales()[0], measurementSystem }]);

  expect(formatDistance(distanceM)).toBe(expectedText);
});
