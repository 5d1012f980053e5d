import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useCreateInvite } from '@/queries/members';

export function InviteFormScreen({ navigation, route }: ScreenProps<'InviteForm'>) {
  const { t } = useTranslation();
  const { id: phoneId, seniorName } = useCurrentPhone();
  const createInvite = useCreateInvite(phoneId);
  const form = useApiForm({ email: '' }, async ({ email }) => {
    const invite = await createInvite.mutateAsync({ email, role: 'comanager' });
    showToast(t('caregivers.inviteSent', { email: invite.inviteEmail }));
  });

  return (
    <FormScreen
      title={t('caregivers.invite')}
      subtitle={seniorName}
      form={form}
      submitLabel={t('caregivers.form.submit')}
    >
      <TextField
        control={form.methods.control}
        name="email"
        kind="email"
        // Autofill would offer the inviter's own address.
        autoComplete="off"
        label={t('caregivers.form.email')}
        hint={t('caregivers.form.emailHint')}
      />
      <ListGroup title={t('caregivers.form.accessTitle')}>
        <ListRow
          icon="place"
          tone="warning"
          title={t('caregivers.form.location', { seniorName })}
          detail={t('caregivers.form.locationDetail')}
        />
        <ListRow
          icon="notifications"
          title={t('caregivers.form.alerts')}
          detail={t('caregivers.form.alertsDetail')}
        />
        <ListRow
          icon="tune"
          title={t('caregivers.form.settings')}
          detail={t('caregivers.form.settingsDetail')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="videocam"
          tone="info"
          title={t('caregivers.form.videoOnly')}
          detail={t('caregivers.form.videoOnlyDetail')}
          onPress={() => navigation.replace('Contacts', route.params)}
        />
      </ListGroup>
    </FormScreen>
  );
}
