import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useTimeZoneNote } from '@/screens/common/usePhonePresence';
import { formatTime } from '@/utils/formatTime';
import { parseWallClock } from '@/utils/wallClock';

const CHECK_INTERVAL_MS = 1_000;

/** Returns the time of `deadline` on the managed phone's clock, or null once it has passed. */
export function useDeadlineText(deadline: string | null): string | null {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const isInOtherTimeZone = useTimeZoneNote(phone) !== undefined;
  const now = useNow(CHECK_INTERVAL_MS);
  if (deadline === null || !dayjs(deadline).isAfter(now)) return null;
  const time = formatTime(parseWallClock(deadline));
  return isInOtherTimeZone
    ? t('settings.values.phoneTime', { time, name: phone.seniorName })
    : time;
}
