import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { usePermission } from '@/queries/permissions';
import { useServices } from '@/services';
import type { PermissionName } from '@/services/permissions';

const ICONS: Record<PermissionName, IconName> = {
  notifications: 'notifications-off',
  camera: 'no-photography',
  microphone: 'mic-off',
  contacts: 'contacts',
};

interface PermissionBannerProps {
  name: PermissionName;
  /** Also shows the banner, with Allow, while the user has not been asked. */
  promptsIfUndetermined?: boolean;
}

/** Names what is lost while a permission is refused, and links to the system settings. */
export function PermissionBanner({ name, promptsIfUndetermined = false }: PermissionBannerProps) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission(name);
  const canPrompt = promptsIfUndetermined && status === 'undetermined';
  if (status !== 'denied' && !canPrompt) return null;

  const action = canPrompt
    ? { label: t('permissionBanner.allow'), onPress: () => void requestPermission() }
    : {
        label: t('permissionBanner.openSettings'),
        onPress: () => void permissions.openSystemSettings(),
      };
  return (
    <Banner
      tone="warning"
      icon={ICONS[name]}
      title={t(`permissionBanner.${name}.title`)}
      message={t(`permissionBanner.${name}.message`)}
      action={action}
    />
  );
}
