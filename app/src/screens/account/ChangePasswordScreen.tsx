import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/hooks/useApiForm';
import { useAccount, useChangePassword } from '@/queries/account';
import { ItemLoader } from '@/screens/common/ItemLoader';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  return (
    <ItemLoader title={t('auth.password')} query={accountQuery} item={accountQuery.data}>
      {({ hasPassword }) => <PasswordForm hasPassword={hasPassword} />}
    </ItemLoader>
  );
}

function PasswordForm({ hasPassword }: { hasPassword: boolean }) {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useApiForm({ currentPassword: '', newPassword: '' }, async (values) => {
    await changePassword.mutateAsync({
      ...values,
      currentPassword: values.currentPassword || null,
    });
    showToast(t('account.password.saved'));
  });
  const { control } = form.methods;

  return (
    <FormScreen
      title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
      form={form}
      submitLabel={t('account.password.submit')}
    >
      {hasPassword && (
        <TextField
          control={control}
          name="currentPassword"
          kind="currentPassword"
          label={t('account.password.current')}
          hint={t('account.password.currentHint')}
        />
      )}
      <TextField
        control={control}
        name="newPassword"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={form.submit}
      />
      <Banner
        isStatic
        tone="info"
        icon="devices"
        title={t('account.password.otherDevicesTitle')}
        message={t('account.password.otherDevicesMessage')}
      />
    </FormScreen>
  );
}
