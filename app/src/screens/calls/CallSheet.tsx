import { useTranslation } from 'react-i18next';

import type { CallResponse } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { formatDuration, formatFullDate, formatTime } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';
import { parseWallClock } from '@/utils/wallClock';

import { CorrectionList } from './CorrectionList';
import { CALL_APPEARANCES, explainCall, getCallStatus, getPartnerName } from './describeCall';
import { SettingLink } from './SettingLink';

/** Says why a call got its outcome, and offers what would change the next one's. */
export function CallSheet({ call, onClose }: { call: CallResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const status = getCallStatus(call);
  const startedAt = parseWallClock(call.startedAt);
  return (
    <Sheet isOpen title={getPartnerName(call)} onClose={onClose}>
      <Card>
        <Badge {...CALL_APPEARANCES[status]} label={t(`calls.statuses.${status}`)} />
        <Text>{explainCall(call, phone.seniorName)}</Text>
        <Text variant="detail" color="textMuted">
          {joinDetails(formatFullDate(startedAt), formatTime(startedAt))}
          {'\n'}
          {joinDetails(
            t(`calls.types.${call.video ? 'video' : call.direction}`),
            call.name !== null && call.formattedNumber,
            call.durationSec > 0 && formatDuration(call.durationSec),
          )}
        </Text>
      </Card>
      <CorrectionList call={call} onFinished={onClose} />
      <SettingLink call={call} onNavigate={onClose} />
    </Sheet>
  );
}
