import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSaveListedNumber } from '@/queries/listedNumbers';

export function ListedNumberFormScreen({ route }: ScreenProps<'ListedNumberForm'>) {
  const { t } = useTranslation();
  const { phoneId, listType } = route.params;
  const name = useCurrentPhone().seniorName;
  const saveNumber = useSaveListedNumber(phoneId, { hasInlineErrors: true });
  const form = useApiForm({ number: '', label: '' }, ({ number, label }) =>
    saveNumber.mutateAsync({ number, label: label.trim() || null, listType }),
  );
  const { control } = form.methods;

  return (
    <FormScreen
      title={t(`listedNumbers.${listType}.add`)}
      subtitle={name}
      form={form}
      submitLabel={t(`listedNumbers.${listType}.save`)}
    >
      <Text color="textMuted">{t(`listedNumbers.${listType}.purpose`, { name })}</Text>
      <TextField
        control={control}
        name="number"
        kind="phoneNumber"
        label={t('listedNumbers.number')}
        autoFocus
      />
      <TextField
        control={control}
        name="label"
        kind="name"
        label={t('listedNumbers.label')}
        hint={t(`listedNumbers.${listType}.labelHint`)}
        isOptional
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
