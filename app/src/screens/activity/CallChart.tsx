import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { DailyCallCount } from '@/api/types';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';
import { formatFullDate, formatWallClock } from '@/utils/formatTime';
import { parseWallClock } from '@/utils/wallClock';

const PLOT_HEIGHT = 150;
const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_FRACTION = 0.72;
const MAX_LABELLED_BAR_COUNT = 7;
// A label cannot grow past the width of its bar.
const MAX_FONT_SCALE = 1.2;

/** Calls per day, ending today. A screen reader reads each day as one element. */
export function CallChart({ days }: { days: DailyCallCount[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasBarLabels = days.length <= MAX_LABELLED_BAR_COUNT;
  const maxCount = Math.max(1, ...days.map((day) => day.count));
  const columnPercent = 100 / days.length;
  const maxLineY = PLOT_HEIGHT - MAX_BAR_HEIGHT;

  function getBarHeight(count: number) {
    return Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
  }

  function getBarColor(day: DailyCallCount) {
    if (day.count === 0) return colors.divider;
    return day === days.at(-1) ? colors.primary : colors.accent;
  }

  return (
    <Column gap="xs">
      <View>
        <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
          {!hasBarLabels && (
            <Line
              x1={0}
              x2="100%"
              y1={maxLineY}
              y2={maxLineY}
              stroke={colors.inputBorder}
              strokeDasharray="2 4"
            />
          )}
          {days.map((day, index) => (
            <Rect
              key={day.date}
              x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnPercent}%`}
              y={PLOT_HEIGHT - getBarHeight(day.count)}
              width={`${BAR_WIDTH_FRACTION * columnPercent}%`}
              height={getBarHeight(day.count)}
              rx={hasBarLabels && day.count > 0 ? 6 : 2}
              fill={getBarColor(day)}
            />
          ))}
        </Svg>
        {!hasBarLabels && (
          <View aria-hidden style={styles.maxLabel}>
            <AxisLabel text={t('activity.callCount', { count: maxCount })} />
          </View>
        )}
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          {days.map(({ date, count }) => (
            <Column
              key={date}
              accessible
              role="img"
              aria-label={`${formatFullDate(parseWallClock(date))}: ${t('activity.callCount', { count })}`}
              grow
              justify="flex-end"
              style={{ paddingBottom: getBarHeight(count) + spacing.xxs }}
            >
              {hasBarLabels && (
                <Text variant="badge" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {count}
                </Text>
              )}
            </Column>
          ))}
        </Row>
      </View>
      {hasBarLabels ? <WeekdayAxis days={days} /> : <DateAxis days={days} />}
    </Column>
  );
}

function WeekdayAxis({ days }: { days: DailyCallCount[] }) {
  return (
    <Row aria-hidden>
      {days.map(({ date }) => (
        <Column key={date} grow>
          {/* The short weekdays of European Portuguese are whole words. */}
          <AxisLabel
            text={formatWallClock(parseWallClock(date), { weekday: 'short' }).slice(0, 3)}
          />
        </Column>
      ))}
    </Row>
  );
}

function DateAxis({ days }: { days: DailyCallCount[] }) {
  const labelledIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  return (
    <Row aria-hidden justify="space-between">
      {days
        .filter((_, index) => labelledIndexes.includes(index))
        .map(({ date }) => (
          <AxisLabel
            key={date}
            text={formatWallClock(parseWallClock(date), { month: 'short', day: 'numeric' })}
          />
        ))}
    </Row>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text
      variant="detail"
      color="textMuted"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  maxLabel: { position: 'absolute', bottom: MAX_BAR_HEIGHT + spacing.xxs },
});
