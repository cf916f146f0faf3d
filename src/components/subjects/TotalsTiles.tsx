import type { ReactElement } from 'react';

import { StatTile } from '@/components/ui/StatTile';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy } from '@/lib/question-counts';
import { getMinutes, type StudyTotals } from '@/lib/study-totals';
import { Row } from '@/components/ui/Row';

/** From ten hours on, the minutes no longer fit a tile's one line. */
const WHOLE_HOURS_THRESHOLD_MINUTES = 600;

type Props = { totals: StudyTotals; isOnHero?: boolean };

export function TotalsTiles({ totals, isOnHero }: Props): ReactElement {
  const { t, formatDuration, formatNumber, formatPercent } = useTranslator();
  const minutes = getMinutes(totals);
  const roundedMinutes = minutes < WHOLE_HOURS_THRESHOLD_MINUTES ? minutes : minutes - (minutes % 60);

  return (
    <Row>
      <StatTile isOnHero={isOnHero} value={formatDuration(roundedMinutes)} label={t('common.tabs.focus')} />
      <StatTile isOnHero={isOnHero} value={formatNumber(totals.solved)} label={t('home.questions')} />
      <StatTile isOnHero={isOnHero} value={formatPercent(getAccuracy(totals))} label={t('common.counts.accuracy')} />
    </Row>
  );
}
