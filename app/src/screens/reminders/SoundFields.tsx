import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AudioSource, ReminderMode } from '@/api/types';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { spacing } from '@/styles/metrics';

import { RecordingField } from './RecordingField';
import type { ReminderValues } from './reminderValues';
import { SpeechPreview } from './SpeechPreview';
import { useClipField } from './useClipField';

interface SoundFieldsProps {
  control: Control<ReminderValues>;
  /** The duration of the clip that the reminder was saved with. */
  storedDurationSec: number | null;
  isRecording: boolean;
  onRecordingChange: (isRecording: boolean) => void;
}

export function SoundFields({
  control,
  storedDurationSec,
  isRecording,
  onRecordingChange,
}: SoundFieldsProps) {
  const { t } = useTranslation();
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: source } = useController({ control, name: 'audioSource' });
  // Held here, so that an upload outlives a choice that unmounts `RecordingField`.
  const clip = useClipField(control, storedDurationSec);
  return (
    <ListGroup title={t('reminders.onThePhone')}>
      {Object.values(ReminderMode).map((value) => (
        <ChoiceRow
          key={value}
          title={t(`reminders.mode.${value}.title`)}
          detail={t(`reminders.mode.${value}.detail`)}
          isSelected={mode.value === value}
          disabled={isRecording}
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
            disabled={isRecording}
            onChange={source.onChange}
          />
          {source.value === 'recording' ? (
            <RecordingField clip={clip} onRecordingChange={onRecordingChange} />
          ) : (
            <SpeechPreview control={control} />
          )}
        </Column>
      )}
    </ListGroup>
  );
}
