import type { ReminderResponse } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';
import { SyncBadge } from '@/components/SyncBadge';
import { spacing } from '@/styles/metrics';
import type { WallClock } from '@/utils/wallClock';

import { describeAudio, describeLastOccurrence } from './describeReminder';

const AUDIO_ICONS = { recording: 'mic', speech: 'record-voice-over' } as const;
const OCCURRENCE_APPEARANCES = {
  shown: { tone: 'primary', icon: 'check' },
  acknowledged: { tone: 'primary', icon: 'done-all' },
  missed: { tone: 'danger', icon: 'error' },
} as const;

export interface ReminderItemProps {
  reminder: ReminderResponse;
  /** The managed phone's current clock. */
  today: WallClock;
}

export function ReminderBadges({ reminder, today }: ReminderItemProps) {
  const { lastOccurrenceStatus, syncStatus } = reminder;
  const audio = describeAudio(reminder);
  const lastOccurrence = describeLastOccurrence(reminder, today);
  if (audio === null && lastOccurrence === null && syncStatus === 'applied') return null;
  return (
    <Row wrap gap="xs" style={{ paddingTop: spacing.xs }}>
      {audio !== null && <Badge icon={AUDIO_ICONS[reminder.audioSource]} label={audio} />}
      {lastOccurrence !== null && lastOccurrenceStatus !== null && (
        <Badge {...OCCURRENCE_APPEARANCES[lastOccurrenceStatus]} label={lastOccurrence} />
      )}
      <SyncBadge status={syncStatus} />
    </Row>
  );
}
