import { impactAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContactResponse } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Column } from '@/components/Stack';
import { SyncBadge } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMediaSource } from '@/hooks/useMediaSource';
import { spacing } from '@/styles/metrics';
import { joinDetails } from '@/utils/text';

import type { MoveAction } from './useContactOrder';

// Shorter than the grid's drag delay, so that releasing a dragged tile never counts as a press.
const LONG_PRESS_DELAY_MS = 300;

interface ContactTileProps {
  contact: ContactResponse;
  moveActions: MoveAction[];
  onPress: () => void;
}

export function ContactTile({ contact, moveActions, onPress }: ContactTileProps) {
  const { t } = useTranslation();
  const photoSource = useMediaSource(contact.photoUrl);
  const isOnPhone = contact.syncStatus === 'applied' && !contact.blocked;
  const hasVideo = contact.videoAllowed && !contact.blocked;
  const enabledActions = moveActions.filter(({ disabled }) => !disabled);
  return (
    <Touchable
      aria-label={joinDetails(
        contact.name,
        contact.blocked && t('contacts.blocked'),
        hasVideo && t('contacts.video'),
        contact.syncStatus !== 'applied' && t(`sync.${contact.syncStatus}`),
      )}
      accessibilityActions={enabledActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        enabledActions.find(({ name }) => name === nativeEvent.actionName)?.moveContact()
      }
      onPress={() => onPress()}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => void impactAsync()}
    >
      <Card isEdgeToEdge>
        <View>
          <Photo
            name={contact.name}
            source={photoSource}
            initialsSize={44}
            style={[styles.photo, !isOnPhone && styles.dimmed]}
          />
          <Column gap="xs" style={styles.badges}>
            {contact.blocked && <Badge tone="danger" icon="block" label={t('contacts.blocked')} />}
            {hasVideo && <Badge icon="videocam" label={t('contacts.video')} />}
            <SyncBadge status={contact.syncStatus} />
          </Column>
        </View>
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {contact.name}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.2, pointerEvents: 'none' },
  dimmed: { opacity: 0.5 },
  badges: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  name: { padding: spacing.md },
});
