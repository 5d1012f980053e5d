import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useReceivedInvites } from '@/queries/invites';
import { joinDetails } from '@/utils/text';

export function OpenInvitesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invites = useReceivedInvites().data ?? [];
  if (invites.length === 0) return null;

  const phoneNames = invites.map(({ seniorName }) => t('invites.phoneName', { seniorName }));
  return (
    <Banner
      tone="info"
      icon="mail"
      title={t('invites.bannerTitle', { count: invites.length })}
      message={joinDetails(...phoneNames)}
      action={{ label: t('invites.view'), onPress: () => navigation.navigate('Invites') }}
    />
  );
}
