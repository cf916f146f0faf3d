import { getErrorCode } from '@/services/api/api-errors';
import { withdrawAssignedTask } from '@/services/api/generated/sdk.gen';
import type { CoachTask } from '@/services/api/generated/types.gen';
import type { Services } from '@/services/create-services';

export function toTaskParams({ studentId, id }: CoachTask): { studentId: string; taskId: string } {
  return { studentId, taskId: id };
}

/** Skips each task that is already withdrawn or whose student is unlinked, so a retry finishes a partial withdrawal. */
export async function withdrawTasks({ client }: Services, tasks: readonly CoachTask[]): Promise<void> {
  const results = await Promise.allSettled(
    tasks.map((task) => withdrawAssignedTask({ client, path: toTaskParams(task) })),
  );
  for (const result of results) {
    if (result.status === 'rejected' && getErrorCode(result.reason) !== 'not_found') throw result.reason;
  }
}
