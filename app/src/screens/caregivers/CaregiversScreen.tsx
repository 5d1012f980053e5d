import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useMembers } from '@/queries/members';

import { LeavePhoneRow } from './LeavePhoneRow';
import { MemberRow } from './MemberRow';
import { isActiveMember } from './memberships';
import { SentInviteRow } from './SentInviteRow';

export function CaregiversScreen({ navigation, route }: ScreenProps<'Caregivers'>) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const membersQuery = useMembers(phone.id);
  const footer = (
    <Button
      icon="person-add"
      label={t('caregivers.invite')}
      requiresConnection
      onPress={() => navigation.navigate('InviteForm', route.params)}
    />
  );

  return (
    <Screen
      title={t('caregivers.title')}
      subtitle={phone.seniorName}
      query={membersQuery}
      footer={footer}
    >
      <QueryView query={membersQuery}>{(members) => <MemberGroups members={members} />}</QueryView>
    </Screen>
  );
}

function MemberGroups({ members }: { members: MemberResponse[] }) {
  const { t } = useTranslation();
  const activeMembers = members.filter(isActiveMember);
  const caregivers = activeMembers.filter(({ role }) => role !== 'contact');
  const videoCallers = activeMembers.filter(({ role }) => role === 'contact');
  const invites = members.filter(({ status }) => status === 'invited');

  return (
    <>
      <ListGroup title={t('caregivers.careTeam')}>
        {caregivers.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListGroup>
      {caregivers.length === 1 && invites.length === 0 && (
        <Banner
          isStatic
          tone="info"
          icon="diversity-1"
          title={t('caregivers.singleCaregiverTitle')}
          message={t('caregivers.singleCaregiverMessage')}
        />
      )}
      {invites.length > 0 && (
        <ListGroup title={t('caregivers.invited')}>
          {invites.map((invite) => (
            <SentInviteRow key={invite.id} invite={invite} />
          ))}
        </ListGroup>
      )}
      {videoCallers.length > 0 && (
        <ListGroup title={t('caregivers.videoCallers')}>
          {videoCallers.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <LeavePhoneRow members={members} />
      </ListGroup>
    </>
  );
}
