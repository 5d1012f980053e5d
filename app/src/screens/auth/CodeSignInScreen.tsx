import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';
import { useLogIn } from '@/queries/auth';

import { EmailCodeForm } from './EmailCodeForm';

export function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>) {
  const { t } = useTranslation();
  const logIn = useLogIn();
  return (
    <EmailCodeForm
      title={t('auth.codeSignInTitle')}
      message={t('auth.codeSignInMessage')}
      submitLabel={t('auth.signIn')}
      initialEmail={route.params.email}
      onSubmit={({ email, code }) => logIn.mutateAsync({ email, code })}
    />
  );
}
