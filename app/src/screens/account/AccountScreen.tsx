import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useAccount } from '@/queries/account';
import { spacing } from '@/styles/metrics';

import { LanguageRow, ThemeRow } from './PreferenceRows';
import { ProfileCard } from './ProfileCard';
import { SignOutEverywhereRow, SignOutRow } from './SignOutRows';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountQuery = useAccount();
  const hasPassword = accountQuery.data?.hasPassword ?? true;

  return (
    <Screen query={accountQuery}>
      <Text role="heading" variant="page" style={styles.heading}>
        {t('tabs.account')}
      </Text>
      <QueryView query={accountQuery} skeleton={<Skeleton count={1} />}>
        {(account) => <ProfileCard account={account} />}
      </QueryView>
      <ListGroup title={t('account.preferences')}>
        <ListRow
          icon="notifications-active"
          title={t('account.alertChannels')}
          detail={t('account.alertChannelsDetail')}
          onPress={() => navigation.navigate('AlertChannels')}
        />
        <ThemeRow />
        <LanguageRow />
      </ListGroup>
      <ListGroup title={t('account.security')}>
        <ListRow
          icon="lock"
          tone="info"
          title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        <SignOutEverywhereRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="info"
          tone="neutral"
          title={t('account.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="delete-forever"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg },
});
