import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';
import { useContacts } from '@/queries/contacts';
import { ItemLoader } from '@/screens/common/ItemLoader';

import { ContactForm } from './ContactForm';

export function ContactFormScreen({ route: { params } }: ScreenProps<'ContactForm'>) {
  const { t } = useTranslation();
  const contactsQuery = useContacts(params.phoneId);
  // Saving again after a lost response sends the same id, and so creates no second contact.
  const [newContactId] = useState(randomUUID);
  const contactId = params.contactId ?? newContactId;
  const contact = contactsQuery.data?.items.find(({ id }) => id === contactId);

  if (!params.contactId) {
    return <ContactForm contactId={contactId} contact={contact} initialNumber={params.number} />;
  }
  return (
    <ItemLoader title={t('contacts.edit')} query={contactsQuery} item={contact}>
      {(loadedContact) => <ContactForm contactId={contactId} contact={loadedContact} />}
    </ItemLoader>
  );
}
