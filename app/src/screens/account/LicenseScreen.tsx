import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/styles/metrics';

import { getCredit } from './credits';

// A disclaimer is also in upper case, but longer.
const HEADING = /^[A-Z ,&]{1,70}$/;

export function LicenseScreen({ route }: ScreenProps<'License'>) {
  const { t } = useTranslation();
  const { name, license, paragraphs } = getCredit(route.params.creditName);
  return (
    <Screen title={name} subtitle={license}>
      {/* A keyboard can scroll only a view that has a focusable child. */}
      <View tabIndex={0} style={styles.introduction}>
        <Text variant="detail" color="textMuted">
          {t('account.about.licenseIntroduction', { name })}
        </Text>
      </View>
      <Card>
        {paragraphs?.map((paragraph, index) => (
          <Paragraph key={index} text={paragraph} />
        ))}
      </Card>
    </Screen>
  );
}

function Paragraph({ text }: { text: string }) {
  const isHeading = HEADING.test(text);
  return (
    <Text
      selectable
      accessibilityLanguage="en"
      role={isHeading ? 'heading' : undefined}
      variant={isHeading ? 'label' : 'body'}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
