import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { CaregiverPhone } from '@/api/types';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';

interface CallButtonProps {
  phone: CaregiverPhone;
  variant?: 'filled' | 'outlined';
  grow?: boolean;
}

/** Dials the senior's number, or leads to where it is entered. */
export function CallButton({ phone, ...buttonProps }: CallButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = phone.seniorName;

  function dialNumber() {
    if (phone.number) {
      Linking.openURL(`tel:${phone.number}`).catch(() =>
        showToast(t('phones.dialFailed', { number: phone.formattedNumber }), 'error'),
      );
    } else {
      showToast(t('phones.numberMissing', { name }), 'info');
      navigation.navigate('PhoneDetails', { phoneId: phone.id });
    }
  }

  return (
    <Button {...buttonProps} icon="call" label={t('phones.call', { name })} onPress={dialNumber} />
  );
}
