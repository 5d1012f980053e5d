import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RepeatRule } from '@/api/types';
import { Chip } from '@/components/Chip';
import { DateTimeRow } from '@/components/DateTimeRow';
import { FieldError } from '@/components/forms/FieldError';
import { ListGroup } from '@/components/ListGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { spacing } from '@/styles/metrics';
import { toWallClock } from '@/utils/wallClock';

import { formatWeekday } from './describeReminder';
import { getNextDate, type ReminderValues } from './reminderValues';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface FieldProps {
  control: Control<ReminderValues>;
}

export function ScheduleFields({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field: time } = useController({ control, name: 'time', rules: { deps: 'date' } });
  const { field: repeat } = useController({ control, name: 'repeat' });
  return (
    <ListGroup title={t('reminders.when')}>
      <DateTimeRow
        mode="time"
        icon="schedule"
        title={t('reminders.time')}
        value={time.value}
        onChange={time.onChange}
      />
      <Column style={styles.section}>
        <SegmentedControl
          accessibilityLabel={t('reminders.repeatLabel')}
          options={Object.values(RepeatRule).map((value) => ({
            value,
            label: t(`reminders.repeat.${value}`),
          }))}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      </Column>
      {repeat.value === 'none' && <DateField control={control} time={time.value} />}
      {repeat.value === 'weekdays' && <WeekdaysField control={control} />}
    </ListGroup>
  );
}

function DateField({ control, time }: FieldProps & { time: string }) {
  const { t } = useTranslation();
  const phoneClock = toWallClock(useNow(), useCurrentPhone().utcOffsetMin);
  const { field, fieldState } = useController({ control, name: 'date' });
  const { field: active } = useController({ control, name: 'active' });

  // The server deactivates a one-off reminder once its date has passed.
  function selectDate(date: string) {
    field.onChange(date);
    active.onChange(true);
  }

  return (
    <Column style={fieldState.invalid && styles.invalidRow}>
      <DateTimeRow
        mode="date"
        icon="event"
        title={t('reminders.date')}
        value={field.value ?? getNextDate(time, phoneClock)}
        onChange={selectDate}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

function WeekdaysField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function toggleWeekday(weekday: number) {
    const otherWeekdays = field.value.filter((other) => other !== weekday);
    field.onChange(field.value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
  }

  return (
    <Column gap="sm" style={styles.section}>
      <Row role="group" aria-label={t('reminders.weekdays')} wrap gap="sm">
        {ISO_WEEKDAYS.map((weekday) => (
          <Row key={weekday} style={styles.weekday}>
            <Chip
              grow
              role="checkbox"
              label={formatWeekday(weekday, 'short')}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              isSelected={field.value.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          </Row>
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
  weekday: { minWidth: '22.5%' },
  invalidRow: { paddingBottom: spacing.md },
});
