/** Removes case, diacritics and repeated spaces; I, İ, ı and i all become i. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns whether `text` contains every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(' ')
    .every((word) => foldedText.includes(word));
}
