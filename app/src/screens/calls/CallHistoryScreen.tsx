import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallOutcome, CallResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedSectionList } from '@/components/PagedSectionList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useCalls } from '@/queries/calls';
import { CallButton } from '@/screens/common/CallButton';
import { useTimeZoneNote } from '@/screens/common/usePhonePresence';
import { formatDay } from '@/utils/formatTime';
import { parseWallClock, toWallClock } from '@/utils/wallClock';

import { CallRow } from './CallRow';
import { CallSheet } from './CallSheet';
import { OutcomeFilter } from './OutcomeFilter';

export function CallHistoryScreen() {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const subtitle = useTimeZoneNote(phone) ?? phone.seniorName;
  const today = toWallClock(useNow(60_000), phone.utcOffsetMin);
  const [outcome, setOutcome] = useState<CallOutcome | null>(null);
  const [pressedCall, setPressedCall] = useState<CallResponse | null>(null);
  const callsQuery = useCalls(phone.id, outcome);
  // The list's copy is newer when a call ends while its sheet is open.
  const selectedCall = callsQuery.data?.find(({ id }) => id === pressedCall?.id) ?? pressedCall;

  const emptyState = outcome ? (
    <EmptyState
      icon="filter-list"
      title={t('calls.noMatchesTitle')}
      message={t('calls.noMatchesMessage', { outcome: t(`calls.statuses.${outcome}`) })}
    >
      <Button variant="outlined" label={t('calls.showAll')} onPress={() => setOutcome(null)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="history"
      title={t('calls.emptyTitle')}
      message={t('calls.emptyMessage', { name: phone.seniorName })}
    >
      <CallButton phone={phone} />
    </EmptyState>
  );

  return (
    <ScreenFrame title={t('calls.title')} subtitle={subtitle} query={callsQuery}>
      <OutcomeFilter value={outcome} onChange={setOutcome} />
      <PagedSectionList
        // Each filter's list starts at the top.
        key={outcome}
        query={callsQuery}
        getSectionTitle={(call) => formatDay(parseWallClock(call.startedAt), today)}
        renderRow={(call) => <CallRow call={call} onPress={() => setPressedCall(call)} />}
        emptyState={emptyState}
      />
      {/* A modal would cover the screen that a pressed notification opens. */}
      {selectedCall && <CallSheet call={selectedCall} onClose={() => setPressedCall(null)} />}
    </ScreenFrame>
  );
}
