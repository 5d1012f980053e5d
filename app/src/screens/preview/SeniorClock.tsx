import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime, formatWallClock } from '@/utils/formatTime';
import type { WallClock } from '@/utils/wallClock';

import { SeniorText } from './SeniorText';

/** Names the part of the day too: with dementia, 5:00 alone can be morning or afternoon. */
export function SeniorClock({ clock }: { clock: WallClock }) {
  const { t } = useTranslation();
  const weekday = formatWallClock(clock, { weekday: 'long' });
  return (
    <View accessible>
      <SeniorText variant="page">{formatTime(clock)}</SeniorText>
      <SeniorText variant="body" color="textMuted">
        {t(`preview.dayPeriods.${getDayPeriod(clock.hour())}`, { weekday })}
      </SeniorText>
    </View>
  );
}

function getDayPeriod(hour: number) {
  if (hour < 6) return 'beforeDawn';
  if (hour < 12) return 'morning';
  if (hour < 18) return 'afternoon';
  return hour < 21 ? 'evening' : 'night';
}
