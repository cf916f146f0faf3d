import { findCatalogItem, type StudyCatalog } from '@/lib/study-catalog';
import type { CatalogReference, CoachTask, CoachTaskFields } from '@/services/api/generated/types.gen';
import type { TaskValues } from '@/services/tasks/task-schema';

function toReference(item: CatalogReference | undefined): CatalogReference | null {
  return item ? { id: item.id, name: item.name } : null;
}

/** Adds the names from `catalog`, by which the server matches `target` to each recipient's own subjects and topics. */
export function toCoachTaskFields({ target, ...fields }: TaskValues, catalog: StudyCatalog): CoachTaskFields {
  const item = target && findCatalogItem(catalog, target);
  return { ...fields, subject: toReference(item?.subject), topic: toReference(item?.topic) };
}

export function toTaskParams({ studentId, id }: CoachTask): { studentId: string; taskId: string } {
  return { studentId, taskId: id };
}
