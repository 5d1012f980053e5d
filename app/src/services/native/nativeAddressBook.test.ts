import { nativeAddressBook } from './nativeAddressBook';

const mockGetAllDetails = jest.fn<Promise<object[]>, []>();

jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: Object.assign(
    jest.fn((id: string) => ({ getImage: async () => `file:///${id}.png` })),
    { getAllDetails: () => mockGetAllDetails() },
  ),
}));

test('an entry without a name takes that of its company', async () => {
  mockGetAllDetails.mockResolvedValue([{ id: '1', fullName: ' ', company: 'Clinic', phones: [] }]);

  expect(await nativeAddressBook.listEntries()).toEqual([{ id: '1', name: 'Clinic', numbers: [] }]);
});

test('a phone record without a number is skipped', async () => {
  mockGetAllDetails.mockResolvedValue([
    { id: '1', fullName: null, phones: [{ label: 'home' }, { number: '5550143' }] },
  ]);

  expect(await nativeAddressBook.listEntries()).toEqual([
    { id: '1', name: '', numbers: [{ number: '5550143', label: null }] },
  ]);
});

test('a photo is read by entry id', async () => {
  expect(await nativeAddressBook.getPhotoUri('7')).toBe('file:///7.png');
});
