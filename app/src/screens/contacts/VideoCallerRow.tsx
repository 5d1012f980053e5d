import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { useNow } from '@/hooks/useNow';

const APPEARANCES = {
  active: { icon: 'how-to-reg', tone: 'primary' },
  invited: { icon: 'mail', tone: 'info' },
  expired: { icon: 'schedule', tone: 'warning' },
} as const;

/** A contact's invite or account. It opens Caregivers, where either is resent or withdrawn. */
export function VideoCallerRow({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getCallerState(member, useNow());
  return (
    <ListRow
      {...APPEARANCES[state]}
      title={t(`contacts.caller.${state}`)}
      detail={member.inviteEmail}
      onPress={() => navigation.navigate('Caregivers', { phoneId: member.phoneId })}
    />
  );
}

function getCallerState({ status, inviteExpiresAt }: MemberResponse, now: number) {
  if (status === 'active') return 'active';
  return inviteExpiresAt && Date.parse(inviteExpiresAt) <= now ? 'expired' : 'invited';
}
