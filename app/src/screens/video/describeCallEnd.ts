import type { PhoneResponse } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/localization/i18n';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { formatDuration, formatTime, formatTimeAgo } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';
import type { EndedCallState, EndReason } from '@/videoCalls/callState';

export const END_REASON_ICONS: Record<EndReason, IconName> = {
  hungUp: 'call-end',
  declined: 'call-end',
  noAnswer: 'phone-missed',
  busy: 'phone-in-talk',
  offline: 'cloud-off',
  held: 'phone-paused',
  quietHoursUnconfirmed: 'bedtime',
  featureOff: 'videocam-off',
  connectionLost: 'wifi-off',
  interrupted: 'call-end',
  rateLimited: 'hourglass-top',
  appOffline: 'wifi-off',
  microphoneDenied: 'mic-off',
  mediaUnavailable: 'no-photography',
  failed: 'error-outline',
};

/** Says why the call ended, and what the caller can do next. */
export function describeCallEnd(state: EndedCallState, phone: PhoneResponse, now: number): string {
  const { reason, screeningReason, durationSec } = state;
  const name = phone.seniorName;

  if (reason === 'hungUp' && durationSec !== undefined) {
    return i18n.t('video.endDetail.duration', { name, duration: formatDuration(durationSec) });
  }
  if (screeningReason === 'quietHours' || screeningReason === 'repeatLimit') {
    return i18n.t(`video.endDetail.${screeningReason}`, { name });
  }
  if (isCaregiverPhone(phone)) {
    if (reason === 'offline') {
      const time = formatTimeAgo(phone.lastSeenAt, now);
      return i18n.t('video.endDetail.lastSeen', { name, time });
    }
    if (reason === 'quietHoursUnconfirmed') {
      const time = formatTime(toWallClock(now, phone.utcOffsetMin));
      return i18n.t('video.endDetail.localTime', { name, time });
    }
    if (reason === 'featureOff') return i18n.t('video.endDetail.enableInSettings', { name });
  }
  return i18n.t(`video.end.${reason}.message`, { name });
}
