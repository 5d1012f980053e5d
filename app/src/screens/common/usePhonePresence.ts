import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import type { CaregiverPhone, PhoneResponse } from '@/api/types';
import { useNow } from '@/hooks/useNow';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { useIsLive } from '@/stores/connection';
import { formatDuration } from '@/utils/formatTime';

const ONLINE_TIMEOUT_MS = 5 * 60 * 1000;

/** The server's `online` flag holds only while the app is connected and the flag is recent. */
export function useIsPhoneOnline(phone: PhoneResponse): boolean {
  const isLive = useIsLive();
  const now = useNow();
  const hasExpired =
    isCaregiverPhone(phone) && dayjs(now).diff(phone.lastSeenAt) > ONLINE_TIMEOUT_MS;
  return isLive && phone.online && !hasExpired;
}

/** "Rose's time · 3 h ahead", or undefined when both clocks show the same time. */
export function useTimeZoneNote(phone: CaregiverPhone): string | undefined {
  const { t } = useTranslation();
  const differenceMin = phone.utcOffsetMin - dayjs().utcOffset();
  if (differenceMin === 0) return undefined;
  const difference = formatDuration(Math.abs(differenceMin) * 60);
  return t(differenceMin > 0 ? 'time.zoneAhead' : 'time.zoneBehind', {
    name: phone.seniorName,
    difference,
  });
}
