import { useState, type ReactElement } from 'react';

import { AiNoteCard } from '@/components/ai/AiNoteCard';
import { GoalSheet } from '@/components/settings/GoalSheet';
import { OpenTasksSection } from '@/components/tasks/OpenTasksSection';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useToday } from '@/hooks/useToday';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';

import { FocusHero } from './FocusHero';
import { ProgressCard } from './ProgressCard';
import { ShortcutsCard } from './ShortcutsCard';
import { StarterListCard } from './StarterListCard';

export function TodayView(): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const progress = useTodayProgress();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  return (
    <ScreenScroll isRefreshable>
      <FocusHero progress={progress} />
      <StarterListCard />
      <ProgressCard progress={progress} onEditGoal={() => setIsGoalSheetOpen(true)} />
      {progress.goal === null && (
        <MascotMessage
          title={t('home.noGoal.title')}
          message={t('home.noGoal.message')}
          action={{ label: t('home.noGoal.action'), onPress: () => setIsGoalSheetOpen(true) }}
        />
      )}
      <OpenTasksSection />
      <AiNoteCard kind="tip" periodKey={today} />
      <ShortcutsCard />
      {isGoalSheetOpen && <GoalSheet onClose={() => setIsGoalSheetOpen(false)} />}
    </ScreenScroll>
  );
}
