import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { useScrollProps } from '@/components/useScrollProps';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { usePhones } from '@/queries/phones';
import { PermissionBanner } from '@/screens/common/PermissionBanner';
import { OpenInvitesBanner } from '@/screens/invites/OpenInvitesBanner';
import { LIST_TRANSITION } from '@/styles/motion';

import { GreetingHeader } from './GreetingHeader';
import { NoPhonesIllustration } from './NoPhonesIllustration';
import { PhoneCard } from './PhoneCard';
import { sortPhonesByUrgency } from './phoneStatus';

export function PhonesScreen() {
  const { t } = useTranslation();
  const phonesQuery = usePhones();
  const scrollProps = useScrollProps({ query: phonesQuery });
  const phones = sortPhonesByUrgency(phonesQuery.data ?? []);

  const header = (
    <Column gap="md">
      <GreetingHeader />
      {phones.some(isCaregiverPhone) && (
        <PermissionBanner name="notifications" promptsIfUndetermined />
      )}
      <OpenInvitesBanner />
    </Column>
  );
  const emptyState = (
    <QueryView query={phonesQuery} skeleton={<Skeleton shape="cards" count={2} />}>
      {() => (
        <EmptyState
          icon="smartphone"
          illustration={<NoPhonesIllustration />}
          title={t('phones.emptyTitle')}
          message={t('phones.emptyMessage')}
        >
          <AddPhoneButtons pairVariant="filled" />
        </EmptyState>
      )}
    </QueryView>
  );

  return (
    <ScreenFrame query={phonesQuery}>
      <Animated.FlatList
        {...scrollProps}
        data={phones}
        itemLayoutAnimation={LIST_TRANSITION}
        renderItem={({ item }) => <PhoneCard phone={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          phones.length > 0 ? (
            <Row wrap gap="md">
              <AddPhoneButtons pairVariant="outlined" />
            </Row>
          ) : null
        }
      />
    </ScreenFrame>
  );
}

function AddPhoneButtons({ pairVariant }: { pairVariant: 'filled' | 'outlined' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        grow
        variant={pairVariant}
        icon="add"
        label={t('pairing.title')}
        onPress={() => navigation.navigate('PairPhone')}
      />
      <Button
        grow
        variant="outlined"
        label={t('phones.acceptInvite')}
        onPress={() => navigation.navigate('Invites')}
      />
    </>
  );
}
