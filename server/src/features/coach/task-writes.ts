import type { AppContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { tasks } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { buildNotification, eraseNotifications, matchParameter, pushEvents } from '../push/notifications.js';
import type { CoachingEvent } from '../push/push-text.js';
import type { RecordOf } from '../records/schemas.js';
import { getRecord } from '../records/service.js';
import { matchKeys, selectRecordsById } from '../records/store.js';
import { createServerRecords, writeServerRecords } from '../records/write-path.js';
import { createCatalogMatcher } from './catalog-match.js';
import { listLinkedStudents, lockLinkedStudents } from './linked-students.js';
import { selectCoachTasks } from './task-queries.js';
import type { CoachTask, CoachTaskFields, TaskAssignment, TaskParams } from './task-schemas.js';

type Task = RecordOf<'tasks'>;
type TaskContent = Pick<Task, 'title' | 'note' | 'dueDate' | 'targetQuestionCount'>;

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
  const matchCatalog = hasSameCatalogIds ? null : await createCatalogMatcher(transaction, [studentId], fields);
  await writeServerRecords(transaction, studentId, {
    tasks: [{ ...task, ...pickContent(fields), ...matchCatalog?.(studentId), updatedAt: now.toISOString() }],
  });
}

/** Takes a constant number of queries for any number of `recipients`. */
async function createTasks(
  context: AppContext,
  transaction: Transaction,
  coachId: string,
  { recipients, ...fields }: TaskAssignment,
  now: Date,
): Promise<void> {
  const { displayName: coachName } = await getRecord(transaction, 'profiles', coachId, coachId);
  const studentIds = recipients.map((recipient) => recipient.studentId);
  const matchCatalog = await createCatalogMatcher(transaction, studentIds, fields);
  const createdAt = now.toISOString();
  const sharedFields = {
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    createdBy: coachId,
    coachName,
    ...pickContent(fields),
  };

  const newTasks = new Map<string, Task>();
  const events = new Map<string, CoachingEvent>();
  for (const { studentId, taskId } of recipients) {
    newTasks.set(studentId, { id: taskId, ...sharedFields, ...matchCatalog(studentId) });
    events.set(studentId, { kind: 'task_assigned', parameters: { taskId, title: fields.title, coachName } });
  }
  const notifications = new Map([...events].map(([studentId, event]) => [studentId, buildNotification(event, now)]));
  await createServerRecords(transaction, 'tasks', newTasks);
  await createServerRecords(transaction, 'notifications', notifications);
  await pushEvents(context, transaction, events);
}

/** Assigns to every recipient or to none. A retry updates the stored tasks and sends no second notification. */
export function assignTasks(context: AppContext, coachId: string, assignment: TaskAssignment): Promise<CoachTask[]> {
  const { recipients } = assignment;
  return runTransaction(context.database, async (transaction) => {
    const now = context.clock.now();
    const studentIds = recipients.map((recipient) => recipient.studentId);
    const students = await lockLinkedStudents(transaction, coachId, studentIds, now);
    const taskKeys = recipients.map(({ studentId, taskId }) => ({ ownerId: studentId, id: taskId }));
    const matchesTaskKey = matchKeys([tasks.ownerId, tasks.id], taskKeys);

    const storedKeys = await transaction
      .select({ ownerId: tasks.ownerId, id: tasks.id })
      .from(tasks)
      .where(matchesTaskKey);
    for (const { ownerId, id } of storedKeys) {
      for (const storedTask of await selectRecordsById(transaction, 'tasks', ownerId, [id])) {
        assertAuthor(storedTask, coachId);
        await updateTask(transaction, ownerId, storedTask, assignment, now);
      }
    }
    const newRecipients = recipients.filter(({ studentId }) => !storedKeys.some((key) => key.ownerId === studentId));
    await createTasks(context, transaction, coachId, { ...assignment, recipients: newRecipients }, now);
    return selectCoachTasks(transaction, students, matchesTaskKey);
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

async function withdrawTask(transaction: Transaction, studentId: string, task: Task, now: Date): Promise<void> {
  const deletedAt = now.toISOString();
  await writeServerRecords(transaction, studentId, { tasks: [{ ...task, updatedAt: deletedAt, deletedAt }] });
  await eraseNotifications(transaction, studentId, matchParameter('taskId', [task.id]), now);
}

export function withdrawAssignedTask(
  { database, clock }: AppContext,
  coachId: string,
  params: TaskParams,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    await withdrawTask(transaction, params.studentId, await lockOwnTask(transaction, coachId, params, now), now);
  });
}

/** Withdraws the coach's own tasks from those of `recipients` who are linked. Throws `not_found` if none is. */
export function withdrawAssignedTasks(
  { database, clock }: AppContext,
  coachId: string,
  recipients: TaskParams[],
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    const studentIds = recipients.map((recipient) => recipient.studentId);
    const linkedIds = (await listLinkedStudents(transaction, coachId, now, studentIds)).map((student) => student.id);
    if (linkedIds.length === 0) {
      throw new ApiError('not_found', 'No student in recipients has an active link');
    }
    await lockLinkedStudents(transaction, coachId, linkedIds, now);
    for (const { studentId, taskId } of recipients.filter((recipient) => linkedIds.includes(recipient.studentId))) {
      const [task] = await selectRecordsById(transaction, 'tasks', studentId, [taskId]);
      if (task?.createdBy === coachId && task.deletedAt === null) {
        await withdrawTask(transaction, studentId, task, now);
      }
    }
  });
}
