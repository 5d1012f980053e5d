export interface AddressBookEntry {
  id: string;
  /** Empty if the entry has no name. */
  name: string;
  /** As the user wrote them, with labels such as "mobile". */
  numbers: { number: string; label: string | null }[];
}

/** The caregiver's own contacts. Both methods need the `contacts` permission. */
export interface AddressBook {
  listEntries(): Promise<AddressBookEntry[]>;
  getPhotoUri(entryId: string): Promise<string | null>;
}
