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

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
