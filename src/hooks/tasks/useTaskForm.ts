import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useTranslator } from '@/hooks/useTranslator';
import type { Task } from '@/lib/records';
import { createTaskSchema, toTaskInput, type TaskInput, type TaskValues } from '@/services/tasks/task-schema';

/** Returns the form state for `TaskFormFields`, filled from `task` if it is given. */
export function useTaskForm(task?: Task): UseFormReturn<TaskInput, unknown, TaskValues> {
  const { t } = useTranslator();
  return useForm({ resolver: zodResolver(createTaskSchema(t)), defaultValues: toTaskInput(task) });
}
