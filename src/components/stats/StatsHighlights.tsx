import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy, getNet } from '@/lib/question-counts';
import type { ExamTrack } from '@/lib/records';
import type { LifetimeStats } from '@/lib/stats/lifetime-stats';
import type { StudyTotals } from '@/lib/study-totals';
import { SPACE } from '@/theme/metrics';

import { HighlightCard } from './HighlightCard';

type Props = { weekTotals: StudyTotals; lifetime: LifetimeStats; examTrack: ExamTrack };

export function StatsHighlights({ weekTotals, lifetime, examTrack }: Props): ReactElement {
  const { t, formatNumber, formatPercent } = useTranslator();
  const net = getNet(weekTotals, examTrack);

  return (
    <>
      <Row gap={SPACE.md}>
        <HighlightCard
          icon="locate"
          color="questions"
          value={formatPercent(getAccuracy(weekTotals))}
          label={t('common.counts.accuracy')}
        />
        <HighlightCard
          icon="checkmark-done"
          color="success"
          value={formatNumber(net ?? weekTotals.correct)}
          label={t(net === null ? 'common.counts.correct' : 'common.counts.net')}
        />
      </Row>
      <Row gap={SPACE.md}>
        <HighlightCard
          icon="flame"
          color="streak"
          value={t('common.units.days', { count: lifetime.currentStreak })}
          label={t('stats.currentStreak')}
        />
        <HighlightCard
          icon="trophy"
          color="primary"
          value={t('common.units.days', { count: lifetime.bestStreak })}
          label={t('stats.bestStreak')}
        />
      </Row>
    </>
  );
}
