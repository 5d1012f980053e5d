import { isCaregiverPhone } from '@/queries/phoneCache';
import { useServices } from '@/services';

import { useAccessEnd } from './useAccessEnd';

/** Dismisses the delivered notifications that the account may no longer read. */
export function useNotificationCleanup(): void {
  const { notifications } = useServices();
  useAccessEnd({
    onSignOut: () => void notifications.unregisterDevice(),
    onPhonesLost(lostPhoneIds, remainingPhones) {
      // A notification of unknown origin may be a remaining phone's emergency, and must stay.
      if (remainingPhones.some(isCaregiverPhone)) {
        lostPhoneIds.forEach((phoneId) => void notifications.dismissPhoneNotifications(phoneId));
      } else {
        void notifications.dismissAllNotifications();
      }
    },
  });
}
