import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PagedSectionList } from '@/components/PagedSectionList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import { useCurrentMemberPhone } from '@/providers/PhoneScope';
import { useSocket } from '@/providers/RealtimeProvider';
import { useCalls } from '@/queries/calls';
import { useLeavePhone } from '@/queries/members';
import { useAccountId } from '@/stores/session';
import { spacing } from '@/styles/metrics';
import { formatDay } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';

import { OwnCallRow } from './OwnCallRow';
import { SeniorCard } from './SeniorCard';

export function VideoCallerScreen() {
  const { t } = useTranslation();
  const phone = useCurrentMemberPhone();
  const accountId = useAccountId();
  const socket = useSocket();
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const leavePhone = useLeavePhone(phone.id);
  const callsQuery = useCalls(phone.id);
  const { refetch } = callsQuery;
  const name = phone.seniorName;

  // Only caregivers receive `call` events.
  useEffect(() => socket.subscribe('video:ended', () => void refetch()), [socket, refetch]);

  async function confirmLeave() {
    const isConfirmed = await requestConfirmation({
      title: t('video.caller.leaveTitle', { name }),
      message: t('video.caller.leaveMessage', { name }),
      confirmLabel: t('video.caller.leave'),
    });
    if (isConfirmed && accountId) leavePhone.mutate(accountId);
  }

  return (
    <ScreenFrame
      title={t('video.caller.title')}
      query={callsQuery}
      headerAction={
        <View style={{ paddingHorizontal: spacing.sm }}>
          <Button
            requiresConnection
            variant="text"
            tone="neutral"
            label={t('video.caller.leave')}
            isLoading={leavePhone.isPending}
            onPress={() => void confirmLeave()}
          />
        </View>
      }
    >
      <PagedSectionList
        query={callsQuery}
        header={<SeniorCard phone={phone} />}
        getSectionTitle={(call) => formatDay(toWallClock(call.startedAt), toWallClock(now))}
        renderRow={(call) => <OwnCallRow call={call} />}
        emptyState={
          <ListGroup>
            <ListRow
              icon="history"
              tone="neutral"
              title={t('video.caller.emptyTitle')}
              detail={t('video.caller.emptyMessage', { name })}
            />
          </ListGroup>
        }
      />
    </ScreenFrame>
  );
}
