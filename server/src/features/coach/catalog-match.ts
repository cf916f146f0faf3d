import { and, inArray, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { subjects, topics } from '../../db/schema/index.js';
import { matchKeys } from '../records/store.js';
import type { CatalogReference, CoachTaskFields } from './task-schemas.js';

type CatalogIds = { subjectId: string | null; topicId: string | null };

type Candidate = CatalogReference & { ownerId: string };

/** Ignores case, diacritics, spaces and punctuation. */
const NAME_COLLATOR = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** The collator treats the dotless ı as a letter of its own, so "Işık" would differ from "ISIK". */
function isSameName(left: string, right: string): boolean {
  return NAME_COLLATOR.compare(left.replaceAll('ı', 'i'), right.replaceAll('ı', 'i')) === 0;
}

/** Maps each owner to the id of their candidate with the same id, or else of their first one with the same name. */
function findMatchingIds(candidates: Candidate[], { id, name }: CatalogReference): Map<string, string> {
  const idsByOwnerId = new Map(
    candidates.filter((candidate) => candidate.id === id).map(({ ownerId }) => [ownerId, id]),
  );
  for (const candidate of candidates) {
    if (!idsByOwnerId.has(candidate.ownerId) && isSameName(candidate.name, name)) {
      idsByOwnerId.set(candidate.ownerId, candidate.id);
    }
  }
  return idsByOwnerId;
}

function selectSubjects(executor: QueryExecutor, studentIds: string[]): Promise<Candidate[]> {
  const { ownerId, id, name } = subjects;
  return executor
    .select({ ownerId, id, name })
    .from(subjects)
    .where(and(inArray(ownerId, studentIds), isNull(subjects.deletedAt)))
    .orderBy(subjects.order);
}

function selectTopics(executor: QueryExecutor, subjectIdsByOwnerId: Map<string, string>): Promise<Candidate[]> {
  const subjectKeys = [...subjectIdsByOwnerId].map(([ownerId, id]) => ({ ownerId, id }));
  return executor
    .select({ ownerId: topics.ownerId, id: topics.id, name: topics.name })
    .from(topics)
    .where(and(matchKeys([topics.ownerId, topics.subjectId], subjectKeys), isNull(topics.deletedAt)))
    .orderBy(topics.order);
}

/**
 * Returns a function that gives a student's own `subject`, and its `topic`, matched by id or else by name.
 * What is missing or deleted is null.
 */
export async function createCatalogMatcher(
  executor: QueryExecutor,
  studentIds: string[],
  { subject, topic }: CoachTaskFields,
): Promise<(studentId: string) => CatalogIds> {
  const subjectIds = subject && findMatchingIds(await selectSubjects(executor, studentIds), subject);
  const topicIds = subjectIds && topic && findMatchingIds(await selectTopics(executor, subjectIds), topic);
  return (studentId) => ({ subjectId: subjectIds?.get(studentId) ?? null, topicId: topicIds?.get(studentId) ?? null });
}
