import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, sizes, spacing } from '@/styles/metrics';
import { FADE_IN } from '@/styles/motion';
import { createThemedStyles } from '@/styles/theme';
import { formatTime } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';
import { parseClockTime } from '@/utils/wallClock';

import { describeNextOccurrence, describeRepeat } from './describeReminder';
import { ReminderBadges, type ReminderItemProps } from './ReminderBadges';
import { ReminderSwitch } from './ReminderSwitch';

/** A reminder drawn as the sticky note that the senior sees. */
export function ReminderNote({
  reminder,
  today,
  onPress,
}: ReminderItemProps & { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FADE_IN}>
      <Touchable onPress={onPress} style={styles.note}>
        <Column style={styles.schedule}>
          <Text variant="figure" color="noteText">
            {formatTime(parseClockTime(reminder.time))}
          </Text>
          <Text variant="detail" color="noteText">
            {joinDetails(describeRepeat(reminder, today), describeNextOccurrence(reminder, today))}
          </Text>
        </Column>
        <Text variant="header" color="noteText">
          {reminder.text}
        </Text>
        <ReminderBadges reminder={reminder} today={today} />
      </Touchable>
      <View style={styles.switch}>
        <ReminderSwitch reminder={reminder} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.card * 2,
    backgroundColor: colors.noteBackground,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  schedule: { paddingRight: sizes.touchTarget + spacing.md },
  switch: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
