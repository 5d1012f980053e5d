import type { AddressBook } from '../addressBook';

export const nativeAddressBook: AddressBook = {};
