import type { Subject, Topic } from '@/lib/records';
import { suggestColorIndex, suggestSubjectIcon } from '@/lib/subject-style';
import { getNextOrder, getReorderPatches } from '@/lib/subjects/ordering';
import type { Services } from '@/services/create-services';
import { selectSubjects, selectTopicsBySubjectId } from '@/services/storage/record-selectors';

/** Adds a subject at the end of the list and returns its id. */
export function createSubject(
  { records, store }: Services,
  name: string,
  style?: Pick<Subject, 'colorIndex' | 'iconName'>,
): string {
  const subjects = selectSubjects(store.getState());
  return records.createRecord('subjects', {
    name,
    order: getNextOrder(subjects),
    colorIndex: suggestColorIndex(subjects.map((subject) => subject.colorIndex)),
    iconName: suggestSubjectIcon(name),
    ...style,
  });
}

/** Adds a topic at the end of its subject and returns its id. */
export function createTopic({ records, store }: Services, subjectId: string, name: string): string {
  const topics = selectTopicsBySubjectId(store.getState()).get(subjectId) ?? [];
  return records.createRecord('topics', { subjectId, name, order: getNextOrder(topics), status: 'not_started' });
}

export function moveSubject({ records, store }: Services, subjectId: string, targetIndex: number): void {
  records.updateRecords('subjects', getReorderPatches(selectSubjects(store.getState()), subjectId, targetIndex));
}

export function moveTopic(
  { records, store }: Services,
  { id, subjectId }: Pick<Topic, 'id' | 'subjectId'>,
  targetIndex: number,
): void {
  const topics = selectTopicsBySubjectId(store.getState()).get(subjectId) ?? [];
  records.updateRecords('topics', getReorderPatches(topics, id, targetIndex));
}
