import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AlertKind } from '@/api/types';
import { showToast } from '@/components/Toast';
import { useSocket } from '@/providers/RealtimeProvider';
import { useMarkAlertRead } from '@/queries/alerts';
import { usePushTokenRegistration } from '@/queries/notifications';
import { ALERT_ROUTES } from '@/screens/alerts/alertRoutes';
import { useServices } from '@/services';

import { navigationRef } from './navigationRef';

const alertDataSchema = z.object({
  kind: z.enum(AlertKind),
  // The id becomes part of a request path.
  alertId: z.uuid(),
  phoneId: z.string().min(1),
});
const testAlertDataSchema = z.object({ kind: z.literal('test') });

/** Connects the signed-in account to the system's notifications. */
export function useAlertNotifications(): void {
  useNotificationChannels();
  usePushTokenRegistration();
  useLocalNotifications();
  useNotificationNavigation();
}

/** Android shows its permission prompt only once a channel exists, so this runs at sign-in. */
function useNotificationChannels(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  useEffect(() => {
    void notifications.configurePresentation({
      emergency: t('alerts.channelNames.emergency'),
      alerts: t('alerts.channelNames.alerts'),
    });
  }, [notifications, t]);
}

function useLocalNotifications(): void {
  const { notifications } = useServices();
  const socket = useSocket();
  useEffect(() => {
    // A retried delivery repeats its id.
    const presentedIds = new Set<string>();
    return socket.subscribe('notification', ({ id, title, body, kind, alertId, phoneId }) => {
      if (presentedIds.has(id)) return;
      presentedIds.add(id);
      const channelId = kind === 'emergency' ? 'emergency' : 'alerts';
      const data = { kind, ...(alertId && { alertId }), ...(phoneId && { phoneId }) };
      notifications
        .presentNotification({ id, channelId, title, body, data })
        .catch(() => showToast(title, 'error'));
    });
  }, [notifications, socket]);
}

/** The caller renders the navigator, which is therefore ready when this effect runs. */
function useNotificationNavigation(): void {
  const { notifications } = useServices();
  const { mutate: markAlertRead } = useMarkAlertRead();
  useEffect(() => {
    return notifications.subscribeToPresses((data) => {
      const alertData = alertDataSchema.safeParse(data).data;
      if (alertData) {
        markAlertRead(alertData.alertId);
        navigationRef.navigate(ALERT_ROUTES[alertData.kind], { phoneId: alertData.phoneId });
      } else if (testAlertDataSchema.safeParse(data).success) {
        navigationRef.navigate('AlertChannels');
      } else {
        navigationRef.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
      }
    });
  }, [notifications, markAlertRead]);
}
