import type { AddressBook } from '@/services/addressBook';

export const browserAddressBook: AddressBook = {};
