import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmergencyResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { SectionTitle } from '@/components/ListGroup';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentPhone } from '@/providers/PhoneScope';

import { listEmergencySteps } from './describeEmergency';

export function EmergencySummary({ draft }: { draft: EmergencyResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = listEmergencySteps(draft, useCurrentPhone().seniorName);
  const needsNumber =
    draft.mode === 'caregiversFirst' &&
    !draft.caregivers.some((caregiver) => caregiver.hasPhoneNumber);
  return (
    <Column>
      <SectionTitle title={t('emergency.summary.title')} />
      <Card>
        {steps.map(({ icon, tone, text }) => (
          <Row key={icon} gap="md" align="flex-start">
            <IconBox icon={icon} tone={tone} />
            <Text color={tone === 'warning' ? 'warning' : 'text'}>{text}</Text>
          </Row>
        ))}
        {needsNumber && (
          <Button
            variant="outlined"
            label={t('emergency.addNumber')}
            onPress={() => navigation.navigate('AlertChannels')}
          />
        )}
      </Card>
    </Column>
  );
}
