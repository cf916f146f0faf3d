import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SelectedTaskSheet } from '@/components/tasks/SelectedTaskSheet';
import { TaskFormSheet } from '@/components/tasks/TaskFormSheet';
import { TasksView } from '@/components/tasks/TasksView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function TasksRoute(): ReactElement {
  const { t } = useTranslator();
  const { taskId = null } = useLocalSearchParams<{ taskId?: string }>();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <DetailHeader
        title={t('common.tabs.tasks')}
        action={<IconButton icon="add" label={t('tasks.add')} onPress={() => setIsAdding(true)} />}
      />
      <TasksView onAdd={() => setIsAdding(true)} onOpen={(id) => router.setParams({ taskId: id })} />
      <SelectedTaskSheet taskId={taskId} onClose={() => router.setParams({ taskId: undefined })} />
      {isAdding && <TaskFormSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
