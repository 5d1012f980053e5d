import type { AddressBookEntry } from '@/services/addressBook';
import { extractDigits, foldText } from '@/utils/text';

interface IndexedEntry extends AddressBookEntry {
  searchText: string;
}

/** Sorts by name, with unnamed entries last. Drops empty entries and repeated numbers. */
export function buildSearchIndex(entries: AddressBookEntry[]): IndexedEntry[] {
  return entries
    .filter(({ name, numbers }) => name !== '' || numbers.length > 0)
    .map(indexEntry)
    .sort(compareEntries);
}

export function searchEntries(entries: IndexedEntry[], query: string): IndexedEntry[] {
  // `matchesQuery` would fold the query again for each of thousands of entries.
  const words = foldText(query).split(/[\s().+-]+/);
  return entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

function indexEntry(entry: AddressBookEntry): IndexedEntry {
  // Android lists a number once for each account that synchronizes it.
  const numbersByDigits = new Map(entry.numbers.map((item) => [extractDigits(item.number), item]));
  return {
    ...entry,
    numbers: [...numbersByDigits.values()],
    searchText: [foldText(entry.name), ...numbersByDigits.keys()].join(' '),
  };
}

// `localeCompare` calls into the platform on Hermes, which is too slow for a large book.
function compareEntries(first: IndexedEntry, second: IndexedEntry): number {
  if ((first.name === '') !== (second.name === '')) return first.name === '' ? 1 : -1;
  if (first.searchText === second.searchText) return 0;
  return first.searchText < second.searchText ? -1 : 1;
}
