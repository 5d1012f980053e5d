import { MAX_NAME_LENGTH, truncateName } from './truncateName';
import { components } from '../../../../server/openapi.json';

test("MAX_NAME_LENGTH is the server's limit", () => {
  expect(MAX_NAME_LENGTH).toBe(components.schemas.ContactCreateRequest.properties.name.maxLength);
});

test('a name of the maximum length is unchanged', () => {
  const name = 'Maria Madalena Albuquerque Featherington';

  expect(truncateName(name)).toBe(name);
});

test('a surrogate pair counts as one character', () => {
  expect(truncateName('🌹'.repeat(MAX_NAME_LENGTH + 1))).toBe('🌹'.repeat(MAX_NAME_LENGTH));
});
