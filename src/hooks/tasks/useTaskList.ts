import { useMemo, useState } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { listTaskItems, type TaskListItem } from '@/lib/tasks/task-groups';
import { selectDoneTasks, selectOpenTasks } from '@/services/tasks/task-selectors';

const DONE_PAGE_SIZE = 30;

/** Returns every open task and the latest done ones, in groups. */
export function useTaskList(): { items: TaskListItem[]; loadOlderTasks: () => void } {
  const today = useToday();
  const [doneLimit, setDoneLimit] = useState(DONE_PAGE_SIZE);
  const openTasks = useAccountState(selectOpenTasks);
  const doneTasks = useAccountState((state) => selectDoneTasks(state, doneLimit));

  return {
    items: useMemo(() => listTaskItems([...openTasks, ...doneTasks], today), [openTasks, doneTasks, today]),
    loadOlderTasks: () => setDoneLimit(doneTasks.length + DONE_PAGE_SIZE),
  };
}
