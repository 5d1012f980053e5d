import { buildCall } from '@test/resources/callHistory';

import { explainCall, getPartnerName, getCallStatus } from './describeCall';

test.each([
  ['connect', true, 'put the call straight through'],
  [null, true, 'put the call straight through'],
  ['confirm', true, "Rose didn't cancel"],
  ['confirm', false, 'Rose cancelled'],
  ['dialCaregivers', true, 'tried caregivers first'],
  ['dialCaregivers', false, 'A caregiver took the call'],
  ['dialSubscription', true, 'subscription service'],
] as const)(
  'explains an emergency with action=%s and putThrough=%s',
  (action, putThrough, expected) => {
    const call = buildCall({ direction: 'out', outcome: 'emergency', action, putThrough });
    expect(explainCall(call, 'Rose')).toContain(expected);
  },
);

test('explains why a call that connected was let through', () => {
  const call = buildCall({ screeningReason: 'screeningSuspended' });
  expect(explainCall(call, 'Rose')).toBe(
    'Rose picked up. A caregiver had chosen to let all calls through.',
  );
});

test('names a withheld number', () => {
  expect(getPartnerName({ name: null, formattedNumber: null })).toBe('Hidden number');
});

test('an old call without an outcome is not shown as in progress', () => {
  const call = buildCall({ outcome: null, startedAt: '2026-01-01T12:00:00Z' });

  expect(getCallStatus(call)).toBe('unreported');
});
