import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/queries/account';
import { sizes, spacing } from '@/styles/metrics';
import { formatFullDate } from '@/utils/formatTime';
import { toWallClock } from '@/utils/wallClock';

export function GreetingHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount().data;
  const now = useNow();
  return (
    <Row gap="md" style={{ padding: spacing.xs, paddingTop: spacing.sm }}>
      <Column grow>
        <Text variant="detail" color="textMuted">
          {formatFullDate(toWallClock(now))}
        </Text>
        <Text role="heading" variant="page" numberOfLines={2}>
          {account
            ? t('phones.greetingWithName', { name: account.displayName })
            : t('phones.greeting')}
        </Text>
      </Column>
      {account && (
        <Touchable
          aria-label={t('phones.openProfile')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Account' })}
        >
          <Avatar name={account.displayName} photoUrl={account.photoUrl} size={sizes.touchTarget} />
        </Touchable>
      )}
    </Row>
  );
}
