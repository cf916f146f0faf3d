import { v4 as createUuid } from 'uuid';

import { toLocalDate, type LocalDate } from '@/lib/local-date';
import { memoizeByIdentity } from '@/lib/memoize';
import type { AnswerOutcome } from '@/lib/question-counts';
import type { QuestionEntry, StudyTarget, Task } from '@/lib/records';
import type { Services } from '@/services/create-services';
import type { AccountState } from '@/services/storage/account-state';
import { selectRecords } from '@/services/storage/record-selectors';
import type { Partition } from '@/services/storage/table';
import { isSameTarget } from '@/services/study/last-target';

import {
  addAnswer,
  defineCounter,
  isEntryFull,
  removeLastAnswer,
  selectCountedEntry,
  type Answer,
} from './answer-counter';

const LIVE_COUNTER = defineCounter('liveCounter');

type Tap = Answer & { target: StudyTarget; tappedAtMs: number };

/** Returns the newest task's `createdAt` by topic id, else subject id, else null for a target on all subjects. */
const indexNewestTaskTimes = memoizeByIdentity((tasks: readonly Task[]) => {
  const sortedTasks = tasks
    .filter((task) => task.subjectId !== null || task.targetQuestionCount !== null)
    .sort((left, right) => (left.createdAt < right.createdAt ? -1 : 1));
  return new Map(sortedTasks.map((task) => [task.topicId ?? task.subjectId, task.createdAt]));
});

/** A task's progress counts only the entries created after it, so later taps need a new entry. */
function hasNewerTask(state: AccountState, { subjectId, topicId, createdAt }: QuestionEntry): boolean {
  const newestTaskTimes = indexNewestTaskTimes(selectRecords(state, 'tasks'));
  return [topicId, subjectId, null].some((id) => (newestTaskTimes.get(id) ?? '') > createdAt);
}

/** Returns the entry that holds the live counter's taps for `target` on `date`, if any. */
export function selectActiveEntry(
  state: AccountState,
  target: StudyTarget,
  date: LocalDate,
): QuestionEntry | undefined {
  const entry = selectCountedEntry(state, LIVE_COUNTER);
  return entry?.date === date && isSameTarget(entry, target) && !hasNewerTask(state, entry) ? entry : undefined;
}

function countTap(services: Services, { target, tappedAtMs, ...answer }: Tap): void {
  const date = toLocalDate(tappedAtMs);
  const activeEntry = selectActiveEntry(services.store.getState(), target, date);
  const id = activeEntry && !isEntryFull(activeEntry) ? activeEntry.id : createUuid();
  const { subjectId, topicId } = target;
  addAnswer(services, LIVE_COUNTER, { id, subjectId, topicId, date, sessionId: null }, answer);
}

export function countLiveAnswer(services: Services, target: StudyTarget, outcome: AnswerOutcome): void {
  countTap(services, { target, outcome, tappedAtMs: services.adapters.clock.getNowMs() });
}

export function undoLiveAnswer(services: Services): void {
  removeLastAnswer(services, LIVE_COUNTER);
}

const listEventSequences = memoizeByIdentity((partition: Partition) =>
  Object.values(partition).flatMap((row) => row.lastEventSequence ?? []),
);

/** Returns the highest widget event sequence that was counted on this device, or 0. */
export function selectLastEventSequence({ tables }: AccountState): number {
  const partitions = Object.values(tables.questionEntries);
  return partitions.reduce((maximum, partition) => Math.max(maximum, ...listEventSequences(partition)), 0);
}

/**
 * Counts a widget tap on the date of `tappedAtMs`, unless its `sequence` was already counted.
 * The sequence is stored in the same write as the counts, so replaying events after a crash is safe.
 */
export function countWidgetTap(services: Services, tap: Required<Tap>): void {
  if (tap.sequence > selectLastEventSequence(services.store.getState())) countTap(services, tap);
}
