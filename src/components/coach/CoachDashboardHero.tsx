import type { ReactElement } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { getGroupFigures, type StudentSummary } from '@/lib/coach/student-summaries';
import { formatCompactDuration } from '@/services/stats/stats-labels';

type Props = { students: readonly StudentSummary[] };

export function CoachDashboardHero({ students }: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatNumber } = translator;
  const { attentionCount, averageWeekMinutes, studiedTodayCount } = getGroupFigures(students);

  return (
    <HeroCard>
      <Text variant="heading" role="heading" color="onHero">
        {attentionCount === 0 ? t('coach.dashboard.onTrack') : t('coach.attention.headline', { count: attentionCount })}
      </Text>
      <Row>
        <StatTile
          isOnHero
          label={t('coach.dashboard.students', { count: students.length })}
          value={formatNumber(students.length)}
        />
        <StatTile
          isOnHero
          label={t('coach.dashboard.weekAverage')}
          value={formatCompactDuration(translator, averageWeekMinutes)}
        />
        <StatTile isOnHero label={t('coach.dashboard.studiedToday')} value={formatNumber(studiedTodayCount)} />
      </Row>
    </HeroCard>
  );
}
