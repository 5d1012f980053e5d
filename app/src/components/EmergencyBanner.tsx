import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhonesWithUnacknowledgedEmergency } from '@/queries/alerts';

import { Banner } from './Banner';

interface EmergencyBannerProps {
  /** A phone whose alerts the screen shows by itself. */
  excludedPhoneId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows an emergency on any of the caregiver's phones until someone acknowledges it. */
export function EmergencyBanner({ excludedPhoneId, style }: EmergencyBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const phones = usePhonesWithUnacknowledgedEmergency().filter(({ id }) => id !== excludedPhoneId);
  if (!isFocused) return null;

  const action = {
    label: t('alerts.openAlert'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Alerts' })),
  };
  return phones.map(({ id, seniorName }) => (
    <View key={id} style={style}>
      <Banner
        tone="danger"
        icon="emergency"
        title={t('alerts.active.emergency', { name: seniorName })}
        action={action}
      />
    </View>
  ));
}
