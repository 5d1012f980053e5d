import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';
import type { ScreenProps } from '@/navigation/types';
import { useResetPassword } from '@/queries/auth';

import { EmailCodeForm } from './EmailCodeForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const resetPassword = useResetPassword();
  return (
    <EmailCodeForm
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage')}
      submitLabel={t('auth.resetAndSignIn')}
      initialEmail={route.params.email}
      renderFields={(control) => (
        <TextField
          control={control}
          name="password"
          kind="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
        />
      )}
      onSubmit={({ email, code, password }) => resetPassword.mutateAsync({ email, code, password })}
    />
  );
}
