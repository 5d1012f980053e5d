import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useDeletePhone } from '@/queries/phones';

export function OwnerActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: phoneId, seniorName } = useCurrentPhone();
  const deletePhone = useDeletePhone(phoneId);
  const requestConfirmation = useConfirmation();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('phoneDetails.remove.confirmTitle', { seniorName }),
      message: t('phoneDetails.remove.confirmMessage', { seniorName }),
      confirmLabel: t('phoneDetails.remove.title'),
    });
    if (isConfirmed) deletePhone.mutate();
  }

  return (
    <ListGroup title={t('phoneDetails.ownerActions')}>
      <ListRow
        icon="phonelink-setup"
        tone="info"
        title={t('phoneDetails.replace.title')}
        detail={t('phoneDetails.replace.detail')}
        requiresConnection
        onPress={() => navigation.navigate('ReplacePhone', { phoneId })}
      />
      <ListRow
        icon="phonelink-erase"
        tone="danger"
        title={t('phoneDetails.remove.title')}
        detail={t('phoneDetails.remove.detail')}
        requiresConnection
        disabled={deletePhone.isPending}
        onPress={() => void confirmRemoval()}
      />
    </ListGroup>
  );
}
