import { RowContent } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';
import { parseClockTime } from '@/utils/wallClock';

import { describeNextOccurrence, describeRepeat } from './describeReminder';
import { ReminderBadges, type ReminderItemProps } from './ReminderBadges';
import { ReminderSwitch } from './ReminderSwitch';

const ICONS = { general: 'sticky-note-2', charging: 'battery-charging-full' } as const;

/** A charging reminder, or one that is off. */
export function ReminderRow({
  reminder,
  today,
  onPress,
}: ReminderItemProps & { onPress: () => void }) {
  const time = formatTime(parseClockTime(reminder.time));
  const nextOccurrence = describeNextOccurrence(reminder, today);
  return (
    <Row gap="md">
      <Touchable onPress={onPress} style={{ flex: 1 }}>
        <RowContent
          icon={ICONS[reminder.type]}
          tone={reminder.active ? 'primary' : 'neutral'}
          title={joinDetails(time, describeRepeat(reminder, today))}
          detail={reminder.text}
          footer={
            <>
              {nextOccurrence !== null && (
                <Text variant="detailBold" color="textMuted">
                  {nextOccurrence}
                </Text>
              )}
              <ReminderBadges reminder={reminder} today={today} />
            </>
          }
        />
      </Touchable>
      <ReminderSwitch reminder={reminder} />
    </Row>
  );
}
