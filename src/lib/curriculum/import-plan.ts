import { deriveId } from '@/lib/ids';
import type { FieldsOf, Language, Subject, Topic } from '@/lib/records';
import { getNextOrder } from '@/lib/subjects/ordering';
import type { StoredCatalog } from '@/lib/subjects/topic-progress';
import { foldText } from '@/lib/text-search';

import type { CurriculumSubject, CurriculumTopic } from './curriculum';

/** What importing one curriculum subject would write. */
export type ImportPlan = {
  /** Null when the student already has the subject. */
  missingSubject: (Omit<FieldsOf<'subjects'>, 'order'> & { id: string }) | null;
  missingTopics: (FieldsOf<'topics'> & { id: string })[];
  /** False when nothing is missing, or only what the student deleted. */
  isSuggested: boolean;
};

/** Matches by id, which survives a rename, then by the name in either language, which the student may have typed. */
function findLiveMatch<Item extends Subject | Topic>(
  items: readonly Item[],
  id: string,
  { tr, en }: CurriculumTopic,
): Item | undefined {
  const liveItems = items.filter((item) => item.deletedAt === null);
  const foldedNames = [foldText(tr), foldText(en)];
  return liveItems.find((item) => item.id === id) ?? liveItems.find(({ name }) => foldedNames.includes(foldText(name)));
}

export function planImport(subject: CurriculumSubject, catalog: StoredCatalog, language: Language): ImportPlan {
  const derivedId = deriveId(`curriculum/${subject.key}`);
  const existingSubject = findLiveMatch(catalog.subjects, derivedId, subject);
  const subjectId = existingSubject?.id ?? derivedId;
  const storedTopics = catalog.topics.filter((topic) => topic.subjectId === subjectId);
  const storedStatuses = new Map(storedTopics.map(({ id, status }) => [id, status]));
  const firstOrder = getNextOrder(storedTopics);

  const missingTopics = subject.topics
    .map((topic) => ({ topic, id: deriveId(`${subjectId}/${topic.key}`) }))
    .filter(({ topic, id }) => !findLiveMatch(storedTopics, id, topic))
    .map(({ topic, id }, index) => ({
      id,
      subjectId,
      name: topic[language],
      order: firstOrder + index,
      status: storedStatuses.get(id) ?? 'not_started',
    }));

  if (existingSubject) {
    return {
      missingSubject: null,
      missingTopics,
      isSuggested: missingTopics.some(({ id }) => !storedStatuses.has(id)),
    };
  }
  const { colorIndex, iconName } = subject;
  return {
    missingSubject: { id: subjectId, name: subject[language], colorIndex, iconName },
    missingTopics,
    isSuggested: !catalog.subjects.some(({ id }) => id === subjectId),
  };
}
