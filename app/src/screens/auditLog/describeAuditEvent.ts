import type { AuditAction, AuditEventResponse, EmergencyMode, FieldChange } from '@/api/types';
import { i18n } from '@/localization/i18n';

import { describeSettingsChanges } from './describeSettingsChanges';

/** Returns one sentence for each change that has its own wording, or else one for the action. */
export function describeAuditEvent(event: AuditEventResponse): string[] {
  const actor = event.actor?.displayName ?? i18n.t('auditLog.deletedActor');
  const sentences = describeChanges(event, actor);
  if (sentences.length > 0) return sentences;
  // A newer server may send an action that this build does not know.
  return [
    i18n.t([`auditLog.actions.${event.action}`, 'auditLog.actions.settingsUpdated'], {
      actor,
      subject: event.subject,
    }),
  ];
}

function describeChanges(
  { action, subject, changes }: AuditEventResponse,
  actor: string,
): string[] {
  if (action === 'settingsUpdated') return describeSettingsChanges(changes, actor);
  if (action === 'emergencyUpdated')
    return changes.flatMap((change) => describeEmergencyChange(change, actor));
  return changes.flatMap((change) => {
    const key = getItemChangeKey(action, change);
    return key ? [i18n.t(`auditLog.changes.${key}`, { actor, subject })] : [];
  });
}

/** The edits that decide whether a call or a reminder reaches the senior have their own wording. */
function getItemChangeKey(action: AuditAction, { field, after }: FieldChange) {
  if (action === 'contactUpdated' && field === 'blocked')
    return after ? 'contactBlocked' : 'contactUnblocked';
  if (action === 'reminderUpdated' && field === 'active')
    return after ? 'reminderOn' : 'reminderOff';
  return null;
}

function describeEmergencyChange({ field, before, after }: FieldChange, actor: string): string[] {
  switch (field) {
    case 'mode':
      return [
        i18n.t('auditLog.changes.emergencyMode', {
          actor,
          before: i18n.t(`emergency.modes.${before as EmergencyMode}.title`),
          after: i18n.t(`emergency.modes.${after as EmergencyMode}.title`),
        }),
      ];
    case 'maxRepeatPerHour':
      return [i18n.t('auditLog.changes.emergencyCap', { actor, before, after })];
    case 'notifyAccountIds':
      return [i18n.t('auditLog.changes.emergencyRecipients', { actor })];
    default:
      return [];
  }
}
