import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useChangeMemberRole, useRemoveMember } from '@/queries/members';
import { useAccountId } from '@/stores/session';
import type { Tone } from '@/styles/colors';

import type { ActiveMember } from './memberships';
import { RowActions } from './RowActions';

const ROLE_TONES: Record<Role, Tone> = { owner: 'primary', comanager: 'info', contact: 'neutral' };

export function MemberRow({ member }: { member: ActiveMember }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const { id, displayName: name, photoUrl } = member.account;
  const isOwnAccount = useAccountId() === id;
  return (
    <Column>
      <ListRow
        leading={<Avatar name={name} photoUrl={photoUrl} />}
        title={isOwnAccount ? t('caregivers.ownName', { name }) : name}
        detail={member.inviteEmail}
        footer={
          <Badge tone={ROLE_TONES[member.role]} label={t(`caregivers.role.${member.role}`)} />
        }
      />
      {phone.role === 'owner' && !isOwnAccount && <MemberActions member={member} />}
    </Column>
  );
}

function MemberActions({ member: { account, role } }: { member: ActiveMember }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const changeRole = useChangeMemberRole(phone.id);
  const removeMember = useRemoveMember(phone.id);
  const requestConfirmation = useConfirmation();
  const names = { name: account.displayName, seniorName: phone.seniorName };
  const newRole = role === 'owner' ? 'comanager' : 'owner';

  async function confirmRoleChange() {
    const isConfirmed = await requestConfirmation({
      title: t(`caregivers.changeRole.${newRole}.title`, names),
      message: t(`caregivers.changeRole.${newRole}.message`, names),
      confirmLabel: t(`caregivers.changeRole.${newRole}.action`),
      isDestructive: false,
    });
    if (isConfirmed) changeRole.mutate({ accountId: account.id, role: newRole });
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('caregivers.removeTitle', names),
      message: t(
        role === 'contact' ? 'caregivers.removeCallerMessage' : 'caregivers.removeMessage',
        names,
      ),
      confirmLabel: t('caregivers.remove'),
    });
    if (isConfirmed) removeMember.mutate(account.id);
  }

  return (
    <RowActions label={account.displayName}>
      {role !== 'contact' && (
        <Button
          variant="text"
          label={t(`caregivers.changeRole.${newRole}.action`)}
          requiresConnection
          isLoading={changeRole.isPending}
          onPress={() => void confirmRoleChange()}
        />
      )}
      <Button
        variant="text"
        tone="danger"
        label={t('caregivers.remove')}
        requiresConnection
        isLoading={removeMember.isPending}
        onPress={() => void confirmRemoval()}
      />
    </RowActions>
  );
}
