import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/forms/FieldError';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getLocaleTag } from '@/localization/locale';
import { useServices } from '@/services';

import type { ReminderValues } from './reminderValues';
import { usePlayback } from './usePlayback';

export function SpeechPreview({ control }: { control: Control<ReminderValues> }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const text = useWatch({ control, name: 'text' }).trim();
  const { isPlaying, hasFailed, togglePlayback } = usePlayback();
  return (
    <Column gap="md">
      <Text color="textMuted">{t('reminders.readAloudHint')}</Text>
      {hasFailed && <FieldError message={t('reminders.speechFailed')} />}
      <Button
        variant="outlined"
        icon={isPlaying ? 'stop' : 'volume-up'}
        label={t(isPlaying ? 'reminders.stopPlaying' : 'reminders.hear')}
        disabled={text === '' && !isPlaying}
        onPress={() =>
          togglePlayback((listener) => speech.speakText(text, getLocaleTag(), listener))
        }
      />
    </Column>
  );
}
