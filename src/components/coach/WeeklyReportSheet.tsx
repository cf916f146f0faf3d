import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLinkedStudentTasks } from '@/hooks/coach/useLinkedStudentTasks';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import type { WeekActivities } from '@/lib/stats/week-stats';
import type { LinkedStudentDetail } from '@/services/api/generated/types.gen';
import { formatWeeklyReport } from '@/services/coach/weekly-report';
import { RADII, SPACE } from '@/theme/metrics';

type Props = { student: LinkedStudentDetail; week: WeekActivities; onClose: () => void };

/** Shows the exact text before it leaves the app. */
export function WeeklyReportSheet({ student, week, onClose }: Props): ReactElement {
  const { sharing } = useServices().adapters;
  const translator = useTranslator();
  const styles = useStyles();
  const tasksQuery = useLinkedStudentTasks(student.id, week.weekStart);
  const { t } = translator;
  const report = tasksQuery.data && formatWeeklyReport(translator, { student, week, tasks: tasksQuery.data });

  return (
    <Sheet title={t('coach.report.title')} onClose={onClose}>
      <QueryStatus query={tasksQuery} skeletonCardHeights={[240]} />
      {report !== undefined && (
        <>
          <Text color="textSubdued">{t('coach.report.hint')}</Text>
          <View style={styles.preview}>
            <Text variant="caption" selectable>
              {report}
            </Text>
          </View>
          <Button label={t('coach.report.share')} icon="share-social" onPress={() => sharing.shareText(report)} />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: { padding: SPACE.lg, borderRadius: RADII.control, backgroundColor: colors.surfaceInset },
}));
