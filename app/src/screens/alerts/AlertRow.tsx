import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertResponse, CaregiverPhone } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { isAlertUnread, useMarkAlertRead } from '@/queries/alerts';
import { useAccountId } from '@/stores/session';
import { radius } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { ALERT_APPEARANCES } from './alertAppearances';
import type { AlertRoute } from './alertRoutes';
import { describeAlert } from './describeAlert';

export interface AlertRowProps {
  alert: AlertResponse;
  phone?: CaregiverPhone;
  /** The screen that a press opens. */
  route: AlertRoute;
  now: number;
}

export function AlertRow({ alert, phone, route, now }: AlertRowProps) {
  const navigation = useNavigation();
  const markAlertRead = useMarkAlertRead();
  const isUnread = isAlertUnread(alert, useAccountId());
  const { icon, tone } = ALERT_APPEARANCES[alert.kind];

  function openAlert() {
    if (isUnread) markAlertRead.mutate(alert.id);
    navigation.navigate(route, { phoneId: alert.phoneId });
  }

  return (
    <ListRow
      {...describeAlert(alert, phone, now)}
      icon={icon}
      tone={alert.resolvedAt === null ? tone : 'neutral'}
      trailing={isUnread ? <UnreadDot /> : undefined}
      onPress={openAlert}
    />
  );
}

function UnreadDot() {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View role="img" aria-label={t('alerts.unread')} style={styles.dot} />;
}

const useStyles = createThemedStyles((colors) => ({
  // As wide as the chevron that replaces it, so that the text does not wrap differently.
  dot: {
    width: 12,
    height: 12,
    marginHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
