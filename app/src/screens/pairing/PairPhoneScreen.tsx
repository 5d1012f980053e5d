import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { usePairPhone } from '@/queries/phones';
import { spacing } from '@/styles/metrics';

import { PairingCodeField } from './PairingCodeField';

export function PairPhoneScreen({ navigation }: ScreenProps<'PairPhone'>) {
  const { t } = useTranslation();
  const pairPhone = usePairPhone();
  const [phoneId, setPhoneId] = useState('');
  const form = useApiForm({ code: '', seniorName: '' }, async (values) => {
    setPhoneId((await pairPhone.mutateAsync(values)).id);
  });
  const { control } = form.methods;

  return (
    <FormScreen
      title={t('pairing.title')}
      gutter={spacing.xl}
      form={form}
      submitLabel={t('pairing.submit')}
      onFinished={() => navigation.replace('Dashboard', { phoneId })}
    >
      <Column gap="xl">
        <PairingCodeField control={control} name="code" heading={t('pairing.heading')} />
        <TextField
          control={control}
          name="seniorName"
          kind="name"
          label={t('pairing.seniorName')}
          onSubmitEditing={form.submit}
        />
        <Row gap="md" align="flex-start">
          <Icon name="privacy-tip" color="primary" />
          <Text variant="detail" color="textMuted">
            {t('pairing.consent')}
          </Text>
        </Row>
      </Column>
    </FormScreen>
  );
}
