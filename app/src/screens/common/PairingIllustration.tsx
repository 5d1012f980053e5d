import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import { HandsetFrame } from '@/components/HandsetFrame';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/metrics';

/** How a pairing code looks on the managed phone's screen. */
export function SamplePairingCode() {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <Text variant="detail" color="textMuted" allowFontScaling={false}>
        {t('pairing.sampleCodeLabel')}
      </Text>
      <Text variant="figure" allowFontScaling={false} style={styles.code}>
        K7PM 4XQ2
      </Text>
    </Column>
  );
}

export function PairingIllustration() {
  return (
    <GradientPanel style={styles.panel}>
      <HandsetFrame style={styles.handset}>
        <SamplePairingCode />
      </HandsetFrame>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { height: 160, justifyContent: 'flex-start', paddingTop: spacing.xl },
  handset: { width: 204, height: 240, paddingTop: spacing.xxl },
  code: { letterSpacing: 1.5 },
});
