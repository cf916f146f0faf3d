import type { StudyTarget } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import type { AccountStore } from '@/services/storage/account-store';
import { readLocalValue, type LocalValue } from '@/services/storage/local-value';
import { selectRecord, selectSubjects } from '@/services/storage/record-selectors';

const MAX_RECENT_TARGET_COUNT = 6;

const RECENT_TARGETS: LocalValue<readonly StudyTarget[]> = { name: 'recentTargets', initialValue: [] };

export function isSameTarget(left: StudyTarget, right: StudyTarget): boolean {
  return left.subjectId === right.subjectId && left.topicId === right.topicId;
}

function isTargetLive(state: AccountState, { subjectId, topicId }: StudyTarget): boolean {
  const isTopicLive = topicId === null || selectRecord(state, 'topics', topicId)?.deletedAt === null;
  return isTopicLive && selectRecord(state, 'subjects', subjectId)?.deletedAt === null;
}

/** Returns a new array of the targets last chosen on this device, newest first, without deleted ones. */
export function selectRecentTargets(state: AccountState): StudyTarget[] {
  return readLocalValue(state.values, RECENT_TARGETS).filter((target) => isTargetLive(state, target));
}

/** Returns what the timer, the counter and the widgets log to: the last choice, else the first subject, else null. */
export function selectLastTarget(state: AccountState): StudyTarget | null {
  const [firstSubject] = selectSubjects(state);
  return selectRecentTargets(state)[0] ?? (firstSubject ? { subjectId: firstSubject.id, topicId: null } : null);
}

export function setLastTarget(store: AccountStore, { subjectId, topicId }: StudyTarget): void {
  const target = { subjectId, topicId };
  const otherTargets = store.getValue(RECENT_TARGETS).filter((recentTarget) => !isSameTarget(recentTarget, target));
  store.setValue(RECENT_TARGETS, [target, ...otherTargets].slice(0, MAX_RECENT_TARGET_COUNT));
}
