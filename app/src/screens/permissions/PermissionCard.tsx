import { useTranslation } from 'react-i18next';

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

const ICONS: Record<PermissionName, IconName> = {
  notifications: 'notifications-active',
  camera: 'photo-camera',
  microphone: 'mic',
  contacts: 'contacts',
};

export function PermissionCard({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(name);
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
        </Column>
      </Row>
      {status === 'undetermined' && (
        <Button
          variant={name === 'notifications' ? 'filled' : 'outlined'}
          label={t(`permissions.${name}.allow`)}
          onPress={() => void requestPermission()}
        />
      )}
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
