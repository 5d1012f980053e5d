import { View } from 'react-native';

import { radius } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  accessibilityLabel,
}: {
  fraction: number;
  accessibilityLabel: string;
}) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
}));
