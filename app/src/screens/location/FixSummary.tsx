import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useTimeZoneNote } from '@/screens/common/usePhonePresence';
import { joinDetails } from '@/utils/text';

import { describeFix, describeSeniorLocation, formatFixTime } from './describeLocation';
import { isFixStale, type Fix } from './fix';
import { StaleBadge } from './StaleBadge';

export function FixSummary({ fix }: { fix: Fix | null }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const timeZoneNote = useTimeZoneNote(phone);
  const now = useNow();
  const isStale = fix !== null && isFixStale(fix, now);

  return (
    <Column gap="xxs">
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="title">
          {fix ? describeSeniorLocation(phone, isStale) : t('location.noFix.title')}
        </Text>
        {isStale && <StaleBadge />}
      </Row>
      <Text variant="detail" color="textMuted">
        {fix
          ? joinDetails(formatFixTime(fix, phone.utcOffsetMin, now), describeFix(fix, now))
          : t('location.noFix.message', { name: phone.seniorName })}
      </Text>
      {fix && timeZoneNote !== undefined && (
        <Text variant="detail" color="textMuted">
          {timeZoneNote}
        </Text>
      )}
    </Column>
  );
}
