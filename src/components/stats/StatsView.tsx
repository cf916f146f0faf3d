import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AiNoteCard } from '@/components/ai/AiNoteCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useWeekActivities } from '@/hooks/stats/useWeekActivities';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocalDate } from '@/lib/local-date';
import type { StatsSource } from '@/lib/stats/lifetime-stats';

import { StatsReport } from './StatsReport';

type Props = { source: StatsSource; weekStart: LocalDate };

export function StatsView({ source, weekStart }: Props): ReactElement {
  const { t } = useTranslator();
  const week = useWeekActivities(weekStart);

  return (
    <ScreenScroll isRefreshable>
      {source.history.totalsByDate.size === 0 ? (
        <MascotMessage
          title={t('stats.empty.title')}
          message={t('stats.empty.message')}
          action={{ label: t('home.hero.startFocus'), icon: 'play', onPress: () => router.navigate('/student/focus') }}
        />
      ) : (
        <StatsReport
          source={source}
          week={week}
          weekSummary={<AiNoteCard kind="weekly" periodKey={weekStart} />}
          onOpenSubject={(subjectId) => router.navigate(`/student/subject/${subjectId}`)}
        />
      )}
      <ListCard>
        <ListRow
          title={t('stats.history.title')}
          subtitle={t('stats.history.hint')}
          leading={<IconTile icon="time" />}
          onPress={() => router.navigate('/student/history')}
        />
      </ListCard>
    </ScreenScroll>
  );
}
