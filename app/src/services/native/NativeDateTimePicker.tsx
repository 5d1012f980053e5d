import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { getLocaleTag, uses24HourClock } from '@/localization/locale';
import { useTheme } from '@/styles/theme';

import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { time: 'HH:mm', date: 'YYYY-MM-DD' };
// A day with no daylight-saving change, so that every time of day exists on it.
const REFERENCE_DAY = '2025-01-15';

export function NativeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [selection, setSelection] = useState(() =>
    dayjs(mode === 'time' ? `${REFERENCE_DAY}T${value}` : value).toDate(),
  );
  const confirmDate = (date: Date) => onConfirm(dayjs(date).format(VALUE_FORMATS[mode]));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={selection}
        is24Hour={uses24HourClock()}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onCancel}
      />
    );
  }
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
      <Button label={t('common.done')} onPress={() => confirmDate(selection)} />
    </Sheet>
  );
}
