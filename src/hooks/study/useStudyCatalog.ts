import { useAccountState } from '@/hooks/useAccountState';
import type { StudyCatalog } from '@/lib/study-catalog';
import { selectSubjects, selectTopicsBySubjectId } from '@/services/storage/record-selectors';

export function useStudyCatalog(): StudyCatalog {
  return useAccountState((state) => ({
    subjects: selectSubjects(state),
    topicsBySubjectId: selectTopicsBySubjectId(state),
  }));
}
