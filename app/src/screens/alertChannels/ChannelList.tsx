import { useTranslation } from 'react-i18next';

import type { AccountResponse, ChannelsResponse } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { usePushStatus, type PushStatus } from '@/queries/notifications';
import type { Tone } from '@/styles/colors';

const STATUS_TONES: Record<PushStatus, Tone> = {
  ready: 'primary',
  off: 'neutral',
  noAddress: 'warning',
  noPermission: 'warning',
  failing: 'danger',
};

interface ChannelListProps {
  account: AccountResponse;
  channels: ChannelsResponse;
}

/** Says of each channel whether an alert would reach this caregiver through it. */
export function ChannelList({ account, channels }: ChannelListProps) {
  const { t } = useTranslation();
  const pushStatus = usePushStatus() ?? 'noAddress';
  return (
    <ListGroup>
      <ChannelRow
        icon="notifications"
        status={pushStatus}
        title={t('alertChannels.push.title')}
        explanation={t(`alertChannels.push.${pushStatus}`)}
      />
      <ChannelRow
        icon="sms"
        status={channels.sms}
        title={t('alertChannels.sms.title')}
        explanation={t(`alertChannels.sms.${channels.sms}`, {
          number: account.formattedPhoneNumber,
        })}
      />
      <ChannelRow
        icon="mail"
        status={channels.email}
        title={t('alertChannels.email.title')}
        explanation={
          channels.email === 'failing'
            ? t('alertChannels.email.failing', { email: account.email })
            : account.email
        }
      />
    </ListGroup>
  );
}

interface ChannelRowProps {
  icon: IconName;
  status: PushStatus;
  title: string;
  explanation: string;
}

function ChannelRow({ status, explanation, ...row }: ChannelRowProps) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status];
  const detail = (
    <>
      <Text variant="detailBold" color={tone}>
        {t(`alertChannels.statuses.${status}`)}
      </Text>
      {` · ${explanation}`}
    </>
  );
  return <ListRow {...row} tone={tone} detail={detail} />;
}
