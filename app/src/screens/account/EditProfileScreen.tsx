import { useTranslation } from 'react-i18next';

import type { AccountResponse } from '@/api/types';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useApiForm } from '@/hooks/useApiForm';
import { useAccount, useUpdateAccount } from '@/queries/account';
import { ItemLoader } from '@/screens/common/ItemLoader';
import { PhotoField } from '@/screens/common/PhotoField';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  return (
    <ItemLoader title={t('account.profile.title')} query={accountQuery} item={accountQuery.data}>
      {(account) => <ProfileForm account={account} />}
    </ItemLoader>
  );
}

function ProfileForm({ account: { displayName, photoUrl, email } }: { account: AccountResponse }) {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount({ hasInlineErrors: true });
  const form = useApiForm({ displayName, photoUrl }, (values) => updateAccount.mutateAsync(values));
  const { control } = form.methods;

  return (
    <FormScreen
      title={t('account.profile.title')}
      form={form}
      submitLabel={t('common.saveChanges')}
    >
      <PhotoField control={control} name="photoUrl" phoneId={null} />
      <TextField
        control={control}
        name="displayName"
        kind="name"
        autoComplete="given-name"
        label={t('auth.yourName')}
        hint={t('account.profile.nameHint')}
      />
      <ListGroup>
        <ListRow
          icon="mail"
          tone="neutral"
          title={email}
          detail={t('account.profile.emailDetail')}
        />
      </ListGroup>
    </FormScreen>
  );
}
