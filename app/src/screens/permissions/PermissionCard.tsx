import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePermission } from '@/queries/permissions';
import { PermissionBanner } from '@/screens/common/PermissionBanner';
import type { PermissionName, PermissionStatus } from '@/services/permissions';
import { spacing } from '@/styles/metrics';

const ICONS: Record<PermissionName, IconName> = {
  notifications: 'notifications-active',
  camera: 'photo-camera',
  microphone: 'mic',
  contacts: 'contacts',
};

export function PermissionCard({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(name);
  const isEssential = name === 'notifications';
  const allowButton = status === 'undetermined' && (
    <Button
      variant={isEssential ? 'filled' : 'text'}
      label={t(`permissions.${name}.allow`)}
      onPress={() => void requestPermission()}
    />
  );

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconBox icon={ICONS[name]} />
        <Column grow gap="xxs">
          <Row wrap gap="xs" justify="space-between">
            <Text role="heading" variant="header">
              {t(`permissions.${name}.title`)}
            </Text>
            <StatusBadge name={name} status={status} />
          </Row>
          <Text variant="detail" color="textMuted">
            {t(`permissions.${name}.reason`)}
          </Text>
          {!isEssential && allowButton && <Row style={styles.textButton}>{allowButton}</Row>}
        </Column>
      </Row>
      {isEssential && allowButton}
      <PermissionBanner name={name} />
    </Card>
  );
}

function StatusBadge({ name, status }: { name: PermissionName; status?: PermissionStatus }) {
  const { t } = useTranslation();
  if (status === 'granted') return <Badge icon="check" label={t('permissions.allowed')} />;
  if (status === 'denied') return <Badge tone="warning" label={t('permissions.refused')} />;
  if (name === 'notifications') return <Badge tone="info" label={t('permissions.recommended')} />;
  if (name === 'contacts') return <Badge tone="neutral" label={t('permissions.optional')} />;
  return null;
}

const styles = StyleSheet.create({
  // Offsets the button's own padding, so that its label aligns with the text above.
  textButton: { marginLeft: -spacing.xs, marginTop: -spacing.xs, marginBottom: -spacing.md },
});
