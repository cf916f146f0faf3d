import type { ReactElement } from 'react';

import { ProgressBarRow } from '@/components/subjects/ProgressBarRow';
import { ListCard } from '@/components/ui/ListCard';
import { useSubjectLegend } from '@/hooks/stats/useSubjectLegend';
import { useTranslator } from '@/hooks/useTranslator';
import type { ExamTrack } from '@/lib/records';
import {
  getMetricValue,
  getMetricWeight,
  rankSubjects,
  type StatsMetric,
  type SubjectTotals,
} from '@/lib/stats/week-stats';
import type { SubjectSummary } from '@/lib/study-catalog';
import { formatAccuracyAndNet, formatMetric } from '@/services/stats/stats-labels';

type Props = {
  subjectTotals: readonly SubjectTotals[];
  metric: StatsMetric;
  subjects: readonly SubjectSummary[];
  examTrack: ExamTrack;
};

/** Also the chart's legend: each row has the color of its segments. */
export function SubjectTotalsCard({ subjectTotals, metric, subjects, examTrack }: Props): ReactElement | null {
  const translator = useTranslator();
  const getLegendEntry = useSubjectLegend(subjects);
  const rankedSubjects = rankSubjects(subjectTotals, metric);
  const [topSubject] = rankedSubjects;
  if (!topSubject) return null;

  return (
    <ListCard>
      {rankedSubjects.map(({ subjectId, totals }) => {
        const { key, ...legendEntry } = getLegendEntry(subjectId);
        return (
          <ProgressBarRow
            key={key}
            {...legendEntry}
            value={formatMetric(translator, getMetricValue(totals, metric), metric)}
            progress={getMetricWeight(totals, metric) / getMetricWeight(topSubject.totals, metric)}
            caption={metric === 'questions' ? formatAccuracyAndNet(translator, totals, examTrack) : undefined}
          />
        );
      })}
    </ListCard>
  );
}
