import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { useScrollProps } from '@/components/useScrollProps';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useContacts } from '@/queries/contacts';
import { SyncBanner } from '@/screens/common/SyncBanner';
import { PreviewButton } from '@/screens/preview/PreviewButton';

import { ContactGrid } from './ContactGrid';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  const { id: phoneId, seniorName: name } = useCurrentPhone();
  const contactsQuery = useContacts(phoneId);
  const scrollProps = useScrollProps({ query: contactsQuery });
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const counts = contactsQuery.data && {
    contactCount: contactsQuery.data.items.length,
    maxCount: contactsQuery.data.maxCount,
  };
  const openForm = (contactId?: string) =>
    navigation.navigate('ContactForm', { phoneId, contactId });

  const footer =
    counts && counts.contactCount >= counts.maxCount ? (
      <Banner
        isStatic
        tone="info"
        icon="info"
        title={t('contacts.fullTitle')}
        message={t('contacts.fullMessage', counts)}
      />
    ) : (
      <Row wrap gap="md">
        <Button
          grow
          variant="outlined"
          label={t('contacts.import')}
          requiresConnection
          onPress={() => navigation.navigate('ImportContacts', { phoneId })}
        />
        <Button grow icon="add" label={t('contacts.add')} requiresConnection onPress={openForm} />
      </Row>
    );

  return (
    <ScreenFrame
      title={t('contacts.title')}
      subtitle={counts ? t('contacts.subtitle', { name, ...counts }) : name}
      headerAction={<PreviewButton phoneId={phoneId} />}
      query={contactsQuery}
      footer={footer}
    >
      <Animated.ScrollView ref={scrollViewRef} {...scrollProps}>
        <QueryView query={contactsQuery} skeleton={<Skeleton shape="grid" />}>
          {(contactList) => (
            <>
              <SyncBanner status={contactList.syncStatus} />
              <ContactGrid
                contactList={contactList}
                scrollViewRef={scrollViewRef}
                onOpenContact={openForm}
              />
              {contactList.items.length === 0 && (
                <EmptyState
                  icon="contacts"
                  title={t('contacts.emptyTitle')}
                  message={t('contacts.emptyMessage', { name })}
                />
              )}
            </>
          )}
        </QueryView>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}
