import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { useApiForm } from '@/hooks/useApiForm';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useDeleteContact, useSaveContact } from '@/queries/contacts';
import { PhotoField } from '@/screens/common/PhotoField';

interface ContactFormProps {
  contact?: ContactResponse;
  initialNumber?: string;
}

export function ContactForm({ contact, initialNumber = '' }: ContactFormProps) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const saveContact = useSaveContact(phone.id, { hasInlineErrors: true });
  const deleteContact = useDeleteContact(phone.id);
  const requestConfirmation = useConfirmation();
  // Saving again after a lost response sends the same id, and so creates no second contact.
  const [newContactId] = useState(randomUUID);
  const form = useApiForm(
    {
      id: contact?.id ?? newContactId,
      version: contact?.version ?? null,
      name: contact?.name ?? '',
      number: contact?.formattedNumber ?? initialNumber,
      photoUrl: contact?.photoUrl ?? null,
      videoAllowed: contact?.videoAllowed ?? false,
      screeningExempt: contact?.screeningExempt ?? false,
      blocked: contact?.blocked ?? false,
    },
    (values) => saveContact.mutateAsync(values),
  );
  const { control } = form.methods;

  async function confirmDeletion({ id, name }: ContactResponse) {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.deleteTitle', { name }),
      message: t('contacts.deleteMessage', { name: phone.seniorName }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteContact.mutate(id);
  }

  return (
    <FormScreen
      title={t(contact ? 'contacts.edit' : 'contacts.new')}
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
      {contact && (
        <Button
          variant="text"
          tone="danger"
          icon="delete"
          label={t('contacts.delete')}
          requiresConnection
          isLoading={deleteContact.isPending}
          onPress={() => void confirmDeletion(contact)}
        />
      )}
    </FormScreen>
  );
}
