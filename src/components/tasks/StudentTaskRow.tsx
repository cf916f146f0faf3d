import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkmark } from '@/components/ui/Checkmark';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTaskSummary } from '@/hooks/tasks/useTaskSummary';
import { useTaskToggle } from '@/hooks/tasks/useTaskToggle';
import { useStartFocus } from '@/hooks/timer/useStartFocus';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { getFirstName } from '@/lib/person-name';
import { isTargetReached } from '@/lib/tasks/task-progress';
import type { TrackedTask } from '@/lib/tasks/task-status';
import { selectTask, selectTaskTarget } from '@/services/tasks/task-selectors';
import { SIZES, SPACE } from '@/theme/metrics';

import { TaskRow } from './TaskRow';

type Props = { task: TrackedTask; onOpen: (taskId: string) => void; onToggle: () => void };

export function StudentTaskRow({ task: listedTask, onOpen, onToggle }: Props): ReactElement {
  const { t } = useTranslator();
  const toggleTask = useTaskToggle();
  const startFocus = useStartFocus();
  // A frozen list passes the version from before the toggle.
  const task = useAccountState((state) => selectTask(state, listedTask.id)) ?? listedTask;
  const summary = useTaskSummary(task);
  const target = useAccountState((state) => selectTaskTarget(state, task));
  const { subject, topic } = useTargetDetails(task);
  const isDone = task.doneAt !== null;
  const coachLabel = task.coachName && t('tasks.fromCoach', { name: getFirstName(task.coachName) });

  function handleToggle(): void {
    onToggle();
    toggleTask(task);
  }

  return (
    <View>
      <TaskRow
        task={summary}
        details={[coachLabel ?? (topic ?? subject)?.name]}
        onPress={() => onOpen(task.id)}
        leading={
          <Touchable
            role="checkbox"
            aria-label={task.title}
            aria-checked={isDone}
            onPress={handleToggle}
            style={styles.checkbox}
          >
            <Checkmark isChecked={isDone} />
          </Touchable>
        }
        trailing={
          !isDone && (
            <IconButton
              icon="play"
              variant="tinted"
              label={t('tasks.startFocus', { title: task.title })}
              onPress={() => startFocus(target)}
            />
          )
        }
      />
      {!isDone && isTargetReached(task, summary.solvedCount) && (
        <Button
          label={t('tasks.complete')}
          accessibilityLabel={`${t('tasks.complete')}: ${task.title}`}
          icon="trophy"
          variant="secondary"
          isCompact
          onPress={handleToggle}
          style={styles.completeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins align the drawn box, not its larger touch target, with the card's padding.
  checkbox: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -9,
  },
  completeButton: { marginBottom: SPACE.md },
});
