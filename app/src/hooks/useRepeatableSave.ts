import { useRef } from 'react';

import { isConnectionError } from '@/api/errors';

/**
 * Lets one form save its item several times: after a lost response, or after a later step failed.
 *
 * `saveDraft` creates the item when `version` is null. The server answers a repeated create with
 * the stored item, so edits made since the first attempt need an update of their own.
 */
export function useRepeatableSave<Draft extends { version: number | null }>(
  saveDraft: (draft: Draft) => Promise<{ version: number }>,
): (draft: Draft) => Promise<void> {
  const lastSave = useRef<{ draftJson: string; version: number }>(null);
  const unansweredCreates = useRef<string[]>([]);

  async function createItem(draft: Draft) {
    const draftJson = JSON.stringify(draft);
    try {
      const item = await saveDraft(draft);
      const mayBeOutdated = unansweredCreates.current.some((json) => json !== draftJson);
      return mayBeOutdated ? await saveDraft({ ...draft, version: item.version }) : item;
    } catch (error) {
      if (isConnectionError(error)) unansweredCreates.current.push(draftJson);
      throw error;
    }
  }

  return async function saveItem(draft) {
    const draftJson = JSON.stringify(draft);
    if (draftJson === lastSave.current?.draftJson) return;
    // The form's own version is the newer one only after a conflict has reloaded it.
    const version = Math.max(draft.version ?? 0, lastSave.current?.version ?? 0);
    const item = version === 0 ? await createItem(draft) : await saveDraft({ ...draft, version });
    lastSave.current = { draftJson, version: item.version };
  };
}
