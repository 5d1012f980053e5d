import { buildAddressBookEntry } from '@test/services/fakeAddressBook';

import { buildSearchIndex, searchEntries } from './searchIndex';

test('entries are sorted without regard to accents, with unnamed ones last', () => {
  const entries = ['', 'Zoe', 'Álvaro', 'ben'].map((name) =>
    buildAddressBookEntry(name, '5550100'),
  );

  expect(buildSearchIndex(entries).map(({ name }) => name)).toEqual(['Álvaro', 'ben', 'Zoe', '']);
});

test('an entry with neither a name nor a number is dropped', () => {
  expect(buildSearchIndex([buildAddressBookEntry('')])).toEqual([]);
});

test('a number written in two ways is listed once', () => {
  const [entry] = buildSearchIndex([buildAddressBookEntry('Ana', '2025550143', '(202) 555-0143')]);

  expect(entry?.numbers).toHaveLength(1);
});

test.each(['joao', 'PEREIRA jo', '2345', '(912) 345'])('the query "%s" finds João', (query) => {
  const index = buildSearchIndex([
    buildAddressBookEntry('João Pereira', '+351 912 345 678'),
    buildAddressBookEntry('Ana', '2025550143'),
  ]);

  expect(searchEntries(index, query)).toMatchObject([{ name: 'João Pereira' }]);
});
