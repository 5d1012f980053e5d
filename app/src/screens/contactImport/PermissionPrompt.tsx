import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { usePermission } from '@/queries/permissions';
import { PermissionBanner } from '@/screens/common/PermissionBanner';

/** Says why the address book is needed before the system asks for it. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: phoneId, seniorName: name } = useCurrentPhone();
  const { status, requestPermission } = usePermission('contacts');
  if (!status) return <Skeleton />;
  return (
    <>
      <PermissionBanner name="contacts" />
      <EmptyState
        icon="contacts"
        title={t('contactImport.permissionTitle')}
        message={t('contactImport.permissionMessage', { name })}
      >
        {status === 'undetermined' && (
          <Button label={t('contactImport.continue')} onPress={() => void requestPermission()} />
        )}
        <Button
          variant="outlined"
          label={t('contactImport.typeInstead')}
          onPress={() => navigation.dispatch(StackActions.replace('ContactForm', { phoneId }))}
        />
      </EmptyState>
    </>
  );
}
