/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lower-cases `text` and removes its accents, for comparison in a search. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether every word of `query` occurs in `foldedText`, a result of `foldText`. */
export function matchesQuery(foldedText: string, query: string): boolean {
  return foldText(query)
    .split(/[\s-]+/)
    .every((word) => foldedText.includes(word));
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** A name without letters, such as a phone number, gives "#". */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase() || (name && '#');
}
