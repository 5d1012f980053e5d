import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useUpdatePhone } from '@/queries/phones';
import { useTimeZones } from '@/queries/timeZones';
import { PhotoField } from '@/screens/common/PhotoField';

import { OwnerActions } from './OwnerActions';
import { buildFormUpdate, toFormValues } from './phoneUpdate';
import { describeTimeZone } from './timeZoneOptions';

export function PhoneDetailsScreen({ navigation, route }: ScreenProps<'PhoneDetails'>) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const timeZones = useTimeZones().data;
  const form = usePhoneForm();
  const { control } = form.methods;

  return (
    <FormScreen
      title={t('phoneDetails.title')}
      subtitle={phone.seniorName}
      form={form}
      submitLabel={t('common.saveChanges')}
    >
      <PhotoField control={control} name="photoUrl" phoneId={phone.id} />
      <TextField control={control} name="seniorName" kind="name" label={t('pairing.seniorName')} />
      <TextField
        control={control}
        name="number"
        kind="phoneNumber"
        isOptional
        label={t('phoneDetails.number')}
        hint={t('phoneDetails.numberHint')}
      />
      <ListGroup>
        <ListRow
          icon="public"
          title={t('phoneDetails.timeZone.title')}
          detail={describeTimeZone(phone, timeZones)}
          requiresConnection
          onPress={() => navigation.navigate('TimeZone', route.params)}
        />
      </ListGroup>
      {phone.role === 'owner' && <OwnerActions />}
    </FormScreen>
  );
}

function usePhoneForm() {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const updatePhone = useUpdatePhone(phone.id, { hasInlineErrors: true });
  const form = useApiForm(toFormValues(phone), async (values) => {
    await updatePhone.mutateAsync(buildFormUpdate(values, phone));
    showToast(t('phoneDetails.saved'));
  });
  const { isDirty } = form.methods.formState;

  // Until it is edited, the form follows the phone, whose number changes with a replacement.
  const refreshUneditedForm = useEffectEvent(() => {
    if (!isDirty) form.methods.reset(toFormValues(phone));
  });
  useEffect(() => refreshUneditedForm(), [phone.version]);

  return form;
}
