import { useMemo, type ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { useAccountState } from '@/hooks/useAccountState';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';
import { getMinutes, sumTotals } from '@/lib/study-totals';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

export function LifetimeTiles(): ReactElement {
  const { t, formatNumber } = useTranslator();
  const history = useAccountState(selectStudyHistory);
  const { streak } = useTodayProgress();
  const totals = useMemo(() => sumTotals([...history.totalsByDate.values()]), [history.totalsByDate]);

  return (
    <Row>
      <StatTile isOnHero value={formatNumber(streak)} label={t('settings.hero.streak')} />
      <StatTile isOnHero value={formatNumber(Math.floor(getMinutes(totals) / 60))} label={t('settings.hero.hours')} />
      <StatTile isOnHero value={formatNumber(totals.solved)} label={t('home.questions')} />
    </Row>
  );
}
