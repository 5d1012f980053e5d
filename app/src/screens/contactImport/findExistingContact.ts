import type { ContactResponse } from '@/api/types';
import { extractDigits } from '@/utils/text';

/**
 * Returns the contact whose `number` or `formattedNumber` has the same digits as `number`.
 * The result is only a hint: the server parses numbers, and rejects a duplicate in any notation.
 */
export function findExistingContact(
  contacts: ContactResponse[] | undefined,
  number: string,
): ContactResponse | undefined {
  const digits = extractDigits(number);
  return contacts?.find((contact) =>
    [contact.number, contact.formattedNumber].map(extractDigits).includes(digits),
  );
}
