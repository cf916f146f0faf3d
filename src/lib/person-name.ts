import type { Language } from './records';

function splitName(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? '';
}

/** Returns the first letters of the first and last words, in the capitals of `language` (Turkish i becomes İ). */
export function getInitials(name: string, language: Language): string {
  const [firstWord = '', ...otherWords] = splitName(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toLocaleUpperCase(language);
}
