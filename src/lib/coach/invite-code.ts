export const INVITE_CODE_LENGTH = 6;

const CODE_IN_TEXT = new RegExp(`\\b[A-Z2-9]{${INVITE_CODE_LENGTH}}\\b`);

/** Returns the code in typed text ("k7m 4px") or in the student's whole shared message; null if there is none. */
export function extractInviteCode(text: string): string | null {
  const compactText = text.replace(/[\s.-]/g, '').toUpperCase();
  if (compactText.length === INVITE_CODE_LENGTH) return compactText;
  return CODE_IN_TEXT.exec(text)?.[0] ?? null;
}
