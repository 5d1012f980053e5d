import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useConfirmation } from '@/hooks/useConfirmation';
import { describeError } from '@/localization/errorMessages';
import { useDeleteAccount } from '@/queries/account';
import { useMembersOfPhones } from '@/queries/members';
import { usePhones } from '@/queries/phones';
import { useAccountId } from '@/stores/session';

import { buildDeletionPlan, listLastOwnerPhones, type PhoneChoice } from './deletionPlan';
import { PhoneChoiceGroup } from './PhoneChoiceGroup';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const phonesQuery = usePhones();
  const ownedPhones = (phonesQuery.data ?? []).filter(({ role }) => role === 'owner');
  const membersQuery = useMembersOfPhones(ownedPhones.map(({ id }) => id));
  const [choices, setChoices] = useState<Record<string, PhoneChoice>>({});
  const lastOwnerPhones = listLastOwnerPhones(ownedPhones, membersQuery.data ?? [], accountId);
  const isLoaded = phonesQuery.data !== undefined && membersQuery.data !== undefined;
  const plan = isLoaded ? buildDeletionPlan(lastOwnerPhones, choices) : null;

  const renderChoiceGroups = () =>
    lastOwnerPhones.map((phone) => (
      <PhoneChoiceGroup
        key={phone.phoneId}
        phone={phone}
        choice={choices[phone.phoneId]}
        onChange={(choice) => setChoices({ ...choices, [phone.phoneId]: choice })}
      />
    ));

  return (
    <Screen title={t('account.deletion.title')} footer={<DeletionFooter plan={plan} />}>
      <ListGroup>
        <ListRow
          icon="person-off"
          tone="danger"
          title={t('account.deletion.profileTitle')}
          detail={t('account.deletion.profileDetail')}
        />
        <ListRow
          icon="notifications-off"
          tone="danger"
          title={t('account.deletion.alertsTitle')}
          detail={t('account.deletion.alertsDetail')}
        />
      </ListGroup>
      {lastOwnerPhones.length > 0 && (
        <Banner
          isStatic
          tone="info"
          icon="swap-horiz"
          title={t('account.deletion.lastOwner', { count: lastOwnerPhones.length })}
          message={t('account.deletion.choose', { count: lastOwnerPhones.length })}
        />
      )}
      <QueryView query={phonesQuery}>
        {() => <QueryView query={membersQuery}>{renderChoiceGroups}</QueryView>}
      </QueryView>
    </Screen>
  );
}

function DeletionFooter({ plan }: { plan: ReturnType<typeof buildDeletionPlan> }) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const requestConfirmation = useConfirmation();

  async function confirmDeletion() {
    if (!plan) return;
    const consequences = [
      ...plan.transfers.map((transfer) => t('account.deletion.transferSummary', transfer)),
      ...plan.removals.map((removal) => t('account.deletion.removalSummary', removal)),
      t('account.deletion.confirmMessage'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: consequences.join('\n\n'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteAccount.mutate(plan);
  }

  return (
    <>
      {deleteAccount.error && (
        <Banner
          tone="danger"
          icon="error"
          title={t('account.deletion.failed')}
          message={describeError(deleteAccount.error)}
        />
      )}
      <Button
        tone="danger"
        label={t('account.deletion.submit')}
        requiresConnection
        disabled={!plan}
        isLoading={deleteAccount.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}
