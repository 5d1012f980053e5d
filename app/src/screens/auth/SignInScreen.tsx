import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { useLogIn } from '@/queries/auth';
import { spacing } from '@/styles/metrics';
import logo from '@assets/logo.png';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const logIn = useLogIn();
  const form = useApiForm({ email: '', password: '' }, (values) => logIn.mutateAsync(values));
  const { control, formState, getValues } = form.methods;

  function openScreen(name: 'CodeSignIn' | 'Register' | 'ResetPassword') {
    navigation.navigate(name, { email: getValues('email') });
  }

  return (
    <Screen gutter={spacing.xl}>
      <Row gap="md" style={styles.brand}>
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
        <Text variant="figure">Kinline</Text>
      </Row>
      <Column gap="sm" style={styles.heading}>
        <Text role="heading" variant="page">
          {t('auth.welcome')}
        </Text>
        <Text color="textMuted">{t('auth.welcomeMessage')}</Text>
      </Column>
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.methods.setFocus('password')}
      />
      <Column>
        <TextField
          control={control}
          name="password"
          kind="currentPassword"
          label={t('auth.password')}
          onSubmitEditing={form.submit}
        />
        <Row justify="flex-end">
          <Button
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={() => openScreen('ResetPassword')}
          />
        </Row>
      </Column>
      {form.errorMessage !== null && (
        <Banner tone="danger" icon="error" title={form.errorMessage} />
      )}
      <Button label={t('auth.signIn')} isLoading={formState.isSubmitting} onPress={form.submit} />
      <Button
        variant="outlined"
        icon="mail"
        label={t('auth.emailMeCode')}
        onPress={() => openScreen('CodeSignIn')}
      />
      <Row wrap justify="center" style={styles.registration}>
        <Text color="textMuted">{t('auth.newHere')}</Text>
        <Button
          variant="text"
          label={t('auth.registerTitle')}
          onPress={() => openScreen('Register')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { marginVertical: spacing.xxl },
  logo: { width: 48, height: 48 },
  heading: { marginBottom: spacing.md },
  registration: { marginTop: 'auto' },
});
