import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useContacts } from '@/queries/contacts';
import { SyncBanner } from '@/screens/common/SyncBanner';
import { PreviewButton } from '@/screens/preview/PreviewButton';

import { ContactTile } from './ContactTile';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  const { id: phoneId, seniorName: name } = useCurrentPhone();
  const contactsQuery = useContacts(phoneId);
  const contactList = contactsQuery.data;
  const subtitle = contactList
    ? t('contacts.subtitle', {
        name,
        contactCount: contactList.items.length,
        maxCount: contactList.maxCount,
      })
    : name;
  const openForm = (contactId?: string) =>
    navigation.navigate('ContactForm', { phoneId, contactId });

  return (
    <Screen
      title={t('contacts.title')}
      subtitle={subtitle}
      headerAction={<PreviewButton phoneId={phoneId} />}
      query={contactsQuery}
      footer={
        <Button
          icon="add"
          label={t('contacts.add')}
          requiresConnection
          onPress={() => openForm()}
        />
      }
    >
      <QueryView query={contactsQuery} skeleton={<Skeleton shape="grid" />}>
        {({ items: contacts, syncStatus }) => (
          <>
            <SyncBanner status={syncStatus} />
            {contacts.length === 0 && (
              <EmptyState
                icon="contacts"
                title={t('contacts.emptyTitle')}
                message={t('contacts.emptyMessage', { name })}
              />
            )}
            <Row wrap gap="md">
              {contacts.map((contact) => (
                <View key={contact.id} style={{ width: '47.8%' }}>
                  <ContactTile contact={contact} onPress={() => openForm(contact.id)} />
                </View>
              ))}
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
