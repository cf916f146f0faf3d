import type { StringKey } from '@/i18n/translate';

import { getErrorCode, isUnreachableError } from './api-errors';
import type { ErrorCode } from './generated/types.gen';

type KeysByCode = Partial<Record<ErrorCode, StringKey>>;

const COMMON_KEYS: KeysByCode = {
  rate_limited: 'common.errors.rateLimited',
  unauthorized: 'common.errors.signInAgain',
};

/** Returns the string that explains a failed request. `keysByCode` adds the codes that are particular to it. */
export function getErrorMessageKey(error: unknown, keysByCode: KeysByCode = {}): StringKey {
  if (isUnreachableError(error)) return 'common.errors.offline';
  const code = getErrorCode(error);
  return (code && (keysByCode[code] ?? COMMON_KEYS[code])) ?? 'common.errors.unknown';
}
