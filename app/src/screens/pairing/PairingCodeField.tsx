import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '@/components/forms/CodeField';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { PairingIllustration } from '@/screens/common/PairingIllustration';

const PAIRING_CODE_LENGTH = 8;

interface PairingCodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  heading: string;
}

export function PairingCodeField<Values extends FieldValues>({
  control,
  name,
  heading,
}: PairingCodeFieldProps<Values>) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="lg">
      {!isShortScreen && <PairingIllustration />}
      <Column gap="xs">
        <Text role="heading" variant="figure">
          {heading}
        </Text>
        <Text color="textMuted">{t('pairing.codeHint')}</Text>
      </Column>
      <CodeField
        control={control}
        name={name}
        label={t('pairing.code')}
        length={PAIRING_CODE_LENGTH}
        alphabet="alphanumeric"
      />
    </Column>
  );
}
