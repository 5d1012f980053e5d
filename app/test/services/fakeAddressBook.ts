import type { AddressBook } from '@/services/addressBook';

export function createFakeAddressBook() {
  return {} satisfies AddressBook;
}
