import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { getLocaleTag, uses24HourClock } from '@/localization/locale';
import { useTheme } from '@/styles/theme';

import type { DateTimePickerProps } from '../dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

const VALUE_FORMATS = { time: 'HH:mm', date: 'YYYY-MM-DD' };
// A day with no daylight-saving change, so that every time of day exists on it.
const REFERENCE_DAY = '2025-01-15';

export const NativeDateTimePicker = Platform.OS === 'android' ? PickerDialog : PickerSheet;

/** The library's Android component would reset the selection whenever a callback prop changes. */
function PickerDialog({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatValue(mode, date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

function PickerSheet({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [selection, setSelection] = useState(() => parseValue(mode, value));

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        value={selection}
        display="spinner"
        locale={getLocaleTag()}
        themeVariant={scheme}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(formatValue(mode, selection))} />
    </Sheet>
  );
}

function parseValue(mode: PickerMode, value: string): Date {
  return dayjs(mode === 'time' ? `${REFERENCE_DAY}T${value}` : value).toDate();
}

function formatValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(VALUE_FORMATS[mode]);
}
