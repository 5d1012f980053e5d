import type { AuditEventResponse } from '@/api/types';

/** Returns the settings edits whose fields no later edit changed. `events` is newest first. */
export function findUndoableEventIds(events: AuditEventResponse[]): Set<string> {
  const undoableIds = new Set<string>();
  const laterChangedFields = new Set<string>();
  for (const { id, action, changes } of events) {
    if (action !== 'settingsUpdated' || changes.length === 0) continue;
    if (!changes.some(({ field }) => laterChangedFields.has(field))) undoableIds.add(id);
    changes.forEach(({ field }) => laterChangedFields.add(field));
  }
  return undoableIds;
}
