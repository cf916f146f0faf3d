import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import type { TaskSummary, TrackedTask } from '@/lib/tasks/task-status';
import { selectTaskSummary } from '@/services/tasks/progress-selectors';

export function useTaskSummary(task: TrackedTask): TaskSummary {
  const today = useToday();
  return useAccountState((state) => selectTaskSummary(state, task, today));
}
