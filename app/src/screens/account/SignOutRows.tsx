import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useLogOut, useLogOutEverywhere } from '@/queries/logout';

export function SignOutRow() {
  const { t } = useTranslation();
  const logOut = useLogOut();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.confirmTitle'),
      message: t('account.signOut.confirmMessage'),
      confirmLabel: t('account.signOut.title'),
    });
    if (isConfirmed) logOut.mutate();
  }

  return (
    <ListRow
      icon="logout"
      tone="info"
      title={t('account.signOut.title')}
      disabled={logOut.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const logOutEverywhere = useLogOutEverywhere();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutEverywhere.confirmTitle'),
      message: t('account.signOutEverywhere.confirmMessage'),
      confirmLabel: t('account.signOut.title'),
    });
    if (isConfirmed) logOutEverywhere.mutate();
  }

  return (
    <ListRow
      icon="devices"
      tone="info"
      title={t('account.signOutEverywhere.title')}
      detail={t('account.signOutEverywhere.detail')}
      requiresConnection
      disabled={logOutEverywhere.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}
