import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { RealtimeProvider } from '@/providers/RealtimeProvider';
import { useTokenRevocation } from '@/queries/logout';
import { useAccountId } from '@/stores/session';
import { useTheme } from '@/styles/theme';

import { navigationRef } from './navigationRef';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const isSignedIn = useAccountId() !== undefined;
  useTokenRevocation();
  const theme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {isSignedIn ? (
        <RealtimeProvider>
          <SignedInNavigator />
        </RealtimeProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
