import type { AlertKind } from '@/api/types';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/styles/colors';

export const ALERT_APPEARANCES: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  emergency: { icon: 'emergency', tone: 'danger' },
  geofenceExit: { icon: 'directions-walk', tone: 'danger' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  lowBattery: { icon: 'battery-alert', tone: 'warning' },
  noCalls: { icon: 'phone-disabled', tone: 'info' },
};
