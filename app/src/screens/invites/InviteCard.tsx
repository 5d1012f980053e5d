import { useTranslation } from 'react-i18next';

import type { InviteResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import { useDeclineInvite } from '@/queries/invites';
import { countRemainingDays } from '@/screens/caregivers/memberships';
import { joinDetails } from '@/utils/text';

interface InviteCardProps {
  invite: InviteResponse;
  isAccepting: boolean;
  onAccept: () => void;
}

export function InviteCard({ invite, isAccepting, onAccept }: InviteCardProps) {
  const { t } = useTranslation();
  const declineInvite = useDeclineInvite();
  const requestConfirmation = useConfirmation();
  const remainingDays = countRemainingDays(invite.inviteExpiresAt, useNow());
  const { seniorName, inviterName, role } = invite;

  async function confirmDecline() {
    const isConfirmed = await requestConfirmation({
      title: t('invites.declineTitle'),
      message: t('invites.declineMessage', { seniorName }),
      confirmLabel: t('invites.decline'),
    });
    if (isConfirmed) declineInvite.mutate(invite.id);
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar name={seniorName} photoUrl={null} size={64} />
        <Column grow gap="xxs">
          <Text role="heading" variant="title">
            {t('invites.phoneName', { seniorName })}
          </Text>
          <Text variant="detail" color="textMuted">
            {joinDetails(
              inviterName && t('invites.sender', { name: inviterName }),
              t('invites.daysLeft', { count: remainingDays }),
            )}
          </Text>
          <Badge tone="info" label={t(`caregivers.role.${role}`)} />
        </Column>
      </Row>
      <Divider />
      <Text>
        {t(role === 'contact' ? 'invites.contactAccess' : 'invites.caregiverAccess', {
          seniorName,
        })}
      </Text>
      <Row wrap gap="md">
        <Button
          grow
          variant="outlined"
          label={t('invites.decline')}
          requiresConnection
          disabled={isAccepting}
          isLoading={declineInvite.isPending}
          onPress={() => void confirmDecline()}
        />
        <Button
          grow
          icon="check"
          label={t('invites.accept')}
          requiresConnection
          disabled={declineInvite.isPending}
          isLoading={isAccepting}
          onPress={onAccept}
        />
      </Row>
    </Card>
  );
}
