import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy } from '@/lib/question-counts';
import { getMinutes, type StudyTotals } from '@/lib/study-totals';
import { formatCompactDuration } from '@/services/stats/stats-labels';

type Props = { totals: StudyTotals; isOnHero?: boolean };

export function TotalsTiles({ totals, isOnHero }: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatNumber, formatPercent } = translator;
  const focusText = formatCompactDuration(translator, getMinutes(totals));

  return (
    <Row>
      <StatTile isOnHero={isOnHero} value={focusText} label={t('common.tabs.focus')} />
      <StatTile isOnHero={isOnHero} value={formatNumber(totals.solved)} label={t('home.questions')} />
      <StatTile isOnHero={isOnHero} value={formatPercent(getAccuracy(totals))} label={t('common.counts.accuracy')} />
    </Row>
  );
}
