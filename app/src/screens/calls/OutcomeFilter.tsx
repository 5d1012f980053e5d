import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CallOutcome } from '@/api/types';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';
import { spacing } from '@/styles/metrics';

const OPTIONS = [null, ...Object.values(CallOutcome)];

interface OutcomeFilterProps {
  /** Null selects every outcome. */
  value: CallOutcome | null;
  onChange: (value: CallOutcome | null) => void;
}

export function OutcomeFilter({ value, onChange }: OutcomeFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label={t('calls.filter')} style={styles.chips}>
        {OPTIONS.map((outcome) => (
          <Chip
            key={outcome}
            label={outcome ? t(`calls.statuses.${outcome}`) : t('calls.all')}
            isSelected={outcome === value}
            onPress={() => onChange(outcome)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
