import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContactResponse } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Column } from '@/components/Stack';
import { SyncBadge } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import { useMediaSource } from '@/hooks/useMediaSource';
import { spacing } from '@/styles/metrics';

export function ContactTile({
  contact,
  onPress,
}: {
  contact: ContactResponse;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const photoSource = useMediaSource(contact.photoUrl);
  const isOnPhone = contact.syncStatus === 'applied' && !contact.blocked;
  return (
    <Card isEdgeToEdge onPress={onPress}>
      <View>
        <Photo
          name={contact.name}
          source={photoSource}
          initialsSize={44}
          style={[styles.photo, !isOnPhone && styles.dimmed]}
        />
        <Column gap="xs" style={styles.badges}>
          {contact.blocked && <Badge tone="danger" icon="block" label={t('contacts.blocked')} />}
          {contact.videoAllowed && !contact.blocked && (
            <Badge icon="videocam" label={t('contacts.video')} />
          )}
          <SyncBadge status={contact.syncStatus} />
        </Column>
      </View>
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {contact.name}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.2 },
  dimmed: { opacity: 0.5 },
  badges: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  name: { padding: spacing.md },
});
