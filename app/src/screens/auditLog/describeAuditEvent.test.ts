import { AuditAction, type FieldChange } from '@/api/types';
import { i18n, LANGUAGE_TAGS } from '@/localization/i18n';
import { buildAuditEvent } from '@test/resources/auditEvents';

import { describeAuditEvent } from './describeAuditEvent';

type FieldValue = FieldChange['before'];

/** Intl may put a narrow no-break space before AM and PM. */
function describeChanges(
  changes: FieldChange[],
  action: AuditAction = 'settingsUpdated',
): string[] {
  return describeAuditEvent(buildAuditEvent({ action, changes })).map((sentence) =>
    sentence.replace(/\s/g, ' '),
  );
}

afterEach(() => i18n.changeLanguage(LANGUAGE_TAGS.en));

describe.each(Object.values(LANGUAGE_TAGS))('in %s', (languageTag) => {
  test.each(Object.values(AuditAction))('%s is one complete sentence', async (action) => {
    await i18n.changeLanguage(languageTag);

    const sentences = describeAuditEvent(buildAuditEvent({ action, subject: 'Leo', changes: [] }));

    expect(sentences).toEqual([expect.stringMatching(/^Maya [^{}]+$/)]);
  });
});

test.each<[string, FieldValue, FieldValue, string]>([
  ['ringVolume', 7, 3, 'Maya changed ring volume from 7 to 3'],
  ['darkMode', false, true, 'Maya turned on “Dark mode”'],
  ['blockUnknown', true, false, 'Maya turned off “Block unknown callers”'],
  ['quietEnd', '07:00', '08:30', 'Maya changed end of quiet hours from 7:00 AM to 8:30 AM'],
  ['repeatLimit', 0, 2, 'Maya changed repeat-call limit from no limit to 2 calls'],
  ['repeatWindowMin', 10, 60, 'Maya changed repeat-call period from 10 minutes to 1 hour'],
  ['autoAnswerDelaySec', 5, 0, 'Maya changed answer delay from 5 seconds to 0 seconds'],
  ['autoLockSec', 120, 0, 'Maya changed auto-lock from 2 minutes to never'],
  ['ringtone', 'classic', 'lowPitch', 'Maya changed ringtone from Classic to Low pitch'],
  ['lowBatteryPct', 20, 30, 'Maya changed low-battery alert from 20% to 30%'],
  ['noCallsDays', 3, 1, 'Maya changed no-calls alert from 3 days to 1 day'],
  [
    'rejectedCallMessage',
    'Later',
    'Soon',
    'Maya changed message for held calls from “Later” to “Soon”',
  ],
  ['featuresOff', ['clock'], ['clock', 'dialPad'], 'Maya turned off “Dial pad”'],
  ['featuresOff', ['clock'], [], 'Maya turned on “Clock and date”'],
  ['fieldOfNewerServer', 1, 2, 'Maya changed the settings'],
])('setting %s from %j to %j reads "%s"', (field, before, after, expectedSentence) => {
  expect(describeChanges([{ field, before, after }])).toEqual([expectedSentence]);
});

test('switching quiet hours on is one sentence', () => {
  const sentences = describeChanges([
    { field: 'quietStart', before: null, after: '22:00' },
    { field: 'quietEnd', before: null, after: '07:00' },
  ]);

  expect(sentences).toEqual(['Maya turned on quiet hours, 10:00 PM to 7:00 AM']);
});

test('switching quiet hours off is one sentence', () => {
  const sentences = describeChanges([
    { field: 'quietStart', before: '22:00', after: null },
    { field: 'quietEnd', before: '07:00', after: null },
  ]);

  expect(sentences).toEqual(['Maya turned off “Quiet hours”']);
});

test('an emergency edit has a sentence for each field', () => {
  const changes = [
    { field: 'mode', before: 'normal', after: 'confirm' },
    { field: 'notifyAccountIds', before: ['a', 'b'], after: ['a'] },
  ];

  expect(describeChanges(changes, 'emergencyUpdated')).toEqual([
    'Maya changed emergency calls from “Dial as normal” to “Confirm before dialling”',
    'Maya changed who is told about emergency calls',
  ]);
});

test.each<[AuditAction, string, boolean, string]>([
  ['contactUpdated', 'blocked', true, 'Maya blocked the contact Leo'],
  ['contactUpdated', 'blocked', false, 'Maya unblocked the contact Leo'],
  ['contactUpdated', 'videoAllowed', true, 'Maya edited the contact Leo'],
  ['reminderUpdated', 'active', true, 'Maya turned on the reminder “Leo”'],
  ['reminderUpdated', 'active', false, 'Maya turned off the reminder “Leo”'],
])('%s with %s=%s reads "%s"', (action, field, after, expectedSentence) => {
  const changes = [{ field, before: !after, after }];

  expect(describeAuditEvent(buildAuditEvent({ action, subject: 'Leo', changes }))).toEqual([
    expectedSentence,
  ]);
});

test('a deleted account is named as a former member', () => {
  expect(describeAuditEvent(buildAuditEvent({ actor: null }))).toEqual([
    'A former member changed ring volume from 7 to 3',
  ]);
});
