import { memoizeByIdentity } from '@/lib/memoize';
import type { QuizAttempt } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import { selectRecords } from '@/services/storage/record-selectors';

const sortAttempts = memoizeByIdentity((attempts: readonly QuizAttempt[]) =>
  [...attempts].sort((left, right) => Date.parse(right.takenAt) - Date.parse(left.takenAt)),
);

/** Returns the attempts newest first. */
export function selectQuizAttempts(state: AccountState): readonly QuizAttempt[] {
  return sortAttempts(selectRecords(state, 'quizAttempts'));
}
