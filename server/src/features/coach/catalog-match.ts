import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { subjects, topics } from '../../db/schema/index.js';
import { selectRecords } from '../records/store.js';
import type { CatalogReference, CoachTaskFields } from './task-schemas.js';

/** Ignores case, diacritics, spaces and punctuation. */
const NAME_COLLATOR = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** The collator treats the dotless ı as a letter of its own, so "Işık" would differ from "ISIK". */
function isSameName(left: string, right: string): boolean {
  return NAME_COLLATOR.compare(left.replaceAll('ı', 'i'), right.replaceAll('ı', 'i')) === 0;
}

function findMatchingId(candidates: CatalogReference[], { id, name }: CatalogReference): string | null {
  const match =
    candidates.find((candidate) => candidate.id === id) ??
    candidates.find((candidate) => isSameName(candidate.name, name));
  return match?.id ?? null;
}

/** Finds the student's own `subject`, and its `topic`, by id or else by name. What is missing or deleted is null. */
export async function matchCatalogIds(
  executor: QueryExecutor,
  studentId: string,
  { subject, topic }: CoachTaskFields,
): Promise<{ subjectId: string | null; topicId: string | null }> {
  const subjectQuery = { where: isNull(subjects.deletedAt), orderBy: subjects.order };
  const subjectId =
    subject && findMatchingId(await selectRecords(executor, 'subjects', studentId, subjectQuery), subject);
  if (subjectId === null || topic === null) {
    return { subjectId, topicId: null };
  }
  const topicQuery = { where: and(eq(topics.subjectId, subjectId), isNull(topics.deletedAt)), orderBy: topics.order };
  return { subjectId, topicId: findMatchingId(await selectRecords(executor, 'topics', studentId, topicQuery), topic) };
}
