import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { radius, spacing } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';
import { typography } from '@/styles/typography';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={selection}
        onChange={(event) => setSelection(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          font: `24px ${typography.figure.fontFamily}`,
        }}
      />
      <Button
        label={t('common.done')}
        disabled={selection === ''}
        onPress={() => onConfirm(selection)}
      />
    </Sheet>
  );
}
