import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderResponse, ReminderType } from '@/api/types';
import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { useApiForm } from '@/hooks/useApiForm';
import { useRepeatableSave } from '@/hooks/useRepeatableSave';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useDeleteReminder, useSaveReminder, type ReminderDraft } from '@/queries/reminders';
import { DeleteButton } from '@/screens/common/DeleteButton';
import { useTimeZoneNote } from '@/screens/common/usePhonePresence';

import { getPresetValues, getStoredValues } from './reminderValues';
import { ScheduleFields } from './ScheduleFields';
import { SoundFields } from './SoundFields';

const MAX_TEXT_LENGTH = 120;

interface ReminderFormProps {
  type: ReminderType;
  reminder?: ReminderResponse;
}

export function ReminderForm({ type, reminder }: ReminderFormProps) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const timeZoneNote = useTimeZoneNote(phone);
  const { mutateAsync: saveDraft } = useSaveReminder(phone.id);
  const saveReminder = useRepeatableSave<ReminderDraft>(saveDraft);
  const deleteReminder = useDeleteReminder(phone.id);
  const [newReminderId] = useState(randomUUID);
  const [isRecording, setIsRecording] = useState(false);
  const form = useApiForm(reminder ? getStoredValues(reminder) : getPresetValues(type), (values) =>
    saveReminder({ ...values, id: reminder?.id ?? newReminderId }),
  );
  const { control } = form.methods;

  return (
    <FormScreen
      title={reminder ? t('reminders.edit') : t(`reminders.new.${type}`)}
      subtitle={timeZoneNote ?? phone.seniorName}
      form={form}
      submitLabel={t('reminders.save')}
      isBusy={isRecording}
      isObsolete={deleteReminder.isSuccess}
    >
      {reminder && (
        <ListGroup>
          <SwitchField
            control={control}
            name="active"
            icon="sticky-note-2"
            title={t('reminders.active')}
          />
        </ListGroup>
      )}
      <TextField
        control={control}
        name="text"
        multiline
        label={t('reminders.text')}
        hint={t('reminders.textHint')}
        characterLimit={MAX_TEXT_LENGTH}
      />
      <ScheduleFields control={control} />
      <SoundFields
        control={control}
        storedDurationSec={reminder?.audioDurationSec ?? null}
        isRecording={isRecording}
        onRecordingChange={setIsRecording}
      />
      {reminder && (
        <DeleteButton
          label={t('reminders.delete')}
          confirmation={{
            title: t('reminders.deleteTitle'),
            message: t('reminders.deleteMessage', { name: phone.seniorName }),
          }}
          isLoading={deleteReminder.isPending}
          onConfirm={() => deleteReminder.mutate(reminder.id)}
        />
      )}
    </FormScreen>
  );
}
