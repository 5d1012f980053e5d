import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AccountResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

export function ProfileCard({ account }: { account: AccountResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('EditProfile')}>
      <Row gap="md">
        <Avatar name={account.displayName} photoUrl={account.photoUrl} size={68} />
        <Column grow gap="xxs">
          <Text variant="title">{account.displayName}</Text>
          <Text variant="detail" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {account.email}
          </Text>
          <Text variant="detailBold" color="primary">
            {t('account.profile.title')}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}
