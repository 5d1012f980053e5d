// Each function states a setting's current value for its row.
import type { SettingsResponse } from '@/api/types';
import { i18n } from '@/localization/i18n';
import { joinDetails } from '@/utils/text';

import {
  formatAutoLock,
  formatDays,
  formatMinutes,
  formatPercent,
  formatQuotation,
  formatRepeatLimit,
  formatRingtone,
  formatSeconds,
  formatTimeRange,
} from './formatValues';

export function describeQuietHours(settings: SettingsResponse): string {
  if (!settings.quietStart || !settings.quietEnd) return i18n.t('settings.summaries.off');
  return joinDetails(
    formatTimeRange(settings.quietStart, settings.quietEnd),
    settings.quietAllowContacts && i18n.t('settings.summaries.contactsAllowed'),
    settings.quietHoursApplyToOutgoing && i18n.t('settings.summaries.outgoing'),
  );
}

export function describeRepeatLimit(settings: SettingsResponse): string {
  if (settings.repeatLimit === 0) return i18n.t('settings.summaries.off');
  return joinDetails(
    i18n.t('settings.summaries.repeatLimit', {
      calls: formatRepeatLimit(settings.repeatLimit),
      duration: formatMinutes(settings.repeatWindowMin),
    }),
    settings.repeatLimitAppliesToOutgoing && i18n.t('settings.summaries.outgoing'),
  );
}

export function describeAutoAnswer(settings: SettingsResponse): string {
  if (!settings.autoAnswer) return i18n.t('settings.summaries.off');
  return joinDetails(
    settings.autoAnswerDelaySec === 0
      ? i18n.t('settings.summaries.noDelay')
      : i18n.t('settings.summaries.delay', {
          duration: formatSeconds(settings.autoAnswerDelaySec),
        }),
    settings.autoAnswerVideo && i18n.t('settings.summaries.video'),
  );
}

export function describeListedNumbers(): string {
  return i18n.t('settings.summaries.listedNumbers');
}

export function describeRejectedCallMessage({ rejectedCallMessage }: SettingsResponse): string {
  return formatQuotation(rejectedCallMessage);
}

export function describeNoCalls({ noCallsDays }: SettingsResponse): string {
  return i18n.t('settings.summaries.noCalls', { duration: formatDays(noCallsDays) });
}

export function describeAutoLock({ autoLockSec }: SettingsResponse): string {
  const duration = formatAutoLock(autoLockSec);
  return autoLockSec === 0 ? duration : i18n.t('settings.summaries.delay', { duration });
}

export function describeRingtone({ ringtone }: SettingsResponse): string {
  return formatRingtone(ringtone);
}

export function describeRingVolume({ ringVolume }: SettingsResponse): string {
  if (ringVolume === 0) return i18n.t('settings.summaries.silent');
  return i18n.t('settings.values.volume', { volume: ringVolume });
}

export function describeLowBattery({ lowBatteryPct }: SettingsResponse): string {
  return i18n.t('settings.summaries.lowBattery', { level: formatPercent(lowBatteryPct) });
}
