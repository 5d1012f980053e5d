import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';
import type { ScreenProps } from '@/navigation/types';
import { useRegisterAccount } from '@/queries/auth';

import { EmailCodeForm } from './EmailCodeForm';

export function RegisterScreen({ route }: ScreenProps<'Register'>) {
  const { t } = useTranslation();
  const registerAccount = useRegisterAccount();
  return (
    <EmailCodeForm
      title={t('auth.registerTitle')}
      message={t('auth.registerMessage')}
      submitLabel={t('auth.createAccount')}
      initialEmail={route.params.email}
      renderFields={(control) => (
        <>
          <TextField
            control={control}
            name="displayName"
            kind="name"
            autoComplete="given-name"
            label={t('auth.yourName')}
          />
          <TextField
            control={control}
            name="password"
            kind="newPassword"
            isOptional
            label={t('auth.password')}
            hint={t('auth.optionalPasswordHint')}
          />
        </>
      )}
      onSubmit={(values) =>
        registerAccount.mutateAsync({ ...values, password: values.password || null })
      }
    />
  );
}
