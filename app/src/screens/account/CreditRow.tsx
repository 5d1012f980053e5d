import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow, RowContent } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/utils/text';

import type { Credit } from './credits';

export function CreditRow({ credit, usage }: { credit: Credit; usage?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, license, url } = credit;
  const content = { title: name, detail: joinDetails(usage, license) };

  if (url === undefined) {
    return (
      <ListRow {...content} onPress={() => navigation.navigate('License', { creditName: name })} />
    );
  }

  const showLinkError = () => showToast(t('account.about.linkFailed', { url }), 'error');
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url).catch(showLinkError)}>
      <RowContent {...content} trailing={<Icon name="open-in-new" color="textMuted" size={18} />} />
    </Touchable>
  );
}
