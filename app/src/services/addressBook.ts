export type AddressBook = object;
