import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/hooks/useApiForm';
import { getRegionCode } from '@/localization/locale';
import { useAccount, useUpdateAccount } from '@/queries/account';
import { useChannels, useSendTestAlert } from '@/queries/notifications';
import { PermissionBanner } from '@/screens/common/PermissionBanner';

import { ChannelList } from './ChannelList';

export function AlertChannelsScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const [saveCount, setSaveCount] = useState(0);

  // The screen stays open with a new form, so that a test alert can follow the save.
  function restartForm() {
    showToast(t('alertChannels.saved'));
    setSaveCount(saveCount + 1);
  }

  if (accountQuery.data) {
    return <ChannelsForm key={saveCount} account={accountQuery.data} onSaved={restartForm} />;
  }
  return (
    <Screen title={t('alertChannels.title')}>
      <QueryView query={accountQuery}>{() => null}</QueryView>
    </Screen>
  );
}

function ChannelsForm({ account, onSaved }: { account: AccountResponse; onSaved: () => void }) {
  const { t } = useTranslation();
  const channelsQuery = useChannels();
  const updateAccount = useUpdateAccount({ hasInlineErrors: true });
  const form = useApiForm(
    {
      phoneNumber: account.formattedPhoneNumber ?? '',
      emailAlertsEnabled: account.emailAlertsEnabled,
    },
    ({ phoneNumber, emailAlertsEnabled }) =>
      updateAccount.mutateAsync({
        phoneNumber: phoneNumber.trim() || null,
        regionCode: getRegionCode(),
        emailAlertsEnabled,
      }),
  );
  const { control, formState } = form.methods;

  return (
    <FormScreen
      title={t('alertChannels.title')}
      query={channelsQuery}
      form={form}
      submitLabel={t('common.saveChanges')}
      onFinished={onSaved}
    >
      <PermissionBanner name="notifications" promptsIfUndetermined />
      <QueryView query={channelsQuery} skeleton={<Skeleton count={3} />}>
        {(channels) => <ChannelList account={account} channels={channels} />}
      </QueryView>
      <TextField
        control={control}
        name="phoneNumber"
        kind="phoneNumber"
        autoComplete="tel"
        isOptional
        label={t('alertChannels.number')}
        hint={t('alertChannels.numberHint')}
      />
      <ListGroup>
        <SwitchField
          control={control}
          name="emailAlertsEnabled"
          title={t('alertChannels.emailSwitch')}
          detail={t('alertChannels.emailSwitchDetail')}
        />
      </ListGroup>
      {/* A test goes to the saved number, so it would prove nothing about an unsaved one. */}
      <TestAlertButton disabled={formState.isDirty} />
    </FormScreen>
  );
}

function TestAlertButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const sendTestAlert = useSendTestAlert();
  const confirmSending = () => showToast(t('alertChannels.testSent'));
  return (
    <Button
      variant="outlined"
      icon="send"
      label={t('alertChannels.sendTest')}
      disabled={disabled}
      requiresConnection
      isLoading={sendTestAlert.isPending}
      onPress={() => sendTestAlert.mutate(undefined, { onSuccess: confirmSending })}
    />
  );
}
