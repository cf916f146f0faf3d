import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SubjectTile } from '@/components/study/SubjectTile';
import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { getProgressRatio } from '@/lib/goals';
import { countDaysBetween } from '@/lib/local-date';
import type { SubjectSummary, TopicSummary } from '@/lib/study-catalog';
import type { TaskSummary } from '@/lib/tasks/task-status';
import { formatDueLabel } from '@/services/tasks/due-label';
import { RADII, SPACE } from '@/theme/metrics';

const STATUS_COLORS = { open: 'primary', overdue: 'danger', done: 'success' } as const;

type Props = { task: TaskSummary; subject?: SubjectSummary | null; topic?: TopicSummary | null };

/** Every field of a task, for a reader who cannot edit it. */
export function TaskFacts({ task, subject, topic }: Props): ReactElement {
  const translator = useTranslator();
  const { gradients } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const { t, formatDate } = translator;
  const { dueDate, solvedCount: solved, targetQuestionCount: target } = task;
  const remainingDayCount = task.status === 'open' && dueDate ? countDaysBetween(today, dueDate) : 0;
  const dueLabel =
    remainingDayCount > 1
      ? t('tasks.due.upcoming', { count: remainingDayCount })
      : formatDueLabel(translator, task, today);

  return (
    <>
      <View style={styles.description}>
        <Text variant="section">{task.title}</Text>
        {task.note !== '' && <Text selectable>{task.note}</Text>}
      </View>
      <View>
        <ListRow
          leading={<IconTile icon="calendar" color={STATUS_COLORS[task.status]} />}
          title={dueLabel ?? t('tasks.groups.undated')}
          subtitle={dueDate ? `${t('tasks.form.dueDate')}: ${formatDate(dueDate, 'weekdayDayMonth')}` : undefined}
        />
        {subject && <ListRow leading={<SubjectTile subject={subject} />} title={subject.name} subtitle={topic?.name} />}
        {target !== null && (
          <ListRow
            leading={<IconTile icon="checkmark-done" color="questions" />}
            title={t('tasks.progress', { solved, target })}
            subtitle={t('tasks.form.target')}
            trailing={
              <View style={styles.progress}>
                <LinearProgress progress={getProgressRatio(solved, target)} color={gradients.questions[1]} height={8} />
              </View>
            }
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  description: { gap: SPACE.xs, padding: SPACE.lg, borderRadius: RADII.control, backgroundColor: colors.surfaceInset },
  progress: { flex: 1 },
}));
