import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { usePhones } from '@/queries/phones';
import { ActiveAlerts } from '@/screens/alerts/ActiveAlerts';
import { CallButton } from '@/screens/common/CallButton';
import { useIsPhoneOnline } from '@/screens/common/usePhonePresence';
import { LocationCard } from '@/screens/location/LocationCard';
import { PlaySoundRow } from '@/screens/location/PlaySoundRow';
import { ScreeningNotices } from '@/screens/settings/ScreeningNotices';
import { formatTime, formatTimeAgo } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';

import { SetupChecklist } from './SetupChecklist';
import { StatusCard } from './StatusCard';
import { TileGrid } from './TileGrid';

export function DashboardScreen({ navigation, route }: ScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const phonesQuery = usePhones();
  const isPhoneOnline = useIsPhoneOnline(phone);
  const now = useNow();
  const subtitle = isPhoneOnline
    ? t('dashboard.online', {
        time: formatTime(toWallClock(now, phone.utcOffsetMin)),
        name: phone.seniorName,
      })
    : t('dashboard.lastSeen', { time: formatTimeAgo(phone.lastSeenAt, now) });

  return (
    <Screen
      title={phone.seniorName}
      subtitle={subtitle}
      headerLeading={<Avatar name={phone.seniorName} photoUrl={phone.photoUrl} />}
      query={phonesQuery}
      alertsShownForPhoneId={phone.id}
      footer={<CallButton phone={phone} />}
    >
      <ActiveAlerts />
      <ScreeningNotices />
      <StatusCard />
      <SetupChecklist />
      <LocationCard />
      <TileGrid />
      <ListGroup>
        <PlaySoundRow />
        <ListRow
          icon="manage-history"
          tone="neutral"
          title={t('dashboard.recentChanges')}
          detail={t('dashboard.recentChangesDetail')}
          onPress={() => navigation.navigate('AuditLog', route.params)}
        />
        <ListRow
          icon="smartphone"
          tone="neutral"
          title={t('dashboard.phoneDetails')}
          detail={t(`dashboard.role.${phone.role}`)}
          onPress={() => navigation.navigate('PhoneDetails', route.params)}
        />
      </ListGroup>
    </Screen>
  );
}
