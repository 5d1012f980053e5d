import { PhoneFeature } from '@/api/types';
import { i18n, LANGUAGE_TAGS } from '@/localization/i18n';
import { buildSettings } from '@test/resources/settings';

import { findSettingByField, searchSettings } from './search';

function searchSettingIds(query: string): string[] {
  return searchSettings(query).flatMap((group) => group.definitions.map(({ id }) => id));
}

afterEach(() => i18n.changeLanguage(LANGUAGE_TAGS.en));

test.each([
  ['a label', 'tremor', ['tremorMode']],
  ['a keyword', 'Parkinson', ['tremorMode']],
  ['any case, accent and padding', '  TRÉMOR ', ['tremorMode']],
  ['words in any order', 'hours quiet', ['quietHours']],
  ['a group title', 'sound', ['ringtone', 'ringVolume']],
  ['nothing for an unknown word', 'zebra', []],
])('search matches %s', (_description, query, expectedIds) => {
  expect(searchSettingIds(query)).toEqual(expectedIds);
});

test('search finds the no-calls threshold', () => {
  expect(searchSettingIds('no calls')).toContain('noCallsDays');
});

test('search matches a Portuguese label typed without accents', async () => {
  await i18n.changeLanguage(LANGUAGE_TAGS.pt);

  expect(searchSettingIds('horas de silencio')).toEqual(['quietHours']);
});

test('an empty query returns all six groups', () => {
  expect(searchSettings('')).toHaveLength(6);
});

test('every field except the metadata has a row', () => {
  const fieldsWithoutRow = Object.keys(buildSettings()).filter(
    (field) => !findSettingByField(field),
  );

  expect(fieldsWithoutRow).toEqual(['phoneId', 'version', 'syncStatus', 'pendingFields']);
});

test('every phone feature has a row', () => {
  expect(searchSettingIds('features')).toEqual(Object.values(PhoneFeature));
});
