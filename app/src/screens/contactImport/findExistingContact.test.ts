import { buildContact } from '@test/resources/contacts';

import { findExistingContact } from './findExistingContact';

const CONTACT = buildContact({ number: '+12025550133', formattedNumber: '(202) 555-0133' });

test.each(['202.555.0133', '+1 (202) 555-0133', '\u202d2025550133\u202c'])(
  '%j matches the contact with the same digits',
  (number) => {
    expect(findExistingContact([CONTACT], number)).toBe(CONTACT);
  },
);

test.each(['555-0133', '+44 202 555 0133'])('%j does not match by its last digits', (number) => {
  expect(findExistingContact([CONTACT], number)).toBeUndefined();
});
