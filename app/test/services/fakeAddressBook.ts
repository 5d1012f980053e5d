import type { AddressBook, AddressBookEntry } from '@/services/addressBook';

export function createFakeAddressBook() {
  return {
    listEntries: jest.fn(async (): Promise<AddressBookEntry[]> => []),
    getPhotoUri: jest.fn(async (_entryId: string): Promise<string | null> => null),
  } satisfies AddressBook;
}

export function buildAddressBookEntry(name: string, ...numbers: string[]): AddressBookEntry {
  return { id: `entry-${name}`, name, numbers: numbers.map((number) => ({ number, label: null })) };
}
