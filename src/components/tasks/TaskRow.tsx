import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { getProgressRatio } from '@/lib/goals';
import { joinDetails } from '@/lib/join-details';
import type { TaskSummary } from '@/lib/tasks/task-status';
import { formatDueLabel } from '@/services/tasks/due-label';
import { SPACE } from '@/theme/metrics';

type Props = {
  task: TaskSummary;
  /** Shown between the due label and the progress. */
  details?: Parameters<typeof joinDetails>[0];
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function TaskRow({ task, details = [], leading, trailing, onPress }: Props): ReactElement {
  const translator = useTranslator();
  const { gradients } = useTheme();
  const dueLabel = formatDueLabel(translator, task, useToday());
  const { status, solvedCount: solved, targetQuestionCount: target } = task;
  const isDone = status === 'done';
  const caption = joinDetails([
    status !== 'overdue' && dueLabel,
    ...details,
    target !== null && translator.t('tasks.progress', { solved, target }),
  ]);

  const content = (
    <>
      <Text
        variant="label"
        color={isDone ? 'textSubdued' : 'text'}
        numberOfLines={3}
        style={isDone && styles.doneTitle}
      >
        {task.title}
      </Text>
      <View style={styles.details}>
        {status === 'overdue' && dueLabel !== null && <Tag label={dueLabel} color="danger" icon="alert-circle" />}
        {caption !== '' && (
          <Text variant="caption" color="textSubdued" style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
      {target !== null && !isDone && (
        <View style={styles.progress}>
          <LinearProgress
            progress={getProgressRatio(solved, target)}
            color={solved >= target ? 'success' : gradients.questions[1]}
          />
        </View>
      )}
    </>
  );

  return (
    <Row gap={SPACE.md}>
      {leading}
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: 64, justifyContent: 'center', paddingVertical: 10 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: 2,
    marginTop: 1,
  },
  caption: { flexShrink: 1 },
  progress: { marginTop: 6 },
});
