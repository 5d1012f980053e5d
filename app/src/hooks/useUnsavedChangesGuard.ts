import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from './useConfirmation';

/** Asks for confirmation before the screen closes while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
