import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import { useResendInvite, useRevokeInvite } from '@/queries/members';
import { joinDetails } from '@/utils/text';

import { countRemainingDays } from './memberships';
import { RowActions } from './RowActions';

export function SentInviteRow({ invite }: { invite: MemberResponse }) {
  const { t } = useTranslation();
  const resendInvite = useResendInvite(invite.phoneId);
  const revokeInvite = useRevokeInvite(invite.phoneId);
  const requestConfirmation = useConfirmation();
  const remainingDays = countRemainingDays(invite.inviteExpiresAt, useNow());
  const isExpired = remainingDays === 0;
  const email = invite.inviteEmail;

  async function confirmResend() {
    const isConfirmed = await requestConfirmation({
      title: t('caregivers.resendTitle'),
      message: t('caregivers.resendMessage', { email }),
      confirmLabel: t('caregivers.resend'),
      isDestructive: false,
    });
    if (!isConfirmed) return;
    resendInvite.mutate(invite.id, {
      onSuccess: () => showToast(t('caregivers.inviteSent', { email })),
    });
  }

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('caregivers.revokeTitle'),
      message: t('caregivers.revokeMessage', { email }),
      confirmLabel: t('caregivers.revoke'),
    });
    if (isConfirmed) revokeInvite.mutate(invite.id);
  }

  return (
    <Column>
      <ListRow
        icon="mail"
        tone={isExpired ? 'warning' : 'info'}
        title={email}
        detail={joinDetails(
          t(`caregivers.role.${invite.role}`),
          !isExpired && t('invites.daysLeft', { count: remainingDays }),
        )}
        footer={
          isExpired && <Badge tone="warning" icon="schedule" label={t('caregivers.expired')} />
        }
      />
      <RowActions label={email}>
        <Button
          variant="text"
          label={t('caregivers.resend')}
          requiresConnection
          isLoading={resendInvite.isPending}
          onPress={() => void confirmResend()}
        />
        <Button
          variant="text"
          tone="danger"
          label={t('caregivers.revoke')}
          requiresConnection
          isLoading={revokeInvite.isPending}
          onPress={() => void confirmRevocation()}
        />
      </RowActions>
    </Column>
  );
}
