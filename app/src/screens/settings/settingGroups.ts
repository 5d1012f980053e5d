import { AutoAnswerEditor } from './editors/AutoAnswerEditor';
import { AutoLockEditor } from './editors/AutoLockEditor';
import { LowBatteryEditor } from './editors/LowBatteryEditor';
import { NoCallsEditor } from './editors/NoCallsEditor';
import { QuietHoursEditor } from './editors/QuietHoursEditor';
import { RepeatLimitEditor } from './editors/RepeatLimitEditor';
import { RingtoneEditor } from './editors/RingtoneEditor';
import { RingVolumeEditor } from './editors/RingVolumeEditor';
import { NoSmsRecipientWarning } from './NoSmsRecipientWarning';
import * as summaries from './summaries';
import type { SettingGroup } from './types';

/** Every row of the Settings screen, in order. Search reads the same list. */
export const SETTING_GROUPS: SettingGroup[] = [
  {
    id: 'calls',
    tone: 'primary',
    definitions: [
      { kind: 'switch', id: 'blockUnknown', icon: 'block' },
      {
        kind: 'sheet',
        id: 'quietHours',
        icon: 'bedtime',
        fields: ['quietStart', 'quietEnd', 'quietAllowContacts', 'quietHoursApplyToOutgoing'],
        describeValue: summaries.describeQuietHours,
        Editor: QuietHoursEditor,
      },
      {
        kind: 'sheet',
        id: 'repeatLimit',
        icon: 'repeat',
        fields: ['repeatLimit', 'repeatWindowMin', 'repeatLimitAppliesToOutgoing'],
        describeValue: summaries.describeRepeatLimit,
        Editor: RepeatLimitEditor,
      },
      {
        kind: 'sheet',
        id: 'autoAnswer',
        icon: 'phone-in-talk',
        fields: ['autoAnswer', 'autoAnswerDelaySec', 'autoAnswerVideo'],
        describeValue: summaries.describeAutoAnswer,
        Editor: AutoAnswerEditor,
      },
      { kind: 'switch', id: 'speaker', icon: 'volume-up' },
      {
        kind: 'screen',
        id: 'listedNumbers',
        icon: 'rule',
        fields: [],
        describeValue: summaries.describeListedNumbers,
        routeName: 'ListedNumbers',
      },
      {
        kind: 'screen',
        id: 'rejectedCallMessage',
        icon: 'chat-bubble',
        fields: ['rejectedCallMessage'],
        describeValue: summaries.describeRejectedCallMessage,
        routeName: 'RejectedCallMessage',
      },
      {
        kind: 'sheet',
        id: 'noCallsDays',
        icon: 'phone-paused',
        fields: ['noCallsDays'],
        describeValue: summaries.describeNoCalls,
        Editor: NoCallsEditor,
      },
      { kind: 'suspension', id: 'screeningSuspension', icon: 'lock-open' },
    ],
  },
  {
    id: 'display',
    tone: 'info',
    definitions: [
      {
        kind: 'sheet',
        id: 'autoLockSec',
        icon: 'lock',
        fields: ['autoLockSec'],
        describeValue: summaries.describeAutoLock,
        Editor: AutoLockEditor,
      },
      { kind: 'switch', id: 'darkMode', icon: 'dark-mode' },
      { kind: 'switch', id: 'largeText', icon: 'format-size' },
      { kind: 'switch', id: 'highContrast', icon: 'contrast' },
      { kind: 'switch', id: 'tremorMode', icon: 'back-hand' },
    ],
  },
  {
    id: 'sound',
    tone: 'warning',
    definitions: [
      {
        kind: 'sheet',
        id: 'ringtone',
        icon: 'music-note',
        fields: ['ringtone'],
        describeValue: summaries.describeRingtone,
        Editor: RingtoneEditor,
      },
      {
        kind: 'sheet',
        id: 'ringVolume',
        icon: 'ring-volume',
        fields: ['ringVolume'],
        describeValue: summaries.describeRingVolume,
        Editor: RingVolumeEditor,
      },
    ],
  },
  {
    id: 'announcements',
    tone: 'primary',
    definitions: [
      { kind: 'switch', id: 'announceCharging', icon: 'power' },
      { kind: 'switch', id: 'announceCaller', icon: 'record-voice-over' },
    ],
  },
  {
    id: 'battery',
    tone: 'warning',
    definitions: [
      {
        kind: 'sheet',
        id: 'lowBatteryPct',
        icon: 'battery-alert',
        fields: ['lowBatteryPct'],
        describeValue: summaries.describeLowBattery,
        Editor: LowBatteryEditor,
      },
      { kind: 'switch', id: 'lowBatterySms', icon: 'sms', Warning: NoSmsRecipientWarning },
    ],
  },
  {
    id: 'features',
    tone: 'info',
    definitions: [
      { kind: 'feature', id: 'clock', icon: 'schedule' },
      { kind: 'feature', id: 'batteryLevel', icon: 'battery-full' },
      { kind: 'feature', id: 'contactNames', icon: 'badge' },
      { kind: 'feature', id: 'missedCalls', icon: 'phone-missed' },
      { kind: 'feature', id: 'dialPad', icon: 'dialpad' },
      { kind: 'feature', id: 'volumeButtons', icon: 'volume-down' },
      { kind: 'feature', id: 'reminders', icon: 'sticky-note-2' },
      { kind: 'feature', id: 'videoCalls', icon: 'videocam' },
    ],
  },
];
