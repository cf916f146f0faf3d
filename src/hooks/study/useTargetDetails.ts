import { useRecord } from '@/hooks/useRecord';
import { joinDetails } from '@/lib/join-details';
import type { Subject, Topic } from '@/lib/records';

type TargetDetails = { subject: Subject | undefined; topic: Topic | undefined; label: string };

/** Resolves the subject and topic of a target or a record, also when they were deleted. */
export function useTargetDetails(target: { subjectId: string | null; topicId: string | null } | null): TargetDetails {
  const subject = useRecord('subjects', target?.subjectId ?? null);
  const topic = useRecord('topics', target?.topicId ?? null);
  return { subject, topic, label: joinDetails([subject?.name, topic?.name]) };
}
