import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { CallResponse } from '@/api/types';
import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useContacts } from '@/queries/contacts';
import { useListedNumbers } from '@/queries/listedNumbers';
import type { Tone } from '@/styles/colors';
import { useTheme } from '@/styles/theme';

import { listCorrections, type Correction } from './corrections';
import { getPartnerName } from './describeCall';
import { useApplyCorrection } from './useApplyCorrection';

const APPEARANCES: Record<Correction['kind'], { icon: IconName; tone?: Tone }> = {
  addContact: { icon: 'person-add' },
  allowNumber: { icon: 'verified-user' },
  exemptContact: { icon: 'verified-user' },
  blockNumber: { icon: 'block', tone: 'danger' },
  blockContact: { icon: 'block', tone: 'danger' },
  unblockNumber: { icon: 'lock-open' },
  unblockContact: { icon: 'lock-open' },
};

export function CorrectionList({
  call,
  onFinished,
}: {
  call: CallResponse;
  onFinished: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pressedKind, setPressedKind] = useState<Correction['kind']>();
  const phone = useCurrentPhone();
  const names = { partnerName: getPartnerName(call), name: phone.seniorName };
  const { applyCorrection, isSaving } = useApplyCorrection(names.partnerName, onFinished);
  const contactsQuery = useContacts(phone.id);
  const listedNumbersQuery = useListedNumbers(phone.id);
  const queries = [contactsQuery, listedNumbersQuery];

  if (!contactsQuery.data || !listedNumbersQuery.data) {
    if (queries.every((query) => query.data || query.errorUpdateCount === 0)) {
      return <Skeleton count={2} />;
    }
    const refetchQueries = () => queries.forEach((query) => void query.refetch());
    return (
      <Banner
        tone="neutral"
        icon="cloud-off"
        title={t('calls.correctionsUnavailable')}
        action={{ label: t('common.retry'), onPress: refetchQueries }}
      />
    );
  }

  const corrections = listCorrections(call, contactsQuery.data.items, listedNumbersQuery.data);
  if (corrections.length === 0) return null;
  return (
    <ListGroup>
      {corrections.map((correction) => (
        <ListRow
          key={correction.kind}
          {...APPEARANCES[correction.kind]}
          title={t(`calls.corrections.${correction.kind}.title`, names)}
          detail={t(`calls.corrections.${correction.kind}.detail`, names)}
          trailing={
            isSaving &&
            correction.kind === pressedKind && <ActivityIndicator color={colors.primary} />
          }
          requiresConnection
          disabled={isSaving}
          onPress={() => {
            setPressedKind(correction.kind);
            applyCorrection(correction);
          }}
        />
      ))}
    </ListGroup>
  );
}
