import { parseWallClock } from '@/utils/wallClock';
import { buildReminder } from '@test/resources/reminders';

import {
  describeAudio,
  describeLastOccurrence,
  describeNextOccurrence,
  describeRepeat,
} from './describeReminder';

const TODAY = parseWallClock('2027-01-08T23:30:00');

test('weekdays are numbered from Monday', () => {
  const reminder = buildReminder({ repeat: 'weekdays', weekdays: [1, 3, 7] });

  expect(describeRepeat(reminder, TODAY)).toBe('Mon, Wed, Sun');
});

test("the next occurrence is on the managed phone's calendar", () => {
  const reminder = buildReminder({ nextOccurrenceAt: '2027-01-09T00:30:00+13:00' });

  expect(describeNextOccurrence(reminder, TODAY)).toBe('Next: Tomorrow');
});

test.each([
  ['shown', /^Shown 9:00\sAM$/],
  ['acknowledged', /^Acknowledged 9:00\sAM$/],
  ['missed', /^Missed 9:00\sAM$/],
] as const)('a last occurrence that was %s is described with its time', (status, expected) => {
  const reminder = buildReminder({
    lastOccurrenceAt: '2027-01-08T09:00:00+13:00',
    lastOccurrenceStatus: status,
  });

  expect(describeLastOccurrence(reminder, TODAY)).toMatch(expected);
});

test('a recording is described by its speaker and rounded duration', () => {
  const reminder = buildReminder({
    mode: 'noteAudio',
    audioRecordedBy: 'Maya',
    audioDurationSec: 59.6,
  });

  expect(describeAudio(reminder)).toBe("Maya's voice · 1:00");
});
