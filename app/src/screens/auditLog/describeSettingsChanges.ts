import { PhoneFeature, type FieldChange } from '@/api/types';
import { i18n } from '@/localization/i18n';
import type { SettingsChanges } from '@/queries/settings';
import {
  formatAutoLock,
  formatClockTime,
  formatDays,
  formatMinutes,
  formatPercent,
  formatQuotation,
  formatRepeatLimit,
  formatRingtone,
  formatSeconds,
  formatTimeRange,
} from '@/screens/settings/formatValues';

type SettingsValues = Required<SettingsChanges>;
type LabelledField = Exclude<keyof SettingsValues, 'featuresOff'>;

interface Change<Field, Value> {
  field: Field;
  before: Value;
  after: Value;
}

/** A `FieldChange` whose values have the type of its settings field. */
type SettingsChange = {
  [Field in keyof SettingsValues]: Change<Field, SettingsValues[Field]>;
}[keyof SettingsValues];

export function describeSettingsChanges(fieldChanges: FieldChange[], actor: string): string[] {
  const changes = fieldChanges as SettingsChange[];
  return [
    ...describeQuietHoursSwitch(changes, actor),
    ...changes.flatMap((change) => describeChange(change, actor)),
  ];
}

/** Switching quiet hours on or off changes both of its times, and reads as one change. */
function describeQuietHoursSwitch(changes: SettingsChange[], actor: string): string[] {
  const start = changes.find((change) => change.field === 'quietStart');
  const end = changes.find((change) => change.field === 'quietEnd');
  if (!start || !end) return [];
  if (start.after === null || end.after === null)
    return [describeSwitch('quietHours', false, actor)];
  if (start.before !== null) return [];
  return [
    i18n.t('auditLog.changes.quietHoursOn', {
      actor,
      range: formatTimeRange(start.after, end.after),
    }),
  ];
}

function describeChange(change: SettingsChange, actor: string): string[] {
  switch (change.field) {
    case 'featuresOff':
      return Object.values(PhoneFeature)
        .filter((feature) => change.before.includes(feature) !== change.after.includes(feature))
        .map((feature) => describeSwitch(feature, !change.after.includes(feature), actor));
    case 'quietStart':
    case 'quietEnd': {
      const { field, before, after } = change;
      if (before === null || after === null) return [];
      return [describeValue({ field, before, after }, formatClockTime, actor)];
    }
    case 'repeatLimit':
      return [describeValue(change, formatRepeatLimit, actor)];
    case 'repeatWindowMin':
      return [describeValue(change, formatMinutes, actor)];
    case 'rejectedCallMessage':
      return [describeValue(change, formatQuotation, actor)];
    case 'autoAnswerDelaySec':
      return [describeValue(change, formatSeconds, actor)];
    case 'autoLockSec':
      return [describeValue(change, (seconds) => formatAutoLock(seconds).toLowerCase(), actor)];
    case 'ringtone':
      return [describeValue(change, formatRingtone, actor)];
    case 'ringVolume':
      return [describeValue(change, String, actor)];
    case 'lowBatteryPct':
      return [describeValue(change, formatPercent, actor)];
    case 'noCallsDays':
      return [describeValue(change, formatDays, actor)];
    default:
      // A newer server may send a field that this build has no label for.
      if (!i18n.exists(`settings.labels.${change.field}`)) return [];
      return [describeSwitch(change.field, change.after, actor)];
  }
}

function describeSwitch(
  labelKey: LabelledField | PhoneFeature | 'quietHours',
  isOn: boolean,
  actor: string,
): string {
  const label = i18n.t(`settings.labels.${labelKey}`);
  return i18n.t(isOn ? 'auditLog.changes.turnedOn' : 'auditLog.changes.turnedOff', {
    actor,
    label,
  });
}

function describeValue<Value>(
  { field, before, after }: Change<LabelledField, Value>,
  formatValue: (value: Value) => string,
  actor: string,
): string {
  return i18n.t('auditLog.changes.value', {
    actor,
    label: i18n.t(`settings.labels.${field}`).toLowerCase(),
    before: formatValue(before),
    after: formatValue(after),
  });
}
