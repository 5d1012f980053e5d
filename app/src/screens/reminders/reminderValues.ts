import type { ReminderResponse, ReminderType } from '@/api/types';
import { i18n } from '@/localization/i18n';
import type { ReminderDraft } from '@/queries/reminders';
import type { WallClock } from '@/utils/wallClock';

export type ReminderValues = Required<Omit<ReminderDraft, 'id'>>;

const NEW_REMINDER: ReminderValues = {
  version: null,
  type: 'general',
  text: '',
  time: '09:00',
  repeat: 'daily',
  weekdays: [],
  date: null,
  mode: 'note',
  audioSource: 'recording',
  audioUrl: null,
  active: true,
};

export function getPresetValues(type: ReminderType): ReminderValues {
  if (type === 'general') return NEW_REMINDER;
  return {
    ...NEW_REMINDER,
    type,
    text: i18n.t('reminders.chargingText'),
    time: '20:30',
    mode: 'noteAudio',
    audioSource: 'speech',
  };
}

export function getStoredValues(reminder: ReminderResponse): ReminderValues {
  const { version, type, text, time, repeat, weekdays, date } = reminder;
  const { mode, audioSource, audioUrl, active } = reminder;
  return { version, type, text, time, repeat, weekdays, date, mode, audioSource, audioUrl, active };
}

/** The date to show for a one-off reminder until the user picks one. */
export function getNextDate(time: string, phoneClock: WallClock): string {
  const isLaterToday = time > phoneClock.format('HH:mm');
  return phoneClock.add(isLaterToday ? 0 : 1, 'day').format('YYYY-MM-DD');
}
