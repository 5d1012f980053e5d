import type { Channel, EmergencyResponse } from '@/api/types';
import {
  buildEmergencyCaregiver,
  buildEmergencyConfig,
  DANIEL_ID,
} from '@test/resources/emergency';

import { describeChannels, listEmergencySteps } from './describeEmergency';

test.each<[string, Partial<EmergencyResponse>, string]>([
  [
    'that normal mode connects every dial',
    { mode: 'normal' },
    'Every emergency call that Rose makes',
  ],
  ['the cap', { mode: 'confirm', maxRepeatPerHour: 2 }, 'The first 2 emergency calls'],
  ['a cap of one', { mode: 'confirm', maxRepeatPerHour: 1 }, 'The first emergency call in'],
  [
    'the confirmation timeout',
    { mode: 'confirm' },
    'waits 30 seconds, then dials unless Rose cancels',
  ],
  ['only the callees who have a number', { mode: 'caregiversFirst' }, 'the phone calls Maya. '],
  [
    'that no caregiver has a number',
    { mode: 'caregiversFirst', caregivers: [buildEmergencyCaregiver({ hasPhoneNumber: false })] },
    'No caregiver has added a phone number',
  ],
  [
    'an active subscription',
    { mode: 'subscription', subscriptionActive: true },
    'calls the subscription service',
  ],
  ['an inactive subscription', { mode: 'subscription' }, "The subscription isn't active"],
  ['all recipients', {}, 'alerts Maya and Daniel about'],
  ['only the chosen recipients', { notifyAccountIds: [DANIEL_ID] }, 'alerts Daniel about'],
])('the summary states %s', (_description, overrides, expectedText) => {
  const steps = listEmergencySteps(buildEmergencyConfig(overrides), 'Rose');

  expect(steps.map(({ text }) => text).join(' ')).toContain(expectedText);
});

test.each<[Channel[], string]>([
  [['email', 'push', 'sms'], 'By notification, text and e-mail'],
  [['email'], 'By e-mail'],
])('channels %j read "%s"', (channels, expectedText) => {
  expect(describeChannels(channels)).toBe(expectedText);
});
