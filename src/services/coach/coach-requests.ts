import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import type { WeekActivities } from '@/lib/stats/week-stats';
import { getErrorCode } from '@/services/api/api-errors';
import { getLinkedStudentDetail, listStudentActivities } from '@/services/api/generated/sdk.gen';
import type { LinkedStudentDetail } from '@/services/api/generated/types.gen';
import type { Services } from '@/services/create-services';
import { COACH_QUERY_KEY, LINKS_QUERY_KEY } from '@/services/links/link-queries';

export const COACH_POLL_INTERVAL_MS = 60_000;

/**
 * Returns the body of a request about linked students. `not_found` can mean that a link was removed, so it
 * reloads the links, which drops the cached data of any that is gone.
 */
export async function readCoachResponse<Data>(
  { queryClient }: Services,
  request: Promise<{ data: Data }>,
): Promise<Data> {
  try {
    return (await request).data;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') void queryClient.invalidateQueries({ queryKey: LINKS_QUERY_KEY });
    throw error;
  }
}

/** Returns null if `studentId` is not linked. Unlike an error, that replaces the cached detail. */
export async function fetchLinkedStudent(
  services: Services,
  studentId: string,
  signal: AbortSignal,
): Promise<LinkedStudentDetail | null> {
  try {
    const request = getLinkedStudentDetail({ client: services.client, path: { studentId }, signal });
    return await readCoachResponse(services, request);
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

export async function fetchStudentWeek(
  services: Services,
  studentId: string,
  weekStart: LocalDate,
  signal: AbortSignal,
): Promise<WeekActivities> {
  const query = { from: shiftDate(weekStart, -DAYS_PER_WEEK), to: shiftDate(weekStart, DAYS_PER_WEEK - 1) };
  const request = listStudentActivities({ client: services.client, path: { studentId }, query, signal });
  const { activities } = await readCoachResponse(services, request);
  return {
    weekStart,
    activities: activities.filter(({ date }) => date >= weekStart),
    previousActivities: activities.filter(({ date }) => date < weekStart),
  };
}

export function invalidateCoachQueries({ queryClient }: Services): void {
  void queryClient.invalidateQueries({ queryKey: COACH_QUERY_KEY });
}
