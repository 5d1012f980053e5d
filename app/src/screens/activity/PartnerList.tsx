import { useTranslation } from 'react-i18next';

import type { CallPartner } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { IconBox } from '@/components/IconBox';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { getPartnerName } from '@/screens/calls/describeCall';
import { countDaysBetween, parseWallClock, toWallClock } from '@/utils/wallClock';

export function PartnerList({ partners }: { partners: CallPartner[] }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const today = toWallClock(useNow(), phone.utcOffsetMin);
  if (partners.length === 0) return null;

  function describeLastCall({ lastCallAt }: CallPartner) {
    const dayCount = countDaysBetween(parseWallClock(lastCallAt), today);
    return dayCount > 0 ? t('activity.lastCall', { count: dayCount }) : t('activity.lastCallToday');
  }

  return (
    <ListGroup title={t('activity.partners', { name: phone.seniorName })}>
      {partners.map((partner, index) => (
        <ListRow
          key={partner.contactId ?? index}
          leading={
            partner.name === null ? (
              <IconBox icon="call" tone="neutral" />
            ) : (
              <Avatar name={partner.name} photoUrl={partner.photoUrl} />
            )
          }
          title={getPartnerName(partner)}
          detail={describeLastCall(partner)}
          trailing={
            <Text
              variant="header"
              aria-label={t('activity.callCount', { count: partner.callCount })}
            >
              {partner.callCount}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
