import type { CaregiverPhone, PhoneResponse } from '@/api/types';
import { i18n } from '@/localization/i18n';
import { ALERT_KINDS_BY_SEVERITY } from '@/queries/alerts';
import { isCaregiverPhone } from '@/queries/phoneCache';

const UNKNOWN_VALUE = '–';
const SIGNAL_STRENGTHS = ['none', 'weak', 'fair', 'good', 'strong'] as const;

export function isBatteryLow(phone: CaregiverPhone): boolean {
  return phone.batteryPct !== null && phone.batteryPct <= phone.lowBatteryPct;
}

export function formatBatteryLevel(phone: CaregiverPhone): string {
  return phone.batteryPct === null ? UNKNOWN_VALUE : `${phone.batteryPct}%`;
}

export function formatNetworkType({ networkType }: CaregiverPhone): string {
  if (networkType === null || networkType === 'none') return UNKNOWN_VALUE;
  return networkType === 'wifi' ? 'Wi-Fi' : networkType.toUpperCase();
}

export function describeSignal({ signalBars }: CaregiverPhone): string {
  const strength = signalBars === null ? undefined : SIGNAL_STRENGTHS[signalBars];
  return i18n.t(`phones.signal.${strength ?? 'unknown'}`);
}

/** Phones with the most severe alerts come first. */
export function sortPhonesByUrgency(phones: PhoneResponse[]): PhoneResponse[] {
  return [...phones].sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second));
}

function getUrgencyRank(phone: PhoneResponse): number {
  const worstKind = isCaregiverPhone(phone) ? phone.activeAlertKinds[0] : undefined;
  return worstKind ? ALERT_KINDS_BY_SEVERITY.indexOf(worstKind) : ALERT_KINDS_BY_SEVERITY.length;
}
