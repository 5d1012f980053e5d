import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhoneResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLive } from '@/stores/connection';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

export function SeniorCard({ phone }: { phone: PhoneResponse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLive = useIsLive();
  return (
    <Card style={styles.card}>
      <Column align="center" gap="sm">
        <Avatar name={phone.seniorName} photoUrl={phone.photoUrl} size={140} />
        <Text role="heading" variant="page" isCentered>
          {phone.seniorName}
        </Text>
        {isLive && (
          <View>
            {phone.online ? (
              <Badge icon="check-circle" label={t('video.caller.online')} />
            ) : (
              <Badge icon="cloud-off" tone="warning" label={t('video.caller.offline')} />
            )}
          </View>
        )}
      </Column>
      <Touchable
        requiresConnection
        aria-label={t('video.caller.call')}
        onPress={() => navigation.navigate('VideoCall', { phoneId: phone.id })}
        style={styles.callButton}
      >
        <Icon name="videocam" color="onPrimary" size={28} />
        <Text variant="title" color="onPrimary" isCentered>
          {t('video.caller.call')}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xl, paddingTop: spacing.xl, marginBottom: spacing.lg },
  callButton: {
    minHeight: 80,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
}));
