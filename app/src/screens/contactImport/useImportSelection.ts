import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import type { AddressBookEntry } from '@/services/addressBook';

const MAX_NAME_LENGTH = 40;

export interface ImportCandidate {
  entryId: string;
  /** Fixed on selection, so that a retry after a lost response creates no second contact. */
  contactId: string;
  name: string;
  number: string;
}

export function useImportSelection() {
  const [candidates, setCandidates] = useState<ImportCandidate[]>([]);

  /** Selects `entry` with `number`, or deselects it if `number` is null. */
  const selectNumber = useCallback((entry: AddressBookEntry, number: string | null) => {
    const additions = number === null ? [] : [buildCandidate(entry, number)];
    setCandidates((current) => [
      ...current.filter(({ entryId }) => entryId !== entry.id),
      ...additions,
    ]);
  }, []);

  return { candidates, selectNumber };
}

function buildCandidate(entry: AddressBookEntry, number: string): ImportCandidate {
  const characters = Array.from(entry.name || number);
  const name = characters.slice(0, MAX_NAME_LENGTH).join('');
  return { entryId: entry.id, contactId: randomUUID(), name, number };
}
