import { Contact, ContactField } from 'expo-contacts';

import type { AddressBook } from '../addressBook';

// No image field: iOS writes a file for every image that it returns.
const LIST_FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

export const nativeAddressBook: AddressBook = {
  async listEntries() {
    const contacts = await Contact.getAllDetails(LIST_FIELDS);
    return contacts.map(({ id, fullName, company, phones }) => ({
      id,
      name: [fullName, company].map((name) => name?.trim()).find(Boolean) ?? '',
      numbers: phones.flatMap(({ number, label }) =>
        number ? [{ number, label: label ?? null }] : [],
      ),
    }));
  },
  getPhotoUri: (entryId) => new Contact(entryId).getImage(),
};
