const PLAIN_INTEGER = /^\d+$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s]\d{3})+$/;

/** Parses a non-negative integer with optional thousands separators ("1.000", "1,000", "1 000"); null otherwise. */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  const isInteger = PLAIN_INTEGER.test(trimmedText) || GROUPED_INTEGER.test(trimmedText);
  return isInteger ? Number(trimmedText.replace(/\D/g, '')) : null;
}

/** Lowercases without a locale: the Turkish one would turn I into ı. */
export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export const SIGN_IN_CODE_LENGTH = 6;

/** Returns the code's digits from typed or pasted text, such as "123 456" or a whole sentence of the email. */
export function extractSignInCode(text: string): string {
  return (/\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '')).slice(0, SIGN_IN_CODE_LENGTH);
}
