import type { ReactElement } from 'react';

import { StatsHeader } from '@/components/stats/StatsHeader';
import { StatsView } from '@/components/stats/StatsView';
import { Screen } from '@/components/ui/Screen';
import { useSelectedWeek } from '@/hooks/stats/useSelectedWeek';
import { useStatsSource } from '@/hooks/stats/useStatsSource';

export default function StatsRoute(): ReactElement {
  const source = useStatsSource();
  const [weekStart, selectWeek] = useSelectedWeek(source.today);
  return (
    <Screen>
      <StatsHeader source={source} weekStart={weekStart} onChangeWeek={selectWeek} />
      <StatsView source={source} weekStart={weekStart} />
    </Screen>
  );
}
