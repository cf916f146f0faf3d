import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { ListCardItem } from '@/components/ui/ListCardItem';
import { useFreezableList } from '@/hooks/tasks/useFreezableList';
import { useTaskList } from '@/hooks/tasks/useTaskList';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import type { TaskListItem } from '@/lib/tasks/task-groups';

import { NoOpenTasks } from './NoOpenTasks';
import { StudentTaskRow } from './StudentTaskRow';
import { TaskGroupHeader } from './TaskGroupHeader';

type Props = { onAdd: () => void; onOpen: (taskId: string) => void };

export function TasksView({ onAdd, onOpen }: Props): ReactElement {
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
  const { items, loadOlderTasks } = useTaskList();
  const [visibleItems, freezeItems] = useFreezableList(items);
  const hasOpenTasks = visibleItems.some(({ kind, key }) => kind === 'group' && key !== 'done');

  function renderItem({ item }: { item: TaskListItem }): ReactElement {
    if (item.kind === 'group') return <TaskGroupHeader group={item.key} taskCount={item.taskCount} />;
    return (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <StudentTaskRow task={item.task} onOpen={onOpen} onToggle={freezeItems} />
      </ListCardItem>
    );
  }

  return (
    <FlashList
      data={visibleItems}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      onEndReached={loadOlderTasks}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
      ListHeaderComponent={hasOpenTasks ? null : <NoOpenTasks onAdd={onAdd} />}
    />
  );
}
