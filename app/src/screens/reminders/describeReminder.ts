import type { ReminderResponse } from '@/api/types';
import { i18n } from '@/localization/i18n';
import { formatDay, formatDayAndTime, formatWallClock } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';
import { parseWallClock, type WallClock } from '@/utils/wallClock';

const REFERENCE_MONDAY = parseWallClock('2024-01-01');

export function formatWeekday(isoWeekday: number, length: 'short' | 'long'): string {
  const name = formatWallClock(REFERENCE_MONDAY.add(isoWeekday - 1, 'day'), { weekday: 'long' });
  // Intl's short weekdays are whole words in European Portuguese.
  return name.charAt(0).toUpperCase() + name.slice(1, length === 'short' ? 3 : undefined);
}

/** "0:06". */
export function formatClipTime(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "Every day", "Mon, Wed, Fri", or the day of a one-off reminder. */
export function describeRepeat(
  { repeat, weekdays, date }: ReminderResponse,
  today: WallClock,
): string {
  if (date !== null) return formatDay(parseWallClock(date), today);
  if (repeat === 'daily') return i18n.t('reminders.everyDay');
  return weekdays.map((weekday) => formatWeekday(weekday, 'short')).join(', ');
}

/** Null for a one-off reminder, whose day `describeRepeat` gives. */
export function describeNextOccurrence(
  reminder: ReminderResponse,
  today: WallClock,
): string | null {
  if (reminder.repeat === 'none' || reminder.nextOccurrenceAt === null) return null;
  return i18n.t('reminders.next', {
    day: formatDay(parseWallClock(reminder.nextOccurrenceAt), today),
  });
}

export function describeLastOccurrence(
  reminder: ReminderResponse,
  today: WallClock,
): string | null {
  const { lastOccurrenceAt, lastOccurrenceStatus } = reminder;
  if (lastOccurrenceAt === null || lastOccurrenceStatus === null) return null;
  const time = formatDayAndTime(parseWallClock(lastOccurrenceAt), today);
  return i18n.t(`reminders.occurrence.${lastOccurrenceStatus}`, { time });
}

/** "Maya's voice · 0:06" or "Read aloud"; null for a note without audio. */
export function describeAudio(reminder: ReminderResponse): string | null {
  const { mode, audioSource, audioRecordedBy: name, audioDurationSec } = reminder;
  if (mode === 'note') return null;
  if (audioSource === 'speech') return i18n.t('reminders.source.speech');
  return joinDetails(
    name ? i18n.t('reminders.recordedBy', { name }) : i18n.t('reminders.voiceMessage'),
    audioDurationSec !== null && formatClipTime(audioDurationSec),
  );
}
