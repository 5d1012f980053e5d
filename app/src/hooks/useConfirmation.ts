import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import type { ConfirmationOptions } from '@/services/dialogs';

type Options = Pick<ConfirmationOptions, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmationOptions>;

/** Returns a function that asks the user to confirm an action, by default a destructive one. */
export function useConfirmation(): (options: Options) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (options) =>
    dialogs.requestConfirmation({
      cancelLabel: t('common.cancel'),
      isDestructive: true,
      ...options,
    });
}

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
    });
}
