import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaregiverPhone, ContactPhone, PhoneResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { ALERT_APPEARANCES } from '@/screens/alerts/alertAppearances';
import { describeCurrentPosition } from '@/screens/location/describeLocation';
import { formatTimeAgo } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';

import { BatteryIcon } from './BatteryIcon';
import { formatBatteryLevel, formatNetworkType, isBatteryLow } from './phoneStatus';
import { SignalBars } from './SignalBars';

/** Memoized, so that one phone's telemetry re-renders one card. */
export const PhoneCard = memo(function PhoneCard({ phone }: { phone: PhoneResponse }) {
  return isCaregiverPhone(phone) ? (
    <CaregiverPhoneCard phone={phone} />
  ) : (
    <ContactPhoneCard phone={phone} />
  );
});

function CaregiverPhoneCard({ phone }: { phone: CaregiverPhone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [worstAlertKind] = phone.activeAlertKinds;
  const alertSummary = worstAlertKind && t(`phones.alertSummary.${worstAlertKind}`);
  useChangeAnnouncement(alertSummary && `${phone.seniorName}: ${alertSummary}`);
  const detail = joinDetails(
    t('phones.seen', { time: formatTimeAgo(phone.lastSeenAt, now) }),
    describeCurrentPosition(phone, now),
  );
  const badge = worstAlertKind ? (
    <Badge
      tone="danger"
      icon="notifications"
      label={t('phones.alertCount', { count: phone.activeAlertCount })}
    />
  ) : (
    <Badge icon="check-circle" label={t('phones.noAlerts')} />
  );

  return (
    <Card onPress={() => navigation.navigate('Dashboard', { phoneId: phone.id })}>
      <CardHeading phone={phone} detail={detail} badge={badge} />
      <Divider />
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          <BatteryIcon phone={phone} />
          <Text variant="detailBold" color={isBatteryLow(phone) ? 'danger' : 'text'}>
            {formatBatteryLevel(phone)}
          </Text>
        </Row>
        <Row gap="sm">
          <SignalBars barCount={phone.signalBars} />
          <Text variant="detailBold">{formatNetworkType(phone)}</Text>
        </Row>
        <Row gap="xs">
          <Icon name="call" color="primary" size={18} />
          <Text variant="detailBold">{t('phones.callsToday', { count: phone.callsToday })}</Text>
        </Row>
      </Row>
      {alertSummary && (
        <Banner isStatic {...ALERT_APPEARANCES[worstAlertKind]} title={alertSummary} />
      )}
    </Card>
  );
}

function ContactPhoneCard({ phone }: { phone: ContactPhone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('VideoCaller', { phoneId: phone.id })}>
      <CardHeading
        phone={phone}
        detail={t('phones.videoCallerDetail')}
        badge={<Badge icon="videocam" label={t('dashboard.tiles.videoCall')} />}
      />
    </Card>
  );
}

function CardHeading({
  phone,
  detail,
  badge,
}: {
  phone: PhoneResponse;
  detail: string;
  badge: ReactNode;
}) {
  const avatarSize = useIsNarrowScreen() ? 56 : 72;
  return (
    <Row gap="md">
      <Avatar name={phone.seniorName} photoUrl={phone.photoUrl} size={avatarSize} />
      <Column grow gap="xs">
        <Column>
          <Text variant="title">{phone.seniorName}</Text>
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        </Column>
        {badge}
      </Column>
      <Icon name="chevron-right" color="textMuted" />
    </Row>
  );
}
