import type { ReactElement } from 'react';

import { DecksSection } from '@/components/decks/DecksSection';
import { RecentAttemptsSection } from '@/components/quiz/RecentAttemptsSection';
import { WeekSelector } from '@/components/stats/WeekSelector';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useIsModelAvailable } from '@/hooks/ai/useIsModelAvailable';
import { useSelectedWeek } from '@/hooks/stats/useSelectedWeek';
import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

import { AiNoteCard } from './AiNoteCard';
import { AiToolsHero } from './AiToolsHero';
import { ModelUnavailableCard } from './ModelUnavailableCard';
import { PrivacyNote } from './PrivacyNote';
import { ToolTiles } from './ToolTiles';

export function AiToolsView(): ReactElement {
  const today = useToday();
  const isModelAvailable = useIsModelAvailable();
  const history = useAccountState(selectStudyHistory);
  const [weekStart, setWeekStart] = useSelectedWeek(today);

  return (
    <ScreenScroll isRefreshable>
      <AiToolsHero />
      {isModelAvailable ? <ToolTiles /> : <ModelUnavailableCard />}
      <AiNoteCard kind="tip" periodKey={today} />
      <DecksSection />
      <AiNoteCard
        kind="weekly"
        periodKey={weekStart}
        periodSelector={<WeekSelector weekStart={weekStart} history={history} today={today} onChange={setWeekStart} />}
      />
      <RecentAttemptsSection />
      <PrivacyNote />
    </ScreenScroll>
  );
}
