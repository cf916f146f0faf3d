import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useStudyCatalog } from '@/hooks/study/useStudyCatalog';
import { useTranslator } from '@/hooks/useTranslator';
import type { Topic } from '@/lib/records';
import { createTopicNameSchema } from '@/services/subjects/name-schemas';

/** The form that names a new topic of `subjectId`, or renames `topic`. */
export function useTopicNameForm(subjectId: string, topic?: Topic): UseFormReturn<{ name: string }> {
  const { t } = useTranslator();
  const topics = useStudyCatalog().topicsBySubjectId.get(subjectId) ?? [];
  const otherTopics = topics.filter(({ id }) => id !== topic?.id);
  return useForm({
    resolver: zodResolver(z.object({ name: createTopicNameSchema(t, otherTopics) })),
    defaultValues: { name: topic?.name ?? '' },
  });
}
