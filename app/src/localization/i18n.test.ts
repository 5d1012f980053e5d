import { i18n } from './i18n';

// Hermes has no `Intl.PluralRules`.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
});

test.each([
  ['en', 1, '1 day ago'],
  ['en', 2, '2 days ago'],
  ['pt-PT', 1, 'há 1 dia'],
  ['pt-PT', 2, 'há 2 dias'],
])('%s selects the plural form of %i without Intl.PluralRules', (lng, count, expected) => {
  expect(i18n.t('time.daysAgo', { lng, count })).toBe(expected);
});

test('a zero form is selected without Intl.PluralRules', () => {
  expect(i18n.t('dashboard.people', { lng: 'pt-PT', count: 0 })).toBe('Ninguém');
});
