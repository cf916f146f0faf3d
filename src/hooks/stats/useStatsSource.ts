import { useMemo } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import type { StatsSource } from '@/lib/stats/lifetime-stats';
import { selectStudyHistory, selectTotalsByTopicId } from '@/services/storage/totals-selectors';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

export function useStatsSource(): StatsSource {
  const catalog = useAccountState(selectStoredCatalog);
  const history = useAccountState(selectStudyHistory);
  const totalsByTopicId = useAccountState(selectTotalsByTopicId);
  const { examTrack } = useProfile();
  const today = useToday();
  return useMemo(
    () => ({ ...catalog, history, totalsByTopicId, examTrack, today }),
    [catalog, history, totalsByTopicId, examTrack, today],
  );
}
