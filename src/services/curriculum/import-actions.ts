import type { CurriculumSubject } from '@/lib/curriculum/curriculum';
import { planImport } from '@/lib/curriculum/import-plan';
import type { Language } from '@/lib/records';
import { getNextOrder } from '@/lib/subjects/ordering';
import type { Services } from '@/services/create-services';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

/** Adds whatever the student lacks of `subjects` and their topics, named in `language`, after the existing ones. */
export function importStarterSubjects(
  { records, store }: Services,
  subjects: readonly CurriculumSubject[],
  language: Language,
): void {
  const catalog = selectStoredCatalog(store.getState());
  const plans = subjects.map((subject) => planImport(subject, catalog, language));
  const firstOrder = getNextOrder(catalog.subjects);
  const missingSubjects = plans
    .flatMap((plan) => plan.missingSubject ?? [])
    .map((subject, index) => ({ ...subject, order: firstOrder + index }));
  const missingTopics = plans.flatMap((plan) => plan.missingTopics);

  records.importRecords('subjects', missingSubjects);
  records.importRecords('topics', missingTopics);
}
