import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tone } from '@/styles/colors';
import { sizes, spacing } from '@/styles/metrics';

import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable, type DisabledProps } from './Touchable';

export interface RowContentProps {
  title: string;
  /** Text, which may hold nested `Text` elements. */
  detail?: ReactNode;
  /** Left out when the text is large and needs the width. */
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** Shown under the text, such as a badge. */
  footer?: ReactNode;
}

export function RowContent({
  title,
  detail,
  icon,
  tone,
  leading,
  footer,
  trailing,
}: RowContentProps & { trailing?: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" style={styles.row}>
      {icon && !isLargeText ? <IconBox icon={icon} tone={tone} /> : leading}
      <Column grow gap="xxs">
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        ) : null}
        {footer}
      </Column>
      {trailing}
    </Row>
  );
}

interface ListRowProps extends RowContentProps, DisabledProps {
  /** By default a chevron, if the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  onPress,
  trailing,
  disabled,
  requiresConnection,
  ...content
}: ListRowProps) {
  if (!onPress) return <RowContent {...content} trailing={trailing} />;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      requiresConnection={requiresConnection}
    >
      <RowContent
        {...content}
        trailing={trailing ?? <Icon name="chevron-right" color="textMuted" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingVertical: 10, gap: spacing.md },
});
