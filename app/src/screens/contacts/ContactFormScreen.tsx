import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';
import { useContacts } from '@/queries/contacts';
import { ItemLoader } from '@/screens/common/ItemLoader';

import { ContactForm } from './ContactForm';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { t } = useTranslation();
  const { phoneId, contactId, number } = route.params;
  const contactsQuery = useContacts(phoneId);
  if (!contactId) return <ContactForm initialNumber={number} />;
  return (
    <ItemLoader
      title={t('contacts.edit')}
      query={contactsQuery}
      item={contactsQuery.data?.items.find(({ id }) => id === contactId)}
    >
      {(contact) => <ContactForm contact={contact} />}
    </ItemLoader>
  );
}
