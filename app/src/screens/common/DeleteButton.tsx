import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useConfirmation } from '@/hooks/useConfirmation';

interface DeleteButtonProps {
  label: string;
  confirmation: { title: string; message: string };
  isLoading: boolean;
  onConfirm: () => void;
}

export function DeleteButton({ confirmation, onConfirm, ...buttonProps }: DeleteButtonProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmDeletion() {
    const options = { ...confirmation, confirmLabel: t('common.delete') };
    if (await requestConfirmation(options)) onConfirm();
  }

  return (
    <Button
      {...buttonProps}
      variant="text"
      tone="danger"
      icon="delete"
      requiresConnection
      onPress={() => void confirmDeletion()}
    />
  );
}
