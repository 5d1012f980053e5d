import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useDeleteContact } from '@/queries/contacts';
import { DeleteButton } from '@/screens/common/DeleteButton';
import { PhotoField } from '@/screens/common/PhotoField';
import { spacing } from '@/styles/metrics';

import { useContactForm, type ContactFormOptions } from './useContactForm';
import { VideoCallerRow } from './VideoCallerRow';

export function ContactForm(options: ContactFormOptions) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const deleteContact = useDeleteContact(phone.id);
  const { form, isVideoOn, videoCallers, hasInviteFailed } = useContactForm(options);
  const { control } = form.methods;
  const { contact } = options;
  const [isNew] = useState(contact === undefined);

  return (
    <FormScreen
      title={t(isNew ? 'contacts.new' : 'contacts.edit')}
      subtitle={phone.seniorName}
      form={form}
      submitLabel={t('contacts.save')}
      isObsolete={deleteContact.isSuccess}
    >
      <PhotoField control={control} name="photoUrl" phoneId={phone.id} />
      <TextField control={control} name="name" kind="name" label={t('contacts.name')} />
      <TextField control={control} name="number" kind="phoneNumber" label={t('contacts.number')} />
      <ListGroup>
        <SwitchField
          control={control}
          name="videoAllowed"
          icon="videocam"
          title={t('contacts.allowVideo')}
          detail={t('contacts.allowVideoDetail')}
        />
        {videoCallers.map((member) => (
          <VideoCallerRow key={member.id} member={member} />
        ))}
        {isVideoOn && videoCallers.length === 0 && (
          <Column gap="xs" style={styles.invite}>
            <TextField
              control={control}
              name="email"
              kind="email"
              isOptional
              autoComplete="off"
              label={t('contacts.inviteEmail')}
              hint={t('contacts.inviteHint', { name: phone.seniorName })}
            />
            {hasInviteFailed && (
              <Text variant="detail" color="textMuted">
                {t('contacts.inviteFailed')}
              </Text>
            )}
          </Column>
        )}
      </ListGroup>
      <ListGroup>
        <SwitchField
          control={control}
          name="screeningExempt"
          icon="verified-user"
          title={t('contacts.alwaysAllow')}
          detail={t('contacts.alwaysAllowDetail')}
        />
        <SwitchField
          control={control}
          name="blocked"
          icon="block"
          tone="danger"
          title={t('contacts.blocked')}
          detail={t('contacts.blockedDetail')}
        />
      </ListGroup>
      {contact && !isNew && (
        <DeleteButton
          label={t('contacts.delete')}
          confirmation={{
            title: t('contacts.deleteTitle', { name: contact.name }),
            message: t('contacts.deleteMessage', { name: phone.seniorName }),
          }}
          isLoading={deleteContact.isPending}
          onConfirm={() => deleteContact.mutate(contact.id)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ invite: { paddingVertical: spacing.md } });
