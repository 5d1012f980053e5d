import { ScrollView, StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Divider } from '@/components/Divider';
import { QueryView } from '@/components/QueryView';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/metrics';

import { Caption, ControlCard } from './ControlCard';
import { useOutbox, type OutboxMessage } from '../deviceQueries';

const MAX_MESSAGE_COUNT = 20;
const CHANNEL_BADGES = {
  email: { label: 'E-mail', icon: 'mail', tone: 'primary' },
  sms: { label: 'Text', icon: 'sms', tone: 'warning' },
  push: { label: 'Push', icon: 'notifications', tone: 'info' },
} as const;

export function OutboxCard() {
  const outboxQuery = useOutbox();
  return (
    <ControlCard title="Outbox" icon="outbox">
      <Caption>E-mailed codes, texts and pushes arrive here, newest first.</Caption>
      <QueryView query={outboxQuery} skeleton={null}>
        {({ items: messages }) => (
          <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.listContent}>
            {messages.slice(0, MAX_MESSAGE_COUNT).map((message, index) => (
              <MessageRow key={messages.length - index} message={message} />
            ))}
          </ScrollView>
        )}
      </QueryView>
    </ControlCard>
  );
}

function MessageRow({ message: { channel, to, text } }: { message: OutboxMessage }) {
  return (
    <Column gap="sm">
      <Divider />
      <Row gap="sm">
        <Badge {...CHANNEL_BADGES[channel]} />
        {channel !== 'push' && <Caption>{to}</Caption>}
      </Row>
      <Text selectable variant="detail">
        {text.trim()}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 360 }, listContent: { gap: spacing.sm } });
