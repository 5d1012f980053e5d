import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/styles/metrics';

import { IconButton } from './IconButton';
import { RowContent, type RowContentProps } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';
import { useIsDisabled, type DisabledProps } from './Touchable';

interface StepperRowProps extends RowContentProps, DisabledProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  value,
  min,
  max,
  step = 1,
  onChange,
  disabled,
  requiresConnection,
  ...content
}: StepperRowProps) {
  const { t } = useTranslation();
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  useChangeAnnouncement(String(value));
  return (
    <Row wrap style={styles.row}>
      <View style={styles.content}>
        <RowContent {...content} />
      </View>
      <Row gap="xs" style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="tinted"
          accessibilityLabel={t('common.decrease', { name: content.title })}
          disabled={isDisabled || value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="title" isCentered style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel={t('common.increase', { name: content.title })}
          disabled={isDisabled || value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  content: { flexGrow: 1, flexBasis: 110 },
  stepper: { paddingVertical: spacing.md },
  value: { minWidth: 28 },
});
