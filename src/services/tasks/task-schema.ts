import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import type { StudyTarget, Task } from '@/lib/records';
import { zTask } from '@/services/api/generated/zod.gen';
import {
  createTargetSchema,
  createTextSchema,
  createWholeNumberSchema,
  getNumberRange,
  type NumberRange,
} from '@/services/forms/field-schemas';

type SharedFields = Pick<Task, 'title' | 'note' | 'dueDate'> & { target: StudyTarget | null };

export type TaskInput = SharedFields & { targetQuestionCount: string };

export type TaskValues = SharedFields & Pick<Task, 'targetQuestionCount'>;

/** In the form, 0 stands for no target. */
export const QUESTION_TARGET_RANGE: NumberRange = {
  ...getNumberRange(zTask.shape.targetQuestionCount.unwrap()),
  min: 0,
};

export function createTaskSchema(t: Translate): z.ZodType<TaskValues, TaskInput> {
  return z.object({
    title: createTextSchema(t, zTask.shape.title),
    note: createTextSchema(t, zTask.shape.note),
    dueDate: zTask.shape.dueDate,
    target: createTargetSchema(t).nullable(),
    targetQuestionCount: createWholeNumberSchema(t, QUESTION_TARGET_RANGE).transform((count) => count || null),
  });
}

export function toTaskInput(task: Task | undefined): TaskInput {
  return {
    title: task?.title ?? '',
    note: task?.note ?? '',
    dueDate: task?.dueDate ?? null,
    target: task?.subjectId ? { subjectId: task.subjectId, topicId: task.topicId } : null,
    targetQuestionCount: String(task?.targetQuestionCount ?? 0),
  };
}
