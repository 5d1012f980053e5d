import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AudioSource, ReminderMode } from '@/api/types';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { spacing } from '@/styles/metrics';

import { RecordingField, type RecordingFieldProps } from './RecordingField';
import { SpeechPreview } from './SpeechPreview';

export function SoundFields({ control, ...recordingProps }: RecordingFieldProps) {
  const { t } = useTranslation();
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: source } = useController({ control, name: 'audioSource' });
  return (
    <ListGroup title={t('reminders.onThePhone')}>
      {Object.values(ReminderMode).map((value) => (
        <ChoiceRow
          key={value}
          title={t(`reminders.mode.${value}.title`)}
          detail={t(`reminders.mode.${value}.detail`)}
          isSelected={mode.value === value}
          onPress={() => mode.onChange(value)}
        />
      ))}
      {mode.value === 'noteAudio' && (
        <Column gap="md" style={{ paddingVertical: spacing.lg }}>
          <SegmentedControl
            accessibilityLabel={t('reminders.voice')}
            options={Object.values(AudioSource).map((value) => ({
              value,
              label: t(`reminders.source.${value}`),
            }))}
            value={source.value}
            onChange={source.onChange}
          />
          {source.value === 'recording' ? (
            <RecordingField control={control} {...recordingProps} />
          ) : (
            <SpeechPreview control={control} />
          )}
        </Column>
      )}
    </ListGroup>
  );
}
