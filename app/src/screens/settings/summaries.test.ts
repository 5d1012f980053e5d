import type { SettingsResponse } from '@/api/types';
import { buildSettings } from '@test/resources/settings';

import * as summaries from './summaries';

test.each<[keyof typeof summaries, Partial<SettingsResponse>, string]>([
  ['describeQuietHours', { quietAllowContacts: true }, 'Off'],
  ['describeQuietHours', { quietStart: '22:00', quietEnd: '07:00' }, '10:00 PM to 7:00 AM'],
  [
    'describeQuietHours',
    { quietStart: '00:00', quietEnd: '06:30', quietAllowContacts: true },
    '12:00 AM to 6:30 AM · Contacts can ring',
  ],
  ['describeRepeatLimit', { repeatLimit: 0 }, 'Off'],
  ['describeRepeatLimit', { repeatLimit: 2, repeatWindowMin: 10 }, '2 calls in 10 minutes'],
  [
    'describeRepeatLimit',
    { repeatLimit: 1, repeatWindowMin: 60, repeatLimitAppliesToOutgoing: true },
    '1 call in 1 hour · Outgoing calls too',
  ],
  ['describeAutoAnswer', { autoAnswerVideo: true }, 'Off'],
  ['describeAutoAnswer', { autoAnswer: true, autoAnswerDelaySec: 0 }, 'Straight away'],
  [
    'describeAutoAnswer',
    { autoAnswer: true, autoAnswerVideo: true },
    'After 5 seconds · Video too',
  ],
  ['describeAutoLock', { autoLockSec: 0 }, 'Never'],
  ['describeAutoLock', { autoLockSec: 90 }, 'After 90 seconds'],
  ['describeAutoLock', { autoLockSec: 120 }, 'After 2 minutes'],
  ['describeRingtone', { ringtone: 'lowPitch' }, 'Low pitch'],
  ['describeRingVolume', { ringVolume: 0 }, "Silent: the phone won't ring"],
  ['describeRingVolume', { ringVolume: 7 }, '7 of 10'],
  ['describeLowBattery', { lowBatteryPct: 20 }, 'At 20% or less'],
  ['describeNoCalls', { noCallsDays: 1 }, 'After 1 day without a call'],
])('%s of %j is "%s"', (functionName, overrides, expectedText) => {
  const text = summaries[functionName](buildSettings(overrides));

  // Intl may put a narrow no-break space before AM and PM.
  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
