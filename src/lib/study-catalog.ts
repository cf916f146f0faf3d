import type { StudyTarget, Subject, Topic } from './records';
import { matchesQuery } from './text-search';

export type SubjectSummary = Pick<Subject, 'id' | 'name' | 'colorIndex' | 'iconName'>;
export type TopicSummary = Pick<Topic, 'id' | 'name'>;

/** A student's subjects and topics in display order, from the local store or, for a coach, from the server. */
export type StudyCatalog = {
  subjects: readonly SubjectSummary[];
  topicsBySubjectId: ReadonlyMap<string, readonly TopicSummary[]>;
};

export type CatalogItem = { subject: SubjectSummary; topic: TopicSummary | undefined };

export function findCatalogItem(catalog: StudyCatalog, { subjectId, topicId }: StudyTarget): CatalogItem | undefined {
  const subject = catalog.subjects.find(({ id }) => id === subjectId);
  return subject && { subject, topic: catalog.topicsBySubjectId.get(subjectId)?.find(({ id }) => id === topicId) };
}

/** Returns the topics that match `query`, which may also name their subject, as in "fizik optik". */
export function searchTopics(catalog: StudyCatalog, query: string): CatalogItem[] {
  return catalog.subjects.flatMap((subject) =>
    (catalog.topicsBySubjectId.get(subject.id) ?? [])
      .filter((topic) => matchesQuery(`${subject.name} ${topic.name}`, query))
      .map((topic) => ({ subject, topic })),
  );
}
