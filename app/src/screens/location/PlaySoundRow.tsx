import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useTheme } from '@/styles/theme';
import { formatTimeAgo } from '@/utils/formatTime';

import { useCommandRequest } from './useCommandRequest';

export function PlaySoundRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phone = useCurrentPhone();
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const { isPending, completedCommand, sendCommand } = useCommandRequest(phone.id, 'playSound');
  const hasFailed = completedCommand?.status === 'failed';
  const result = completedCommand && t(`location.playSound.${hasFailed ? 'failed' : 'applied'}`);
  useAnnouncement(result);

  function describeState(): string {
    if (isPending) return t('location.playSound.pending');
    if (!completedCommand) return t('location.playSound.detail');
    if (hasFailed) return t('location.playSound.failedDetail');
    const time = formatTimeAgo(completedCommand.createdAt, now);
    return t('location.playSound.appliedDetail', { time });
  }

  async function confirmSound() {
    const isConfirmed = await requestConfirmation({
      title: t('location.playSound.confirmTitle', { name: phone.seniorName }),
      message: t('location.playSound.confirmMessage', { name: phone.seniorName }),
      confirmLabel: t('location.playSound.confirm'),
      isDestructive: false,
    });
    if (isConfirmed) sendCommand();
  }

  return (
    <ListRow
      icon="ring-volume"
      title={t('location.playSound.title')}
      detail={describeState()}
      footer={
        result !== undefined && (
          <Badge
            label={result}
            tone={hasFailed ? 'danger' : 'primary'}
            icon={hasFailed ? 'error' : 'check-circle'}
          />
        )
      }
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
      requiresConnection
      onPress={isPending ? undefined : () => void confirmSound()}
    />
  );
}
