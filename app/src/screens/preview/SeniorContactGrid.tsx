import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/styles/metrics';
import { useSeniorTheme } from '@/styles/seniorTheme';
import { getInitials } from '@/utils/text';

import { SeniorTouchable } from './SeniorButton';
import { SeniorText } from './SeniorText';

export interface SeniorContact {
  id: string;
  name: string;
  number: string;
  blocked: boolean;
  imageSource: ImageSource | null;
}

interface SeniorContactGridProps {
  contacts: SeniorContact[];
  showsNames: boolean;
  onContactPress?: (contact: SeniorContact) => void;
}

export function SeniorContactGrid({
  contacts,
  showsNames,
  onContactPress,
}: SeniorContactGridProps) {
  const cellPadding = useSeniorTheme().targetGap / 2;
  return (
    <View style={[styles.grid, { margin: -cellPadding }]}>
      {contacts.map((contact) => (
        <View key={contact.id} style={[styles.cell, { padding: cellPadding }]}>
          <SeniorTouchable
            label={contact.name}
            onPress={onContactPress && (() => onContactPress(contact))}
            style={styles.tile}
          >
            <SeniorContactPhoto contact={contact} />
            {showsNames && <SeniorText numberOfLines={2}>{contact.name}</SeniorText>}
          </SeniorTouchable>
        </View>
      ))}
    </View>
  );
}

/** A square as wide as its parent: the photo, over the initials while it loads or is missing. */
export function SeniorContactPhoto({ contact }: { contact: SeniorContact }) {
  const { colors, outline } = useSeniorTheme();
  return (
    <View aria-hidden style={[styles.photo, outline, { backgroundColor: colors.neutral }]}>
      <SeniorText variant="page" color="onNeutral">
        {getInitials(contact.name)}
      </SeniorText>
      {contact.imageSource && (
        <Image
          source={contact.imageSource}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%' },
  tile: { gap: spacing.xxs },
  photo: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
