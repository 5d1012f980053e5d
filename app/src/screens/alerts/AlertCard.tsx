import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import type { AlertResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAcknowledgeAlert, useResolveAlert } from '@/queries/alerts';
import { CallButton } from '@/screens/common/CallButton';
import { useAccountId } from '@/stores/session';
import { radius, spacing } from '@/styles/metrics';
import { LIST_TRANSITION } from '@/styles/motion';
import { createThemedStyles } from '@/styles/theme';

import { ALERT_APPEARANCES } from './alertAppearances';
import { AlertRow, type AlertRowProps } from './AlertRow';

/** An unresolved alert, with who is dealing with it and what the caregiver can do. */
export function AlertCard({ hasCallButton, ...row }: AlertRowProps & { hasCallButton?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const acknowledgeAlert = useAcknowledgeAlert();
  const { alert, phone } = row;
  const isUrgent = ALERT_APPEARANCES[alert.kind].tone === 'danger';
  const isAcknowledged = alert.acknowledgedAt !== null;
  // Null also once the caregiver who acknowledged has deleted their account.
  const responder = alert.acknowledgedByAccount;
  const acknowledgement =
    useAccountId() === responder?.id
      ? t('alerts.acknowledgedBySelf')
      : t('alerts.acknowledgedBy', {
          name: responder?.displayName ?? t('alerts.unknownCaregiver'),
        });
  useChangeAnnouncement(isAcknowledged ? acknowledgement : undefined);

  return (
    <Animated.View layout={LIST_TRANSITION}>
      <Card style={[styles.card, isUrgent && styles.urgentCard]}>
        <AlertRow {...row} />
        {alert.escalatedAt !== null && !isAcknowledged && (
          <Banner
            tone="danger"
            icon="campaign"
            title={t('alerts.escalatedTitle')}
            message={t('alerts.escalatedMessage')}
          />
        )}
        <Row wrap gap="md">
          {isAcknowledged ? (
            <Row gap="sm" style={styles.acknowledgement}>
              {responder && (
                <Avatar name={responder.displayName} photoUrl={responder.photoUrl} size={28} />
              )}
              <Text variant="detailBold" color="primary">
                {acknowledgement}
              </Text>
            </Row>
          ) : (
            <Button
              grow
              variant={isUrgent ? 'filled' : 'outlined'}
              label={t('alerts.acknowledge')}
              requiresConnection
              isLoading={acknowledgeAlert.isPending}
              onPress={() => acknowledgeAlert.mutate(alert.id)}
            />
          )}
          {isAcknowledged && alert.kind === 'emergency' && <ResolveButton alert={alert} />}
          {hasCallButton && phone && (
            <CallButton
              grow
              variant={isUrgent && isAcknowledged ? 'filled' : 'outlined'}
              phone={phone}
            />
          )}
        </Row>
      </Card>
    </Animated.View>
  );
}

function ResolveButton({ alert }: { alert: AlertResponse }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const resolveAlert = useResolveAlert();

  async function confirmResolution() {
    const isConfirmed = await requestConfirmation({
      title: t('alerts.resolveTitle', { name: alert.seniorName }),
      message: t('alerts.resolveMessage'),
      confirmLabel: t('alerts.resolveConfirm'),
      isDestructive: false,
    });
    if (isConfirmed) resolveAlert.mutate(alert.id);
  }

  return (
    <Button
      grow
      variant="outlined"
      label={t('alerts.resolve')}
      requiresConnection
      isLoading={resolveAlert.isPending}
      onPress={() => void confirmResolution()}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
  urgentCard: { borderWidth: 1, borderColor: colors.danger },
  acknowledgement: {
    width: '100%',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
