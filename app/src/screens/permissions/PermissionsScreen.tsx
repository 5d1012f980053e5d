import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePermission } from '@/queries/permissions';
import { setPreferences } from '@/stores/preferences';
import { spacing } from '@/styles/metrics';

import { PermissionCard } from './PermissionCard';

export function PermissionsScreen() {
  const { t } = useTranslation();
  const notifications = usePermission('notifications');
  const footer = (
    <Button
      // Until it is answered, the notification prompt is the screen's main action.
      variant={notifications.status === 'undetermined' ? 'outlined' : 'filled'}
      label={t('permissions.continue')}
      onPress={() => setPreferences({ hasSeenPermissions: true })}
    />
  );

  return (
    <Screen footer={footer}>
      <Column gap="xs" style={styles.heading}>
        <Text role="heading" variant="page">
          {t('permissions.title')}
        </Text>
        <Text color="textMuted">{t('permissions.message')}</Text>
      </Column>
      <PermissionCard name="notifications" />
      <PermissionCard name="camera" />
      <PermissionCard name="microphone" />
      <PermissionCard name="contacts" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.xs, paddingTop: spacing.lg },
});
