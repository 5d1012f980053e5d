import { StyleSheet } from 'react-native';

import type { AuditEventResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { IconBox } from '@/components/IconBox';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/styles/metrics';
import { formatTime } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';

import { describeAuditEvent } from './describeAuditEvent';
import { UndoButton } from './UndoButton';

export function AuditEventRow({ event, canUndo }: { event: AuditEventResponse; canUndo: boolean }) {
  const { actor } = event;
  const sentences = describeAuditEvent(event);
  const isLargeText = useIsLargeText();
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Row gap="md" align="flex-start" style={[styles.content, isLargeText && styles.fullWidth]}>
        {actor ? (
          <Avatar name={actor.displayName} photoUrl={actor.photoUrl} />
        ) : (
          <IconBox icon="person-off" tone="neutral" />
        )}
        <Column accessible grow gap="xxs">
          {sentences.map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
          <Text variant="detail" color="textMuted">
            {formatTime(toWallClock(event.createdAt))}
          </Text>
        </Column>
      </Row>
      {canUndo && <UndoButton auditEventId={event.id} description={sentences.join('. ')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, columnGap: spacing.sm },
  content: { flexGrow: 1, flexBasis: 190 },
  fullWidth: { flexBasis: '100%' },
});
