import { Asset } from 'expo-asset';

import type { AddressBook, AddressBookEntry } from '@/services/addressBook';
import danielPortrait from '@assets/portraits/daniel.png';
import junePortrait from '@assets/portraits/june.png';

/** Set this `localStorage` entry to a number, such as 5000, to pad the book to that size. */
const SIZE_STORAGE_KEY = 'addressBookSize';

const SAMPLE_ENTRIES = [
  buildEntry('alice', 'Alice Moreau', { mobile: '(202) 555-0161' }),
  buildEntry('ben', 'Ben Okafor', { mobile: '202.555.0162', home: '+1 202 555 0163' }),
  buildEntry('carmen', 'Carmen Díaz', { mobile: '\u202d(202) 555-0164\u202c' }),
  buildEntry('pharmacy', 'Corner Pharmacy', { work: '555-0165' }),
  buildEntry('doctor', 'Dr. Helen Park', { work: '(202) 555-0166 ext. 12' }),
  buildEntry('edith', 'Edith Lang', {}),
  buildEntry('joao', 'João Pereira', { mobile: '+351 912 345 678' }),
  buildEntry('maria', 'Maria da Conceição Albuquerque de Vasconcelos', { home: '202-555-0167' }),
  buildEntry('unnamed', '', { mobile: '(202) 555-0168' }),
];
const PORTRAITS = new Map([
  ['alice', junePortrait],
  ['ben', danielPortrait],
]);
const GIVEN_NAMES = ['Nora', 'Omar', 'Paula', 'Quinn', 'Rita', 'Sven', 'Tessa'];

export const browserAddressBook: AddressBook = {
  listEntries() {
    const size = Number(localStorage.getItem(SIZE_STORAGE_KEY));
    const length = Math.max(0, size - SAMPLE_ENTRIES.length);
    const generatedEntries = Array.from({ length }, (_, index) => generateEntry(index));
    return Promise.resolve([...SAMPLE_ENTRIES, ...generatedEntries]);
  },
  getPhotoUri(entryId) {
    const portrait = PORTRAITS.get(entryId);
    return Promise.resolve(portrait ? Asset.fromModule(portrait).uri : null);
  },
};

function generateEntry(index: number): AddressBookEntry {
  const suffix = String(index).padStart(4, '0');
  const name = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} Sample ${suffix}`;
  return buildEntry(`generated-${suffix}`, name, { mobile: `(312) 555-${suffix}` });
}

function buildEntry(
  id: string,
  name: string,
  numbersByLabel: Record<string, string>,
): AddressBookEntry {
  const numbers = Object.entries(numbersByLabel).map(([label, number]) => ({ label, number }));
  return { id, name, numbers };
}
