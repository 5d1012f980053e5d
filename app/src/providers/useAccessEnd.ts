import { useEffect, useEffectEvent, useRef } from 'react';

import type { PhoneResponse } from '@/api/types';
import { listLostPhoneIds } from '@/queries/phoneCache';
import { usePhones } from '@/queries/phones';
import { useSessionStore } from '@/stores/session';

interface AccessEndListeners {
  /** Also called after a 401. */
  onSignOut: () => void;
  onPhonesLost: (lostPhoneIds: string[], remainingPhones: PhoneResponse[]) => void;
}

/** Reports the end of the session, and of the account's access to a phone. */
export function useAccessEnd({ onSignOut, onPhonesLost }: AccessEndListeners): void {
  const phones = usePhones().data;
  const previousPhones = useRef(phones);
  const reportSignOut = useEffectEvent(onSignOut);
  const reportLostPhones = useEffectEvent(onPhonesLost);

  useEffect(() => {
    if (!phones) return;
    const lostPhoneIds = listLostPhoneIds(previousPhones.current, phones);
    if (lostPhoneIds.length > 0) reportLostPhones(lostPhoneIds, phones);
    previousPhones.current = phones;
  }, [phones]);

  useEffect(() => {
    return useSessionStore.subscribe(({ session }) => {
      if (!session) reportSignOut();
    });
  }, []);
}
