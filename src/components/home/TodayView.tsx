import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';

import { FocusHero } from './FocusHero';
import { ProgressCard } from './ProgressCard';

export function TodayView(): ReactElement {
  const { t } = useTranslator();
  const progress = useTodayProgress();

  return (
    <ScreenScroll isRefreshable>
      <FocusHero progress={progress} />
      <ProgressCard progress={progress} />
      {progress.goal === null && (
        <MascotMessage
          title={t('home.noGoal.title')}
          message={t('home.noGoal.message')}
          action={{ label: t('home.noGoal.action'), onPress: () => router.navigate('/settings') }}
        />
      )}
    </ScreenScroll>
  );
}
