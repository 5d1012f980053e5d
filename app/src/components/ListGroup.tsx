import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card isEdgeToEdge style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

/** One row's slice of a `ListGroup` card, for virtualized lists. */
export function ListGroupItem({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>) {
  const styles = useStyles();
  return (
    <View style={[styles.rows, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  rows: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
}));
