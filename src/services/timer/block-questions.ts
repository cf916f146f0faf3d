import { deriveSessionEntryId } from '@/lib/history/session-counts';
import { toLocalDate } from '@/lib/local-date';
import type { AnswerOutcome, QuestionCounts } from '@/lib/question-counts';
import type { FocusSession } from '@/lib/records';
import type { BlockIdentity } from '@/lib/timer/timer-state';
import type { Services } from '@/services/create-services';
import { saveSessionCounts } from '@/services/history/session-actions';
import { selectSessionCounts, selectSessionEntries } from '@/services/history/session-selectors';
import { isEntryFull } from '@/services/questions/answer-counter';
import { canUndoBlockAnswer, countBlockAnswer } from '@/services/questions/block-counter';
import type { AccountState } from '@/services/storage/account-state';

import { dispatchTimerCommand } from './timer-actions';

/** Adds one answer to today's entry of `block`. Returns false, and counts nothing, when the block is at the limit. */
export function countAnswerInBlock(
  services: Services,
  { sessionId, target }: BlockIdentity,
  outcome: AnswerOutcome,
): boolean {
  if (isEntryFull(selectSessionCounts(services.store.getState(), sessionId))) return false;
  const id = deriveSessionEntryId(sessionId, toLocalDate(services.adapters.clock.getNowMs()));
  return countBlockAnswer(services, { id, sessionId, ...target }, outcome);
}

/** Returns the id of the block's entry that holds the last tap, if that tap can be undone. */
export function selectUndoableEntryId(state: AccountState, sessionId: string): string | undefined {
  return selectSessionEntries(state, sessionId).find(({ id }) => canUndoBlockAnswer(state, id))?.id;
}

/** Answers the end-of-block sheet. The counts are stored first, so that a crash in between reopens the sheet. */
export function submitBlockLog(services: Services, session: FocusSession, counts: QuestionCounts): void {
  saveSessionCounts(services, session, counts);
  dispatchTimerCommand(services, { type: 'closeLog', sessionId: session.id });
}
