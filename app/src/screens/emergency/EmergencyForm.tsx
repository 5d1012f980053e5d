import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EmergencyResponse } from '@/api/types';
import { Banner } from '@/components/Banner';
import type { ScreenQuery } from '@/components/ConnectionBanner';
import { FormScreen } from '@/components/forms/FormScreen';
import { ListGroup } from '@/components/ListGroup';
import { StepperRow } from '@/components/StepperRow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { SyncBanner } from '@/screens/common/SyncBanner';

import { describeChoices } from './describeEmergency';
import { EmergencySummary } from './EmergencySummary';
import { ModeSelector } from './ModeSelector';
import { RecipientList } from './RecipientList';
import { useEmergencyForm } from './useEmergencyForm';

interface EmergencyFormProps {
  config: EmergencyResponse;
  query: ScreenQuery;
  onSaved: () => void;
}

export function EmergencyForm({ config, query, onSaved }: EmergencyFormProps) {
  const { t } = useTranslation();
  const name = useCurrentPhone().seniorName;
  const { form, hasConflict } = useEmergencyForm(config);
  const { control } = form.methods;
  const cap = useController({ control, name: 'maxRepeatPerHour' }).field;
  const mode = useController({ control, name: 'mode' }).field;
  const recipients = useController({ control, name: 'notifyAccountIds' });
  const draft = {
    ...config,
    maxRepeatPerHour: cap.value,
    mode: mode.value,
    notifyAccountIds: recipients.field.value,
  };

  return (
    <FormScreen
      title={t('emergency.title')}
      subtitle={name}
      query={query}
      form={form}
      submitLabel={t(config.isReviewed ? 'common.saveChanges' : 'emergency.confirmChoices')}
      onFinished={onSaved}
    >
      <SyncBanner status={config.syncStatus} />
      {config.syncStatus === 'pending' && (
        <Banner
          tone="warning"
          icon="schedule"
          title={t('sync.pending')}
          message={t('emergency.pendingMessage', { name })}
        />
      )}
      {hasConflict && (
        <Banner
          tone="info"
          icon="info"
          title={t('emergency.storedChoices')}
          message={describeChoices(config)}
        />
      )}
      <ListGroup>
        <StepperRow
          title={t('emergency.cap')}
          detail={t('emergency.capDetail', { count: draft.maxRepeatPerHour })}
          value={draft.maxRepeatPerHour}
          min={1}
          max={10}
          onChange={cap.onChange}
        />
      </ListGroup>
      <ModeSelector draft={draft} onChange={mode.onChange} />
      <RecipientList
        draft={draft}
        errorMessage={recipients.fieldState.error?.message}
        onChange={recipients.field.onChange}
      />
      <EmergencySummary draft={draft} />
    </FormScreen>
  );
}
