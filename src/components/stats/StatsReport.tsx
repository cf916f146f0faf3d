import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocalDate } from '@/lib/local-date';
import { getLifetimeStats, type StatsSource } from '@/lib/stats/lifetime-stats';
import { getWeekStats, STATS_METRICS, type StatsMetric, type WeekActivities } from '@/lib/stats/week-stats';

import { DayDetailSheet } from './DayDetailSheet';
import { GoalCalendarSection } from './GoalCalendarSection';
import { LifetimeCard } from './LifetimeCard';
import { StatsHighlights } from './StatsHighlights';
import { SubjectTotalsCard } from './SubjectTotalsCard';
import { TopicAccuracySection } from './TopicAccuracySection';
import { WeekChartCard } from './WeekChartCard';
import { WeekGoalsSection } from './WeekGoalsSection';

type Props = {
  /** Keep its identity across a week switch: the whole history is summed again when it changes. */
  source: StatsSource;
  week: WeekActivities;
  /** A card about the chosen week, shown after its figures. */
  weekSummary?: ReactNode;
  onOpenSubject?: (subjectId: string) => void;
};

/** A student's statistics as cards for a column. It reads no store, so a coach sees the same view. */
export function StatsReport({ source, week, weekSummary, onOpenSubject }: Props): ReactElement {
  const { history, subjects, examTrack, today } = source;
  const { t } = useTranslator();
  const [metric, setMetric] = useState<StatsMetric>('minutes');
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const lifetime = useMemo(() => getLifetimeStats(source), [source]);
  const stats = getWeekStats(week, history.goalHistory, today);
  const openDay = stats.days.find(({ date }) => date === openDate);

  return (
    <>
      <SegmentedControl
        label={t('stats.metric')}
        options={STATS_METRICS.map((value) => ({ value, label: t(`home.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <WeekChartCard
        stats={stats}
        metric={metric}
        weekStart={week.weekStart}
        today={today}
        subjects={subjects}
        onPressDay={setOpenDate}
      />
      <StatsHighlights weekTotals={stats.totals} lifetime={lifetime} examTrack={examTrack} />
      <SubjectTotalsCard
        subjectTotals={stats.subjectTotals}
        metric={metric}
        subjects={subjects}
        examTrack={examTrack}
      />
      <WeekGoalsSection stats={stats} />
      {weekSummary}
      <TopicAccuracySection rankedTopics={lifetime.rankedTopics} onOpenSubject={onOpenSubject} />
      <GoalCalendarSection history={history} today={today} />
      <LifetimeCard lifetime={lifetime} />
      {openDay && (
        <DayDetailSheet day={openDay} subjects={subjects} examTrack={examTrack} onClose={() => setOpenDate(null)} />
      )}
    </>
  );
}
