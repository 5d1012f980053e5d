import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/forms/CodeField';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/hooks/useApiForm';
import { describeError } from '@/localization/errorMessages';
import { useRequestCode } from '@/queries/auth';
import { spacing } from '@/styles/metrics';

const CODE_LENGTH = 6;

interface EmailCodeValues {
  email: string;
  code: string;
  displayName: string;
  password: string;
}

interface EmailCodeFormProps {
  title: string;
  message: string;
  submitLabel: string;
  initialEmail: string;
  renderFields?: (control: Control<EmailCodeValues>) => ReactNode;
  onSubmit: (values: EmailCodeValues) => Promise<unknown>;
}

/** A form that first e-mails a code to its address, then submits its values with that code. */
export function EmailCodeForm({
  title,
  message,
  submitLabel,
  initialEmail,
  renderFields,
  onSubmit,
}: EmailCodeFormProps) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  const form = useApiForm(
    { email: initialEmail, code: '', displayName: '', password: '' },
    async (values) => {
      if (values.email === codeRecipient) {
        await onSubmit(values);
      } else {
        await requestCode.mutateAsync(values.email);
        setCodeRecipient(values.email);
      }
    },
  );
  const { control, formState } = form.methods;
  const email = useWatch({ control, name: 'email' });
  const isCodeSent = email === codeRecipient;

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => showToast(t('auth.codeResent')),
      onError: (error) => showToast(describeError(error), 'error'),
    });
  }

  const footer = (
    <>
      {form.errorMessage !== null && (
        <Banner tone="danger" icon="error" title={form.errorMessage} />
      )}
      <Button
        label={isCodeSent ? submitLabel : t('auth.sendCode')}
        isLoading={formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title="" gutter={spacing.xl} footer={footer}>
      <Column gap="sm" style={{ marginBottom: spacing.md }}>
        <Text role="heading" variant="page">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
      <TextField control={control} name="email" kind="email" label={t('auth.email')} />
      {renderFields?.(control)}
      {isCodeSent && (
        <Column gap="sm" style={{ marginTop: spacing.md }}>
          <Text variant="header">{t('auth.checkEmail')}</Text>
          <Text variant="detail" color="textMuted">
            {t('auth.codeSent', { email: email.trim() })}
          </Text>
          <CodeField
            control={control}
            name="code"
            label={t('auth.code')}
            length={CODE_LENGTH}
            alphabet="digits"
            autoFocus
          />
          <Row>
            <Button
              variant="text"
              label={t('auth.resendCode')}
              isLoading={requestCode.isPending}
              onPress={resendCode}
            />
          </Row>
        </Column>
      )}
    </Screen>
  );
}
