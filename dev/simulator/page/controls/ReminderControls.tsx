import type { DeviceConfigResponse, ReminderResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatFullDate, formatTime } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';
import { parseWallClock } from '@/utils/wallClock';

import { Caption, ControlCard } from './ControlCard';
import { useSimulator } from '../simulatorContext';

export function ReminderControls({ config }: { config: DeviceConfigResponse }) {
  const { reminders } = useSimulator();
  const isFeatureOff = config.settings.featuresOff.includes('reminders');
  return (
    <ControlCard title="Reminders" icon="sticky-note-2">
      {isFeatureOff && <Caption>Reminders are switched off in Settings.</Caption>}
      {config.reminders.length === 0 && (
        <Caption>Add a reminder in the app to see it here.</Caption>
      )}
      {config.reminders.map((reminder) => (
        <Row key={reminder.id} role="group" aria-label={reminder.text} gap="md">
          <Column grow>
            <Text variant="label">{reminder.text}</Text>
            <Caption>{describeNextOccurrence(reminder)}</Caption>
          </Column>
          <Button
            variant="text"
            label="Show now"
            disabled={isFeatureOff || !reminder.active}
            onPress={() => reminders.showReminder(reminder)}
          />
        </Row>
      ))}
    </ControlCard>
  );
}

function describeNextOccurrence({ nextOccurrenceAt }: ReminderResponse): string {
  if (!nextOccurrenceAt) return 'Not scheduled';
  const clock = parseWallClock(nextOccurrenceAt);
  return joinDetails(formatFullDate(clock), formatTime(clock));
}
