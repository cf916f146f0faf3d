import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { selectOpenTasks } from '@/services/tasks/task-selectors';

import { SelectedTaskSheet } from './SelectedTaskSheet';
import { StudentTaskRow } from './StudentTaskRow';
import { TaskFormSheet } from './TaskFormSheet';

const MAX_SHOWN_COUNT = 4;

function openTaskList(): void {
  router.navigate('/student/tasks');
}

/** Today's section of the open tasks that are due first. */
export function OpenTasksSection(): ReactElement {
  const { t } = useTranslator();
  const openTasks = useAccountState(selectOpenTasks);
  const [selectedTaskId, setSelectedTaskId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const hiddenCount = openTasks.length - MAX_SHOWN_COUNT;

  return (
    <>
      <SectionTitle
        title={t('common.tabs.tasks')}
        trailing={<Button label={t('common.seeAll')} variant="link" isCompact onPress={openTaskList} />}
      />
      <ListCard>
        {openTasks.slice(0, MAX_SHOWN_COUNT).map((task) => (
          <StudentTaskRow key={task.id} task={task} onOpen={setSelectedTaskId} />
        ))}
        {hiddenCount > 0 ? (
          <Button
            label={t('tasks.moreCount', { count: hiddenCount })}
            variant="link"
            isCompact
            onPress={openTaskList}
          />
        ) : (
          <ListRow
            title={t('tasks.add')}
            titleColor="primary"
            subtitle={openTasks.length === 0 ? t('tasks.empty.message') : undefined}
            leading={<IconTile icon="add" size={openTasks.length === 0 ? undefined : 26} />}
            trailing={null}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ListCard>
      <SelectedTaskSheet taskId={selectedTaskId} onClose={() => setSelectedTaskId(null)} />
      {isAdding && <TaskFormSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
