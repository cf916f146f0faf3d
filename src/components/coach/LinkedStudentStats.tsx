import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatsReport } from '@/components/stats/StatsReport';
import { WeekSelector } from '@/components/stats/WeekSelector';
import { Button } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { useStudentWeek } from '@/hooks/coach/useStudentWeek';
import { useSelectedWeek } from '@/hooks/stats/useSelectedWeek';
import { useTranslator } from '@/hooks/useTranslator';
import type { StatsSource } from '@/lib/stats/lifetime-stats';
import type { LinkedStudentDetail } from '@/services/api/generated/types.gen';

import { EmptySectionMessage } from './EmptySectionMessage';
import { WeeklyReportSheet } from './WeeklyReportSheet';

type Props = { student: LinkedStudentDetail; source: StatsSource };

export function LinkedStudentStats({ student, source }: Props): ReactElement {
  const { t } = useTranslator();
  const [weekStart, selectWeek] = useSelectedWeek(source.today);
  const weekQuery = useStudentWeek(student.id, weekStart);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const week = weekQuery.data;

  if (source.history.totalsByDate.size === 0) return <EmptySectionMessage section="stats" />;

  return (
    <>
      <Row style={styles.controls}>
        <View style={styles.selector}>
          <WeekSelector weekStart={weekStart} history={source.history} today={source.today} onChange={selectWeek} />
        </View>
        <Button
          label={t('coach.report.open')}
          icon="share-social"
          variant="surface"
          isCompact
          isDisabled={week?.weekStart !== weekStart}
          onPress={() => setIsReportOpen(true)}
        />
      </Row>
      {week ? (
        <StatsReport source={source} week={week} />
      ) : (
        <QueryStatus query={weekQuery} skeletonCardHeights={[280, 160]} />
      )}
      {week && isReportOpen && (
        <WeeklyReportSheet student={student} week={week} onClose={() => setIsReportOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexWrap: 'wrap' },
  selector: { flexGrow: 1 },
});
