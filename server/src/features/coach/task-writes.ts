import { sql } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { tasks } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { lockAccounts } from '../links/store.js';
import { buildNotification, eraseNotifications, matchParameter, pushEvent } from '../push/notifications.js';
import type { CoachingEvent } from '../push/push-text.js';
import type { RecordOf } from '../records/schemas.js';
import { getRecord } from '../records/service.js';
import { selectRecordsById } from '../records/store.js';
import { writeServerRecords } from '../records/write-path.js';
import { matchCatalogIds } from './catalog-match.js';
import { listLinkedStudents, type LinkedStudent } from './linked-students.js';
import { selectCoachTasks } from './task-queries.js';
import type { CoachTask, CoachTaskFields, TaskAssignment, TaskParams } from './task-schemas.js';

type Task = RecordOf<'tasks'>;
type TaskContent = Pick<Task, 'title' | 'note' | 'dueDate' | 'targetQuestionCount'>;

/** Returns the students, who stay linked until `transaction` ends. Throws `not_found` unless all are linked. */
async function lockLinkedStudents(
  transaction: Transaction,
  coachId: string,
  studentIds: string[],
  now: Date,
): Promise<LinkedStudent[]> {
  await lockAccounts(transaction, studentIds);
  const students = await listLinkedStudents(transaction, coachId, now, studentIds);
  if (students.length < studentIds.length) {
    throw new ApiError('not_found', `Only ${students.length} of ${studentIds.length} students have an active link`);
  }
  return students;
}

function assertAuthor(task: Task, coachId: string): void {
  if (task.createdBy !== coachId) {
    throw new ApiError('forbidden', `Task ${task.id} was created by another account`);
  }
}

async function lockOwnTask(
  transaction: Transaction,
  coachId: string,
  { studentId, taskId }: TaskParams,
  now: Date,
): Promise<Task> {
  await lockLinkedStudents(transaction, coachId, [studentId], now);
  const task = await getRecord(transaction, 'tasks', studentId, taskId);
  assertAuthor(task, coachId);
  return task;
}

function pickContent({ title, note, dueDate, targetQuestionCount }: CoachTaskFields): TaskContent {
  return { title, note, dueDate, targetQuestionCount };
}

/** An unchanged subject and topic are kept even if the student has deleted them since. */
async function updateTask(
  transaction: Transaction,
  studentId: string,
  task: Task,
  fields: CoachTaskFields,
  now: Date,
): Promise<void> {
  const hasSameCatalogIds =
    task.subjectId === (fields.subject?.id ?? null) && task.topicId === (fields.topic?.id ?? null);
  const catalogIds = hasSameCatalogIds ? {} : await matchCatalogIds(transaction, studentId, fields);
  await writeServerRecords(transaction, studentId, {
    tasks: [{ ...task, ...pickContent(fields), ...catalogIds, updatedAt: now.toISOString() }],
  });
}

async function createTask(
  context: AppContext,
  transaction: Transaction,
  coach: RecordOf<'profiles'>,
  { studentId, taskId }: TaskParams,
  fields: CoachTaskFields,
): Promise<void> {
  const now = context.clock.now();
  const task: Task = {
    id: taskId,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deletedAt: null,
    createdBy: coach.id,
    coachName: coach.displayName,
    ...pickContent(fields),
    ...(await matchCatalogIds(transaction, studentId, fields)),
  };
  const event: CoachingEvent = {
    kind: 'task_assigned',
    parameters: { taskId, title: task.title, coachName: coach.displayName },
  };
  await writeServerRecords(transaction, studentId, { tasks: [task], notifications: [buildNotification(event, now)] });
  await pushEvent(context, transaction, studentId, event);
}

/** Assigns to every recipient or to none. A retry updates the stored tasks and notifies nobody again. */
export function assignTasks(
  context: AppContext,
  coachId: string,
  { recipients, ...fields }: TaskAssignment,
): Promise<CoachTask[]> {
  return runTransaction(context.database, async (transaction) => {
    const now = context.clock.now();
    const studentIds = recipients.map((recipient) => recipient.studentId);
    const students = await lockLinkedStudents(transaction, coachId, studentIds, now);
    const coach = await getRecord(transaction, 'profiles', coachId, coachId);
    for (const recipient of recipients) {
      const [storedTask] = await selectRecordsById(transaction, 'tasks', recipient.studentId, [recipient.taskId]);
      if (storedTask) {
        assertAuthor(storedTask, coachId);
        await updateTask(transaction, recipient.studentId, storedTask, fields, now);
      } else {
        await createTask(context, transaction, coach, recipient, fields);
      }
    }
    const taskKeys = recipients.map(({ studentId, taskId }) => [studentId, taskId]);
    return selectCoachTasks(transaction, students, sql`${[tasks.ownerId, tasks.id]} in ${taskKeys}`);
  });
}

export function editAssignedTask(
  { database, clock }: AppContext,
  coachId: string,
  params: TaskParams,
  fields: CoachTaskFields,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    await updateTask(transaction, params.studentId, await lockOwnTask(transaction, coachId, params, now), fields, now);
  });
}

export function withdrawAssignedTask(
  { database, clock }: AppContext,
  coachId: string,
  params: TaskParams,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    const task = await lockOwnTask(transaction, coachId, params, now);
    const deletedAt = now.toISOString();
    await writeServerRecords(transaction, params.studentId, { tasks: [{ ...task, updatedAt: deletedAt, deletedAt }] });
    await eraseNotifications(transaction, params.studentId, matchParameter('taskId', [task.id]), now);
  });
}
