import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import type { AddressBookEntry } from '@/services/addressBook';

import { truncateName } from './truncateName';

export interface ImportCandidate {
  entryId: string;
  /** Fixed on selection, so that a retry after a lost response creates no second contact. */
  contactId: string;
  name: string;
  isNameTruncated: boolean;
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
  const fullName = entry.name || number;
  const name = truncateName(fullName);
  const isNameTruncated = name !== fullName;
  return { entryId: entry.id, contactId: randomUUID(), name, isNameTruncated, number };
}
