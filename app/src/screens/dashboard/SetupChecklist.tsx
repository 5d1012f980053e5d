import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useAccount } from '@/queries/account';
import { usePhoneSummary } from '@/queries/phones';
import { setPreferences, usePreferencesStore } from '@/stores/preferences';
import { spacing } from '@/styles/metrics';

/** Guides the first steps with a newly paired phone, until they are done or dismissed. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneId = useCurrentPhone().id;
  const summary = usePhoneSummary(phoneId).data;
  const account = useAccount().data;
  const dismissedPhoneIds = usePreferencesStore((state) => state.dismissedSetupPhoneIds);
  if (!summary || !account || dismissedPhoneIds.includes(phoneId)) return null;

  const steps = [
    {
      key: 'contacts',
      isDone: summary.contactCount > 0,
      openScreen: () => navigation.navigate('Contacts', { phoneId }),
    },
    {
      key: 'emergency',
      isDone: summary.isEmergencyReviewed,
      openScreen: () => navigation.navigate('Emergency', { phoneId }),
    },
    {
      key: 'number',
      isDone: account.phoneNumber !== null,
      openScreen: () => navigation.navigate('AlertChannels'),
    },
    {
      key: 'invite',
      isDone: summary.hasInvitedMember,
      openScreen: () => navigation.navigate('InviteForm', { phoneId }),
    },
  ] as const;
  const remainingSteps = steps.filter((step) => !step.isDone);
  if (remainingSteps.length === 0) return null;

  const doneCount = steps.length - remainingSteps.length;
  const progressText = t('dashboard.setup.progress', { doneCount, stepCount: steps.length });
  return (
    <Card style={{ paddingBottom: spacing.xs, gap: spacing.sm }}>
      <Row>
        <Column grow>
          <Text role="heading" variant="header">
            {t('dashboard.setup.title')}
          </Text>
          <Text variant="detail" color="textMuted">
            {progressText}
          </Text>
        </Column>
        <IconButton
          icon="close"
          accessibilityLabel={t('dashboard.setup.dismiss')}
          onPress={() =>
            setPreferences({ dismissedSetupPhoneIds: [...dismissedPhoneIds, phoneId] })
          }
        />
      </Row>
      <ProgressBar fraction={doneCount / steps.length} accessibilityLabel={progressText} />
      <Column>
        {remainingSteps.map(({ key, openScreen }) => (
          <ListRow
            key={key}
            leading={<Icon name="radio-button-unchecked" color="primary" />}
            title={t(`dashboard.setup.${key}.title`)}
            detail={t(`dashboard.setup.${key}.detail`)}
            onPress={openScreen}
          />
        ))}
      </Column>
    </Card>
  );
}
