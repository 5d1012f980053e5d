import type { CaregiverPhone, PhoneSummaryResponse } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/localization/i18n';
import type { RootStackParamList } from '@/navigation/types';
import type { Tone } from '@/styles/colors';
import { formatDayAndTime } from '@/utils/formatTime';
import { parseWallClock, toWallClock } from '@/utils/wallClock';

interface TileFacts extends PhoneSummaryResponse {
  phone: CaregiverPhone;
  isPhoneOnline: boolean;
}

interface TileDefinition {
  key: string;
  screen: keyof RootStackParamList;
  icon: IconName;
  tone: Tone;
  getDetail: (facts: TileFacts) => string;
}

export const TILES = [
  {
    key: 'videoCall',
    screen: 'VideoCall',
    icon: 'videocam',
    tone: 'primary',
    getDetail: describeVideoAvailability,
  },
  {
    key: 'contacts',
    screen: 'Contacts',
    icon: 'contacts',
    tone: 'primary',
    getDetail: ({ contactCount }) => i18n.t('dashboard.people', { count: contactCount }),
  },
  {
    key: 'reminders',
    screen: 'Reminders',
    icon: 'sticky-note-2',
    tone: 'warning',
    getDetail: describeNextReminder,
  },
  {
    key: 'callHistory',
    screen: 'CallHistory',
    icon: 'history',
    tone: 'info',
    getDetail: ({ missedCallsToday }) => i18n.t('dashboard.missed', { count: missedCallsToday }),
  },
  {
    key: 'activity',
    screen: 'Activity',
    icon: 'bar-chart',
    tone: 'info',
    getDetail: ({ callsThisWeek }) => i18n.t('dashboard.thisWeek', { callCount: callsThisWeek }),
  },
  {
    key: 'settings',
    screen: 'Settings',
    icon: 'tune',
    tone: 'primary',
    getDetail: ({ settingsSyncStatus }) => i18n.t(`dashboard.settingsSync.${settingsSyncStatus}`),
  },
  {
    key: 'emergency',
    screen: 'Emergency',
    icon: 'emergency',
    tone: 'danger',
    getDetail: ({ emergencyMode }) => i18n.t(`dashboard.emergencyMode.${emergencyMode}`),
  },
  {
    key: 'caregivers',
    screen: 'Caregivers',
    icon: 'group',
    tone: 'warning',
    getDetail: ({ caregiverCount }) => i18n.t('dashboard.people', { count: caregiverCount }),
  },
] as const satisfies TileDefinition[];

function describeVideoAvailability({ videoCallsEnabled, isPhoneOnline }: TileFacts): string {
  if (!videoCallsEnabled) return i18n.t('dashboard.videoOff');
  return i18n.t(isPhoneOnline ? 'dashboard.videoReady' : 'dashboard.videoUnavailable');
}

function describeNextReminder({ nextReminderAt, phone }: TileFacts): string {
  if (!nextReminderAt) return i18n.t('dashboard.noReminder');
  return formatDayAndTime(
    parseWallClock(nextReminderAt),
    toWallClock(Date.now(), phone.utcOffsetMin),
  );
}
