import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../parse-input';

/**
 * Returns the code after the input that held `currentCode` changed to `text`. The caret is hidden at the end,
 * so digits added to a full code, and a whole pasted or autofilled code, replace `currentCode`.
 */
export function applyCodeInput(currentCode: string, text: string): string {
  const addedDigits = text.startsWith(currentCode) ? extractSignInCode(text.slice(currentCode.length)) : '';
  return currentCode.length + addedDigits.length > SIGN_IN_CODE_LENGTH ? addedDigits : extractSignInCode(text);
}
