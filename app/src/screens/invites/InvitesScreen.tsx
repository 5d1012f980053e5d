import { useTranslation } from 'react-i18next';

import type { InviteResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/types';
import { useAccount } from '@/queries/account';
import { useAcceptInvite, useReceivedInvites } from '@/queries/invites';

import { InviteCard } from './InviteCard';

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>) {
  const { t } = useTranslation();
  const email = useAccount().data?.email ?? t('invites.emailFallback');
  const invitesQuery = useReceivedInvites();
  // A card unmounts as soon as its invite is accepted, so the screen holds this mutation.
  const acceptInvite = useAcceptInvite();

  function acceptAndOpenPhone(inviteId: string) {
    acceptInvite.mutate(inviteId, {
      onSuccess: ({ phoneId, role }) =>
        navigation.replace(role === 'contact' ? 'VideoCaller' : 'Dashboard', { phoneId }),
    });
  }

  const renderInvite = (invite: InviteResponse) => (
    <InviteCard
      key={invite.id}
      invite={invite}
      isAccepting={acceptInvite.isPending && acceptInvite.variables === invite.id}
      onAccept={() => acceptAndOpenPhone(invite.id)}
    />
  );
  const skeleton = <Skeleton shape="cards" count={1} />;
  const emptyState = (
    <EmptyState
      icon="mail"
      title={t('invites.emptyTitle')}
      message={t('invites.emptyMessage', { email })}
    >
      <Button
        variant="outlined"
        icon="refresh"
        label={t('invites.refresh')}
        isLoading={invitesQuery.isFetching}
        onPress={() => void invitesQuery.refetch()}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('invites.title')} query={invitesQuery}>
      <QueryView query={invitesQuery} skeleton={skeleton}>
        {(invites) => {
          if (invites.length > 0) return invites.map(renderInvite);
          return acceptInvite.isPending || acceptInvite.isSuccess ? skeleton : emptyState;
        }}
      </QueryView>
    </Screen>
  );
}
