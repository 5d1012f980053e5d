import { CodeSignInScreen } from '@/screens/auth/CodeSignInScreen';
import { RegisterScreen } from '@/screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { usePreferencesStore } from '@/stores/preferences';

import { NO_HEADER, Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  const hasSeenOnboarding = usePreferencesStore((state) => state.hasSeenOnboarding);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {!hasSeenOnboarding && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} options={NO_HEADER} />
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} options={NO_HEADER} />
      <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
