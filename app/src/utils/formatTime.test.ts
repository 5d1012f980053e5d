import { getCalendars } from 'expo-localization';

import { setPreferences } from '@/stores/preferences';

import { formatDay, formatDuration, formatFullDate, formatTime, formatTimeAgo } from './formatTime';
import { parseWallClock, toWallClock } from './wallClock';

const NOW = Date.parse('2027-01-08T22:41:00Z');

afterEach(() => setPreferences({ language: 'system' }));

test("an instant with the managed phone's offset shows that phone's time", () => {
  expect(formatTime(parseWallClock('2027-01-08T23:30:00+02:00'))).toMatch(/^11:30\sPM$/);
});

test('a UTC offset moves the clock across midnight', () => {
  expect(formatFullDate(toWallClock(NOW, 120))).toBe('Saturday, January 9');
});

test("time follows the system's 24-hour setting", () => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], uses24hourClock: true }]);

  expect(formatTime(parseWallClock('2027-01-08T00:05:00Z'))).toBe('00:05');
});

test("dates follow the app's language", () => {
  setPreferences({ language: 'pt' });

  expect(formatFullDate(parseWallClock('2027-01-08'))).toBe('Sexta-feira, 8 de janeiro');
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-02', 'Saturday'],
  ['2027-01-01', 'January 1'],
  ['2026-12-31', 'December 31, 2026'],
])('on 2027-01-08, the day %s reads "%s"', (day, expected) => {
  expect(formatDay(parseWallClock(day), toWallClock(NOW, 0))).toBe(expected);
});

test.each([
  [-30, 'just now'],
  [59, 'just now'],
  [60, '1 min ago'],
  [3_600, '1 h ago'],
  [172_800, '2 days ago'],
])('%d seconds ago reads "%s"', (seconds, expected) => {
  expect(formatTimeAgo(NOW - seconds * 1000, NOW)).toBe(expected);
});

test.each([
  [45, '45\u00a0s'],
  [720, '12\u00a0min'],
  [3_599, '1\u00a0h'],
  [10_080, '2\u00a0h\u00a048\u00a0min'],
])('a duration of %d seconds reads "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
