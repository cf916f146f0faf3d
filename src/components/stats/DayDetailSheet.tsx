import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccuracyTag } from '@/components/subjects/AccuracyTag';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { StatTile } from '@/components/ui/StatTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useSubjectLegend } from '@/hooks/stats/useSubjectLegend';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { getWrongCount } from '@/lib/question-counts';
import type { ExamTrack } from '@/lib/records';
import type { DayStats, SubjectTotals } from '@/lib/stats/week-stats';
import type { SubjectSummary } from '@/lib/study-catalog';
import { getMinutes } from '@/lib/study-totals';
import { formatAccuracyAndNet } from '@/services/stats/stats-labels';
import { SPACE } from '@/theme/metrics';

import { GoalProgressRows } from './GoalProgressRows';

type Props = { day: DayStats; subjects: readonly SubjectSummary[]; examTrack: ExamTrack; onClose: () => void };

export function DayDetailSheet({ day, subjects, examTrack, onClose }: Props): ReactElement {
  const translator = useTranslator();
  const getLegendEntry = useSubjectLegend(subjects);
  const { t, formatDate, formatDuration, formatNumber } = translator;

  function renderSubject({ subjectId, totals }: SubjectTotals): ReactElement {
    const { key, title, icon, color } = getLegendEntry(subjectId);
    const subtitle = joinDetails([
      totals.workSeconds > 0 && formatDuration(getMinutes(totals)),
      totals.solved > 0 && t('common.units.questions', { count: totals.solved }),
    ]);
    return (
      <ListRow
        key={key}
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} color={color} />}
        trailing={<AccuracyTag counts={totals} />}
      />
    );
  }

  return (
    <Sheet title={formatDate(day.date, 'weekdayDayMonth')} onClose={onClose}>
      <Row style={styles.tags}>
        {day.isGoalMet && <Tag icon="flame" color="streak" label={t('stats.calendar.levels.met')} />}
        {day.totals.solved > 0 && (
          <Tag icon="locate" color="questions" label={formatAccuracyAndNet(translator, day.totals, examTrack)} />
        )}
      </Row>
      <GoalProgressRows stats={day} />
      {day.totals.solved > 0 && (
        <Row>
          <StatTile value={formatNumber(day.totals.correct)} label={t('common.counts.correct')} />
          <StatTile value={formatNumber(getWrongCount(day.totals))} label={t('common.counts.wrong')} />
          <StatTile value={formatNumber(day.totals.blankCount)} label={t('common.counts.blank')} />
        </Row>
      )}
      {day.subjectTotals.length === 0 ? (
        <Text color="textSubdued" isCentered>
          {t('stats.emptyDay')}
        </Text>
      ) : (
        <View>{day.subjectTotals.map(renderSubject)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tags: { flexWrap: 'wrap', marginVertical: -SPACE.xs },
});
