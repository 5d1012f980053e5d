import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useLeavePhone } from '@/queries/members';
import { useAccountId } from '@/stores/session';

import { isLastOwner } from './memberships';

export function LeavePhoneRow({ members }: { members: MemberResponse[] }) {
  const { t } = useTranslation();
  const { id: phoneId, seniorName } = useCurrentPhone();
  const accountId = useAccountId();
  const leavePhone = useLeavePhone(phoneId);
  const requestConfirmation = useConfirmation();

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: t('caregivers.leaveTitle', { seniorName }),
      message: t('caregivers.leaveMessage', { seniorName }),
      confirmLabel: t('caregivers.leaveConfirm'),
    });
    if (isConfirmed && accountId) leavePhone.mutate(accountId);
  }

  if (isLastOwner(members, accountId)) {
    return (
      <ListRow
        icon="info"
        tone="neutral"
        title={t('caregivers.lastOwnerTitle')}
        detail={t('caregivers.lastOwnerMessage', { seniorName })}
      />
    );
  }
  return (
    <ListRow
      icon="logout"
      tone="danger"
      title={t('caregivers.leave')}
      detail={t('caregivers.leaveDetail')}
      requiresConnection
      disabled={leavePhone.isPending}
      onPress={() => void confirmLeaving()}
    />
  );
}
