import * as en from './resources/en';
import * as pt from './resources/pt';

/** Maps each dotted key to the placeholders in its text. */
function listPlaceholders(resource: object, prefix = ''): [string, string[]][] {
  return Object.entries(resource).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Portuguese has the keys and placeholders of English', () => {
  expect(Object.fromEntries(listPlaceholders(pt))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
