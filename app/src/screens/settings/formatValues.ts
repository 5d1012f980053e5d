import type { Ringtone } from '@/api/types';
import { i18n } from '@/localization/i18n';
import { formatTime } from '@/utils/formatTime';
import { parseClockTime } from '@/utils/wallClock';

/** "30 seconds", "2 minutes" or "1 hour": the largest unit that divides `seconds`. */
export function formatSeconds(seconds: number): string {
  if (seconds === 0 || seconds % 60 !== 0)
    return i18n.t('settings.values.seconds', { count: seconds });
  return formatMinutes(seconds / 60);
}

export function formatMinutes(minutes: number): string {
  if (minutes % 60 !== 0) return i18n.t('settings.values.minutes', { count: minutes });
  return i18n.t('settings.values.hours', { count: minutes / 60 });
}

export function formatDays(days: number): string {
  return i18n.t('settings.values.days', { count: days });
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}

export function formatClockTime(time: string): string {
  return formatTime(parseClockTime(time));
}

export function formatTimeRange(start: string, end: string): string {
  return i18n.t('settings.values.timeRange', {
    start: formatClockTime(start),
    end: formatClockTime(end),
  });
}

export function formatRepeatLimit(limit: number): string {
  return limit === 0
    ? i18n.t('settings.values.noLimit')
    : i18n.t('settings.values.calls', { count: limit });
}

export function formatAutoLock(seconds: number): string {
  return seconds === 0 ? i18n.t('settings.values.never') : formatSeconds(seconds);
}

export function formatRingtone(ringtone: Ringtone): string {
  return i18n.t(`settings.ringtones.${ringtone}.name`);
}

export function formatQuotation(text: string): string {
  return i18n.t('settings.summaries.quotation', { text });
}
