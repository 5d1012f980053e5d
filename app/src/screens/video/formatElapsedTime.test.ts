import { formatElapsedTime } from './formatElapsedTime';

test.each([
  [-20, '0:00'],
  [7_900, '0:07'],
  [725_000, '12:05'],
  [3_725_000, '1:02:05'],
])('%d ms is formatted as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(0, elapsedMs)).toBe(expected);
});
