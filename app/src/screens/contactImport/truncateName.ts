/** The server's limit for a contact's name, in code points. */
export const MAX_NAME_LENGTH = 40;

export function truncateName(name: string): string {
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join('');
}
