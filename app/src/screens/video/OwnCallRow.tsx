import { useTranslation } from 'react-i18next';

import type { CallResponse } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatDuration, formatTime } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';

const ANSWERED = { label: 'answered', icon: 'videocam', tone: 'primary' } as const;

// Worded from the caller's side: a call that the senior "missed" was "not answered".
const APPEARANCES = {
  inProgress: { label: 'inProgress', icon: 'videocam', tone: 'primary' },
  answered: ANSWERED,
  autoAnswered: ANSWERED,
  emergency: ANSWERED,
  missed: { label: 'missed', icon: 'missed-video-call', tone: 'warning' },
  blocked: { label: 'blocked', icon: 'videocam-off', tone: 'neutral' },
  quiet: { label: 'quiet', icon: 'bedtime', tone: 'info' },
  repeatLimited: { label: 'repeatLimited', icon: 'repeat', tone: 'info' },
} as const;

export function OwnCallRow({ call }: { call: CallResponse }) {
  const { t } = useTranslation();
  const { label, icon, tone } = APPEARANCES[call.outcome ?? 'inProgress'];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`video.caller.outcome.${label}`)}
      detail={call.durationSec > 0 && formatDuration(call.durationSec)}
      trailing={
        <Text variant="detail" color="textMuted">
          {formatTime(toWallClock(call.startedAt))}
        </Text>
      }
    />
  );
}
