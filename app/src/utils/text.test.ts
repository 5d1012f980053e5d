import { getInitials } from './text';

test.each([
  ['ana maria silva', 'AM'],
  ['Édith (nurse)', 'ÉN'],
  ['(202) 555-0143', '#'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
