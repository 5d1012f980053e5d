import { useState } from 'react';

import { useServices } from '@/services';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { formatTime, formatWallClock } from '@/utils/formatTime';
import { parseClockTime, parseWallClock } from '@/utils/wallClock';

import { ListRow, type RowContentProps } from './ListRow';
import { Text } from './Text';

interface DateTimeRowProps extends RowContentProps, Pick<DateTimePickerProps, 'mode' | 'value'> {
  onChange: (value: string) => void;
}

/** A row that shows a time or a date, and opens the platform's picker. */
export function DateTimeRow({ mode, value, onChange, ...content }: DateTimeRowProps) {
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const valueText =
    mode === 'time'
      ? formatTime(parseClockTime(value))
      : formatWallClock(parseWallClock(value), {
          weekday: 'short',
          month: 'short',
          day: 'numeric',
        });

  function confirmValue(newValue: string) {
    setIsPicking(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        {...content}
        onPress={() => setIsPicking(true)}
        trailing={
          <Text variant="header" color="primary">
            {valueText}
          </Text>
        }
      />
      {isPicking && (
        <DateTimePicker
          mode={mode}
          title={content.title}
          value={value}
          onConfirm={confirmValue}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
