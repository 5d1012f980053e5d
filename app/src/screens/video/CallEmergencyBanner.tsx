import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { usePhones } from '@/queries/phones';

/** A call covers the rest of the app, so an emergency on any of the caregiver's phones shows here. */
export function CallEmergencyBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: phones = [] } = usePhones();
  const action = {
    label: t('video.emergency.open'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Alerts' })),
  };

  return phones
    .filter((phone) => isCaregiverPhone(phone) && phone.activeAlertKinds.includes('emergency'))
    .map((phone) => (
      <Banner
        key={phone.id}
        tone="danger"
        icon="emergency"
        title={t('video.emergency.title', { name: phone.seniorName })}
        action={action}
      />
    ));
}
