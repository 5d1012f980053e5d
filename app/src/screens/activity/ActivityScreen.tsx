import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useActivity } from '@/queries/activity';
import { CallButton } from '@/screens/common/CallButton';
import { useTimeZoneNote } from '@/screens/common/usePhonePresence';
import { formatTime } from '@/utils/formatTime';
import { parseClockTime } from '@/utils/wallClock';

import { ActivityCard, type Period } from './ActivityCard';
import { NoCallsSetting } from './NoCallsSetting';
import { PartnerList } from './PartnerList';

const DAY_COUNTS: Record<Period, number> = { week: 7, month: 30 };
// The hours that the server's `nightCallCount` covers.
const NIGHT_START = parseClockTime('22:00');
const NIGHT_END = parseClockTime('06:00');

export function ActivityScreen() {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const subtitle = useTimeZoneNote(phone) ?? phone.seniorName;
  const [period, setPeriod] = useState<Period>('week');
  const activityQuery = useActivity(phone.id, DAY_COUNTS[period]);

  return (
    <Screen title={t('activity.title')} subtitle={subtitle} query={activityQuery}>
      <SegmentedControl
        accessibilityLabel={t('activity.period')}
        options={[
          { value: 'week', label: t('activity.dayCount', { count: DAY_COUNTS.week }) },
          { value: 'month', label: t('activity.dayCount', { count: DAY_COUNTS.month }) },
        ]}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={activityQuery} skeleton={<Skeleton shape="cards" count={3} />}>
        {(activity) => (
          <>
            <ActivityCard activity={activity} period={period} />
            {activity.callCount === 0 && <CallButton phone={phone} />}
            <NoCallsSetting />
            <NightCalls callCount={activity.nightCallCount} />
            <PartnerList partners={activity.topPartners} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function NightCalls({ callCount }: { callCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneId = useCurrentPhone().id;
  const openQuietHours = () => navigation.navigate('Settings', { phoneId, field: 'quietStart' });
  return (
    <ListGroup>
      <ListRow
        icon="bedtime"
        tone="info"
        title={t('activity.nightCallCount', { count: callCount })}
        detail={t('activity.nightHours', {
          start: formatTime(NIGHT_START),
          end: formatTime(NIGHT_END),
        })}
        onPress={callCount > 0 ? openQuietHours : undefined}
      />
    </ListGroup>
  );
}
