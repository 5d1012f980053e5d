import { useTranslation } from 'react-i18next';

import type { CallResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { IconBox } from '@/components/IconBox';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatDuration, formatTime } from '@/utils/formatTime';
import { parseWallClock } from '@/utils/wallClock';

import { CALL_APPEARANCES, getCallStatus, getPartnerName } from './describeCall';

export function CallRow({ call, onPress }: { call: CallResponse; onPress: () => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const status = getCallStatus(call);
  const { icon, tone } = CALL_APPEARANCES[status];

  const detail = (
    <>
      {`${t(`calls.types.${call.video ? 'video' : call.direction}`)} · `}
      <Text variant={tone === 'neutral' ? 'detail' : 'detailBold'} color={tone}>
        {t(`calls.statuses.${status}`)}
      </Text>
      {call.durationSec > 0 && ` · ${formatDuration(call.durationSec)}`}
    </>
  );
  const time = (
    <Text variant="detail" color="textMuted">
      {formatTime(parseWallClock(call.startedAt))}
    </Text>
  );
  return (
    <ListRow
      leading={
        call.name === null ? (
          <IconBox icon={icon} tone={tone} />
        ) : (
          <Avatar name={call.name} photoUrl={call.photoUrl} />
        )
      }
      title={getPartnerName(call)}
      detail={detail}
      footer={isLargeText && time}
      trailing={!isLargeText && time}
      onPress={onPress}
    />
  );
}
