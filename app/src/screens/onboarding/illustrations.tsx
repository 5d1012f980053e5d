import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { HandsetFrame } from '@/components/HandsetFrame';
import { Icon } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { Photo } from '@/components/Photo';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SamplePairingCode } from '@/screens/common/PairingIllustration';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';
import danielPortrait from '@assets/portraits/daniel.png';
import junePortrait from '@assets/portraits/june.png';
import leoPortrait from '@assets/portraits/leo.png';
import mayaPortrait from '@assets/portraits/maya.png';
import rosePortrait from '@assets/portraits/rose.png';

export const ILLUSTRATION_HEIGHT = 340;

const PORTRAITS = {
  Maya: mayaPortrait,
  Daniel: danielPortrait,
  Leo: leoPortrait,
  June: junePortrait,
};
const SAMPLE_ALERTS = [
  { key: 'emergency', icon: 'emergency', tone: 'danger' },
  { key: 'battery', icon: 'battery-alert', tone: 'warning' },
  { key: 'location', icon: 'home', tone: 'primary' },
] as const;

export function PairingCardIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <HandsetFrame style={styles.handset}>
        <Column grow gap="xl" align="center" justify="center">
          <Photo name="" source={rosePortrait} initialsSize={1} style={styles.seniorPhoto} />
          <SamplePairingCode />
        </Column>
      </HandsetFrame>
      <Confirmation label={t('onboarding.sample.paired')} />
    </View>
  );
}

export function ContactsCardIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <HandsetFrame style={styles.handset}>
        <Text
          variant="detail"
          color="textMuted"
          isCentered
          allowFontScaling={false}
          style={styles.clock}
        >
          {t('onboarding.sample.day')}
        </Text>
        <Row wrap gap="sm">
          {Object.entries(PORTRAITS).map(([name, portrait]) => (
            <Column key={name} align="center">
              <Photo name="" source={portrait} initialsSize={1} style={styles.contactPhoto} />
              <Text variant="label" allowFontScaling={false}>
                {name}
              </Text>
            </Column>
          ))}
        </Row>
        <View style={styles.emergencyButton}>
          <Text variant="detailBold" color="onPrimary" allowFontScaling={false}>
            {t('onboarding.sample.emergencyButton')}
          </Text>
        </View>
      </HandsetFrame>
      <Confirmation label={t('onboarding.sample.added')} />
    </View>
  );
}

export function AlertsCardIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" align="center">
      <Photo name="" source={rosePortrait} initialsSize={1} style={styles.seniorPhoto} />
      {SAMPLE_ALERTS.map(({ key, icon, tone }) => (
        <Card key={key} style={styles.alert}>
          <IconBox icon={icon} tone={tone} />
          <Text variant="detailBold" allowFontScaling={false}>
            {t(`onboarding.sample.${key}`)}
          </Text>
        </Card>
      ))}
    </Column>
  );
}

function Confirmation({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Card style={styles.confirmation}>
      <Icon name="check-circle" color="primary" size={20} />
      <Text variant="detailBold" allowFontScaling={false}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handset: {
    width: 198,
    height: ILLUSTRATION_HEIGHT,
    padding: spacing.md,
    justifyContent: 'space-between',
  },
  clock: { marginTop: spacing.lg },
  seniorPhoto: { width: 96, height: 96, borderRadius: radius.pill },
  contactPhoto: { width: 75, height: 75, borderRadius: radius.control },
  emergencyButton: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.danger,
  },
  alert: { width: 270, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  confirmation: {
    position: 'absolute',
    top: -12,
    right: -56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
  },
}));
