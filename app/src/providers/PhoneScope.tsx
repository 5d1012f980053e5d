import { StackActions, useNavigation, useRoute, useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';

import type { CaregiverPhone, PhoneResponse } from '@/api/types';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/types';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { usePhones } from '@/queries/phones';

const PhoneContext = createContext<PhoneResponse | null>(null);

/** Provides the phone that the route names, and leaves the screen when access to it ends. */
export function PhoneScope({
  allowsContactRole = false,
  children,
}: PropsWithChildren<{ allowsContactRole?: boolean }>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { phoneId } = useRoute<ScreenProps<'Dashboard'>['route']>().params;
  const phonesQuery = usePhones();
  const phone = phonesQuery.data?.find(
    (candidate) => candidate.id === phoneId && (allowsContactRole || isCaregiverPhone(candidate)),
  );
  const hasLostAccess = !phone && phonesQuery.data !== undefined && !phonesQuery.isFetching;

  useEffect(() => {
    if (hasLostAccess && isFocused) navigation.dispatch(StackActions.popTo('Tabs'));
  }, [hasLostAccess, isFocused, navigation]);

  if (phone) {
    // A tapped notification can give an open screen another phone, which must not inherit its state.
    return (
      <PhoneContext key={phone.id} value={phone}>
        {children}
      </PhoneContext>
    );
  }
  return (
    <Screen title="">
      <QueryView query={phonesQuery}>{() => null}</QueryView>
    </Screen>
  );
}

/** The current screen's phone, on a screen that any role can open. */
export function useCurrentMemberPhone(): PhoneResponse {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('the current phone was requested outside <PhoneScope>');
  return phone;
}

/** The current screen's phone, on a caregiver's screen. */
export function useCurrentPhone(): CaregiverPhone {
  const phone = useCurrentMemberPhone();
  if (!isCaregiverPhone(phone))
    throw new Error(`useCurrentPhone was called for role=${phone.role}`);
  return phone;
}
