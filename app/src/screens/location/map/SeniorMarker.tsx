import { StyleSheet, View } from 'react-native';

import type { CaregiverPhone } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { lightColors } from '@/styles/colors';
import { radius } from '@/styles/metrics';

export function SeniorMarker({ phone }: { phone: CaregiverPhone }) {
  return (
    <View style={styles.ring}>
      <Avatar name={phone.seniorName} photoUrl={phone.photoUrl} size={36} />
    </View>
  );
}

// A light ring stands out on both basemaps.
const styles = StyleSheet.create({
  ring: {
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: lightColors.surface,
    boxShadow: `0 2px 6px -1px ${lightColors.scrim}`,
  },
});
