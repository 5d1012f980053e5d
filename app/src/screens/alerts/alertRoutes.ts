import type { AlertKind } from '@/api/types';

export type AlertRoute = 'Activity' | 'CallHistory' | 'Dashboard' | 'Location' | 'Reminders';

/** An emergency opens the dashboard, which has "I'm on it", the location and the call button. */
export const ALERT_ROUTES: Record<AlertKind, AlertRoute> = {
  emergency: 'Dashboard',
  geofenceExit: 'Location',
  offline: 'Dashboard',
  lowBattery: 'Dashboard',
  noCalls: 'Activity',
};

export const RESOLVED_ALERT_ROUTES: Record<AlertKind, AlertRoute> = {
  ...ALERT_ROUTES,
  emergency: 'CallHistory',
};

/** For an alert that is pressed on the dashboard itself. */
export const DASHBOARD_ALERT_ROUTES: Record<AlertKind, AlertRoute> = {
  ...ALERT_ROUTES,
  emergency: 'CallHistory',
  offline: 'Location',
  lowBattery: 'Reminders',
};
