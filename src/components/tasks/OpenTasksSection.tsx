import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFreezableList } from '@/hooks/tasks/useFreezableList';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { selectOpenTasks } from '@/services/tasks/task-selectors';

import { SelectedTaskSheet } from './SelectedTaskSheet';
import { StudentTaskRow } from './StudentTaskRow';
import { TaskFormSheet } from './TaskFormSheet';

const MAX_ROW_COUNT = 4;

function openTaskList(): void {
  router.navigate('/student/tasks');
}

/** Today's section of the open tasks that are due first. */
export function OpenTasksSection(): ReactElement {
  const { t } = useTranslator();
  const [openTasks, freezeTasks] = useFreezableList(useAccountState(selectOpenTasks));
  const [selectedTaskId, setSelectedTaskId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const isEmpty = openTasks.length === 0;
  const linkLabel =
    openTasks.length > MAX_ROW_COUNT ? t('tasks.seeAll', { count: openTasks.length }) : t('common.seeAll');

  return (
    <>
      <SectionTitle
        title={t('common.tabs.tasks')}
        trailing={<Button label={linkLabel} variant="link" isCompact onPress={openTaskList} />}
      />
      <ListCard>
        {openTasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <StudentTaskRow key={task.id} task={task} onOpen={setSelectedTaskId} onToggle={freezeTasks} />
        ))}
        <ListRow
          title={t('tasks.add')}
          titleColor="primary"
          subtitle={isEmpty ? t('tasks.empty.message') : undefined}
          leading={<IconTile icon="add" size={isEmpty ? undefined : 26} />}
          trailing={null}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      <SelectedTaskSheet taskId={selectedTaskId} onClose={() => setSelectedTaskId(null)} />
      {isAdding && <TaskFormSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
