import dayjs from 'dayjs';

import { i18n } from '@/localization/i18n';
import { getLocaleTag, uses24HourClock } from '@/localization/locale';

import { countDaysBetween, type WallClock } from './wallClock';

// Constructing a formatter costs milliseconds on Hermes, and a list needs one for every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatWallClock(clock: WallClock, options: Intl.DateTimeFormatOptions): string {
  const localeTag = getLocaleTag();
  const cacheKey = JSON.stringify([localeTag, options]);
  const formatter =
    formatters.get(cacheKey) ?? new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
  formatters.set(cacheKey, formatter);
  return formatter.format(clock.toDate());
}

/** "5:41 PM" or "17:41". */
export function formatTime(clock: WallClock): string {
  const is24Hour = uses24HourClock();
  if (is24Hour) return clock.format('HH:mm');
  const hour12 = is24Hour === false ? true : undefined;
  return formatWallClock(clock, { hour: 'numeric', minute: '2-digit', hour12 });
}

/** "Today", "Yesterday", "Tomorrow", a weekday within a week, or else the date. */
export function formatDay(clock: WallClock, today: WallClock): string {
  const daysAgo = countDaysBetween(clock, today);
  if (daysAgo === 0) return i18n.t('time.today');
  if (daysAgo === 1) return i18n.t('time.yesterday');
  if (daysAgo === -1) return i18n.t('time.tomorrow');
  if (Math.abs(daysAgo) < 7) return capitalizeFirst(formatWallClock(clock, { weekday: 'long' }));
  const year = clock.year() === today.year() ? undefined : 'numeric';
  return formatWallClock(clock, { month: 'long', day: 'numeric', year });
}

/** The time, preceded by the date unless that is today. */
export function formatDayAndTime(clock: WallClock, today: WallClock): string {
  const time = formatTime(clock);
  if (countDaysBetween(clock, today) === 0) return time;
  return `${formatWallClock(clock, { month: 'short', day: 'numeric' })}, ${time}`;
}

/** "Friday, January 8". */
export function formatFullDate(clock: WallClock): string {
  return capitalizeFirst(
    formatWallClock(clock, { weekday: 'long', month: 'long', day: 'numeric' }),
  );
}

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatTimeAgo(instant: string | number, now: number): string {
  const minutes = dayjs(now).diff(instant, 'minute');
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18n.t('time.justNow');
  if (hours < 1) return i18n.t('time.minutesAgo', { minutes });
  if (hours < 24) return i18n.t('time.hoursAgo', { hours });
  return i18n.t('time.daysAgo', { count: Math.floor(hours / 24) });
}

/** "45 s", "12 min", "3 h" or "2 h 48 min". */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return i18n.t('time.seconds', { seconds: Math.round(seconds) });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('time.minutes', { minutes });
  if (minutes === 0) return i18n.t('time.hours', { hours });
  return i18n.t('time.hoursAndMinutes', { hours, minutes });
}

function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
