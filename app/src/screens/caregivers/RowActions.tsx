import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Stack';
import { sizes, spacing } from '@/styles/metrics';

/** The text buttons under a list row, aligned with its title. `label` names whom they affect. */
export function RowActions({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row role="group" aria-label={label} wrap style={styles.actions}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    columnGap: spacing.lg,
    marginTop: -spacing.md,
    marginLeft: sizes.iconBox + spacing.sm,
  },
});
