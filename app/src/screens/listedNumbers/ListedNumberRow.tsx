import { useTranslation } from 'react-i18next';

import type { ListedNumberResponse } from '@/api/types';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SyncBadge } from '@/components/SyncBadge';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useDeleteListedNumber } from '@/queries/listedNumbers';

export const LIST_APPEARANCES = {
  allowlist: { icon: 'verified-user', tone: 'primary' },
  blocklist: { icon: 'block', tone: 'danger' },
} as const;

export function ListedNumberRow({ listedNumber }: { listedNumber: ListedNumberResponse }) {
  const { t } = useTranslation();
  const { id, label, formattedNumber, listType, syncStatus } = listedNumber;
  const deleteNumber = useDeleteListedNumber(useCurrentPhone().id);
  const requestConfirmation = useConfirmation();
  const name = label ?? formattedNumber;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('listedNumbers.removeTitle', { name }),
      message: t(`listedNumbers.${listType}.removeMessage`),
      confirmLabel: t('listedNumbers.remove'),
    });
    if (isConfirmed) deleteNumber.mutate(id);
  }

  return (
    <ListRow
      {...LIST_APPEARANCES[listType]}
      title={name}
      detail={label && formattedNumber}
      footer={<SyncBadge status={syncStatus} />}
      trailing={
        <IconButton
          icon="delete-outline"
          accessibilityLabel={t('listedNumbers.removeLabel', { name })}
          disabled={deleteNumber.isPending}
          requiresConnection
          onPress={() => void confirmDeletion()}
        />
      }
    />
  );
}
