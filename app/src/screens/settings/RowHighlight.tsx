import { useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

const BORDER_WIDTH = 2;

interface RowHighlightProps extends PropsWithChildren {
  onFirstLayout: (row: View) => void;
}

/** Outlines the row of a `ListGroup` to which another screen linked. */
export function RowHighlight({ onFirstLayout, children }: RowHighlightProps) {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const hasLayoutRef = useRef(false);

  function reportFirstLayout() {
    if (viewRef.current && !hasLayoutRef.current) onFirstLayout(viewRef.current);
    hasLayoutRef.current = true;
  }

  return (
    <View ref={viewRef} onLayout={reportFirstLayout} style={styles.outline}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.card,
    borderColor: colors.primary,
  },
}));
