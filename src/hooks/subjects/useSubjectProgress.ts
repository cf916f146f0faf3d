import { useMemo } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { listSubjectProgress, type SubjectProgress } from '@/lib/subjects/topic-progress';
import { selectTotalsByTopicId } from '@/services/storage/totals-selectors';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

export function useSubjectProgress(): readonly SubjectProgress[] {
  const catalog = useAccountState(selectStoredCatalog);
  const totalsByTopicId = useAccountState(selectTotalsByTopicId);
  return useMemo(() => listSubjectProgress(catalog, totalsByTopicId), [catalog, totalsByTopicId]);
}
