import { StyleSheet, View } from 'react-native';

import { HandsetFrame } from '@/components/HandsetFrame';
import { illustrationColors } from '@/styles/colors';

const TILE_COLORS = ['teal', 'peach', 'yellow', 'blue', 'peach', 'teal'] as const;

export function NoPhonesIllustration() {
  return (
    <HandsetFrame style={styles.handset}>
      {TILE_COLORS.map((color, index) => (
        <View key={index} style={[styles.tile, { backgroundColor: illustrationColors[color] }]} />
      ))}
    </HandsetFrame>
  );
}

const styles = StyleSheet.create({
  handset: {
    width: 100,
    height: 146,
    borderRadius: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  tile: { width: 30, height: 30, borderRadius: 8 },
});
