import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TaskFacts } from '@/components/tasks/TaskFacts';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTaskAuthor } from '@/hooks/coach/useTaskAuthor';
import { useWithdrawDialog } from '@/hooks/coach/useWithdrawDialog';
import { useTranslator } from '@/hooks/useTranslator';
import type { CoachTask } from '@/services/api/generated/types.gen';

type Props = { task: CoachTask; onEdit: () => void; onClose: () => void };

export function CoachTaskDetailSheet({ task, onEdit, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const author = useTaskAuthor(task);
  const { isWithdrawing, confirmWithdrawal } = useWithdrawDialog(task, onClose);

  return (
    <Sheet title={task.studentName} onClose={onClose}>
      <TaskFacts task={task} subject={task.subject} topic={task.topic} />
      {author.isOwnTask ? (
        <Row style={styles.actions}>
          <Button
            label={t('coach.tasks.withdraw')}
            icon="trash"
            variant="danger"
            isLoading={isWithdrawing}
            onPress={confirmWithdrawal}
            style={styles.action}
          />
          <Button label={t('common.edit')} icon="create" onPress={onEdit} style={styles.action} />
        </Row>
      ) : (
        <Text variant="caption" color="textSubdued" isCentered>
          {t('coach.tasks.readOnly', { author: author.label })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
