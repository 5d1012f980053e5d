import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { formatClipTime } from './describeReminder';
import { MAX_CLIP_SEC } from './useClipRecorder';

const METER_FLOOR_DB = -50;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 36;

interface RecordingMeterProps {
  durationSec: number;
  /** The latest input levels, oldest first. */
  levelsDb: number[];
}

export function RecordingMeter({ durationSec, levelsDb }: RecordingMeterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Badge tone="danger" icon="fiber-manual-record" label={t('reminders.recording')} />
        <Text role="timer" variant="label" style={styles.timer}>
          {`${formatClipTime(Math.floor(durationSec))} / ${formatClipTime(MAX_CLIP_SEC)}`}
        </Text>
      </Row>
      <Row aria-hidden justify="space-between" style={styles.meter}>
        {levelsDb.map((levelDb, index) => (
          <View key={index} style={[styles.bar, { height: getBarHeight(levelDb) }]} />
        ))}
      </Row>
    </Column>
  );
}

function getBarHeight(levelDb: number): number {
  const fraction = Math.min(1, 1 - levelDb / METER_FLOOR_DB);
  return Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
}

const useStyles = createThemedStyles((colors) => ({
  timer: { fontVariant: ['tabular-nums'] },
  meter: { height: MAX_BAR_HEIGHT },
  bar: { width: 4, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
