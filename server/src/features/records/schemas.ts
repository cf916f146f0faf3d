import { z } from 'zod';

import {
  createListSchema,
  createTextMapSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from '../../lib/field-schemas.js';

const recordFields = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

const questionCountSchema = z.int().min(0).max(500);
const answerCountFields = {
  solved: questionCountSchema,
  correct: questionCountSchema,
  blankCount: questionCountSchema,
};
const ANSWER_COUNT_ISSUE = { path: ['correct'], error: 'correct + blankCount must not exceed solved' };

function hasConsistentAnswerCounts(counts: { solved: number; correct: number; blankCount: number }): boolean {
  return counts.correct + counts.blankCount <= counts.solved;
}

export const roleSchema = z.enum(['student', 'coach']);
export type Role = z.infer<typeof roleSchema>;

export const profileSchema = z
  .object({
    ...recordFields,
    displayName: createTextSchema(1, 40),
    role: roleSchema,
    examTrack: z.enum(['YKS', 'LGS', 'School', 'General']),
    examField: z.enum(['SAY', 'EA', 'SOZ', 'DIL']).nullable(),
    examDate: dateSchema.nullable(),
    workMin: z.int().min(5).max(90),
    breakMin: z.int().min(1).max(30),
    longBreakMin: z.int().min(5).max(60),
    blocksPerLongBreak: z.int().min(2).max(8),
    autoStartBreak: z.boolean(),
    autoStartWork: z.boolean(),
    theme: z.enum(['neon', 'playful']),
    language: languageSchema,
    reminderTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .nullable(),
  })
  .meta({ id: 'Profile', description: 'Its id is the account id. Only its first write sets `role`.' });

export const goalRevisionSchema = z
  .object({
    ...recordFields,
    effectiveDate: dateSchema,
    dailyMinutesGoal: z.int().min(10).max(600),
    dailyQuestionsGoal: z.int().min(0).max(1000),
  })
  .meta({ id: 'GoalRevision' });

const subjectSchema = z
  .object({
    ...recordFields,
    name: createTextSchema(1, 40),
    order: z.int().min(-1_000_000).max(1_000_000),
    colorIndex: z.int().min(0).max(11),
    iconName: createTextSchema(1, 60),
  })
  .meta({ id: 'Subject' });

const topicSchema = z
  .object({
    ...recordFields,
    subjectId: idSchema,
    name: createTextSchema(1, 60),
    order: subjectSchema.shape.order,
    status: z.enum(['not_started', 'in_progress', 'done']),
  })
  .meta({ id: 'Topic' });

const focusSessionSchema = z
  .object({
    ...recordFields,
    subjectId: idSchema,
    topicId: idSchema.nullable(),
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    localDate: dateSchema,
    workSeconds: z.int().min(0).max(43_200),
    completedBlocks: z.int().min(0).max(1),
    state: z.enum(['completed', 'abandoned']),
    source: z.enum(['timer', 'stopwatch', 'manual']),
    note: createTextSchema(0, 200),
  })
  .refine((session) => session.endedAt >= session.startedAt, {
    path: ['endedAt'],
    error: 'endedAt must not precede startedAt',
  })
  .meta({ id: 'FocusSession' });

const questionEntrySchema = z
  .object({
    ...recordFields,
    subjectId: idSchema,
    topicId: idSchema.nullable(),
    sessionId: idSchema.nullable(),
    date: dateSchema,
    ...answerCountFields,
  })
  .refine(hasConsistentAnswerCounts, ANSWER_COUNT_ISSUE)
  .meta({ id: 'QuestionEntry' });

const mockExamSectionSchema = z
  .object({ sectionKey: createTextSchema(1, 60), ...answerCountFields })
  .refine(hasConsistentAnswerCounts, ANSWER_COUNT_ISSUE)
  .meta({ id: 'MockExamSection' });

const mockExamSchema = z
  .object({
    ...recordFields,
    examType: z.enum(['TYT', 'AYT', 'YDT', 'LGS']),
    title: createTextSchema(0, 60),
    date: dateSchema,
    sections: createListSchema(mockExamSectionSchema, 1, 20),
  })
  .refine(({ sections }) => new Set(sections.map((section) => section.sectionKey)).size === sections.length, {
    path: ['sections'],
    error: 'Each sectionKey must appear once',
  })
  .meta({ id: 'MockExam' });

const taskSchema = z
  .object({
    ...recordFields,
    title: createTextSchema(1, 80),
    note: createTextSchema(0, 500),
    dueDate: dateSchema.nullable(),
    subjectId: idSchema.nullable(),
    topicId: idSchema.nullable(),
    targetQuestionCount: z.int().min(1).max(5000).nullable(),
    createdBy: idSchema,
    coachName: profileSchema.shape.displayName.nullable(),
  })
  .meta({ id: 'Task', description: "The server sets `createdBy` and `coachName` (null for the student's own task)." });

const taskCompletionSchema = z
  .object({ ...recordFields, doneAt: timestampSchema.nullable() })
  .meta({ id: 'TaskCompletion', description: "Its id is the task's id. A null `doneAt` reopens the task." });

const notificationSchema = z
  .object({
    ...recordFields,
    kind: z.enum(['reminder', 'task_assigned', 'message', 'coach_linked']),
    parameters: createTextMapSchema(10, 1000),
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

const scheduleCounterSchema = z.int().min(0).max(1_000_000);

const cardSchema = z
  .object({
    ...recordFields,
    deckId: idSchema,
    front: createTextSchema(1, 200),
    back: createTextSchema(1, 400),
    lastReviewedAt: timestampSchema.nullable(),
    schedule: z
      .object({
        dueAt: timestampSchema,
        stability: z.number().min(0),
        difficulty: z.number().min(0),
        scheduledDays: scheduleCounterSchema,
        learningSteps: scheduleCounterSchema,
        reviewCount: scheduleCounterSchema,
        lapseCount: scheduleCounterSchema,
        state: z.int().min(0).max(3),
      })
      .nullable(),
  })
  .meta({ id: 'Card', description: '`schedule` is the FSRS state, and null for a new card.' });

const deckSchema = z
  .object({ ...recordFields, topicId: idSchema.nullable(), title: createTextSchema(1, 60) })
  .meta({ id: 'Deck' });

const quizItemSchema = z
  .object({
    question: createTextSchema(1, 300),
    options: createListSchema(createTextSchema(1, 200), 4, 4),
    answerIndex: z.int().min(0).max(3),
    chosenIndex: z.int().min(0).max(3),
  })
  .meta({ id: 'QuizItem' });

const quizAttemptSchema = z
  .object({
    ...recordFields,
    deckId: idSchema.nullable(),
    items: createListSchema(quizItemSchema, 5, 10),
    score: z.int().min(0).max(10),
    takenAt: timestampSchema,
  })
  .meta({ id: 'QuizAttempt', description: '`score` is the number of correct answers.' });

/** Parents come before their children: writes follow this order. */
export const recordSchemas = {
  profiles: profileSchema,
  goalRevisions: goalRevisionSchema,
  subjects: subjectSchema,
  topics: topicSchema,
  focusSessions: focusSessionSchema,
  questionEntries: questionEntrySchema,
  mockExams: mockExamSchema,
  tasks: taskSchema,
  taskCompletions: taskCompletionSchema,
  notifications: notificationSchema,
  decks: deckSchema,
  cards: cardSchema,
  quizAttempts: quizAttemptSchema,
};

export const collectionNameSchema = z.object(recordSchemas).keyof().meta({ id: 'CollectionName' });
export const COLLECTION_NAMES = collectionNameSchema.options;

const rejectionCodeSchema = z
  .enum(['invalid_record', 'clock_skew', 'parent_missing', 'forbidden'])
  .meta({ id: 'RejectionCode' });

export const rejectionSchema = z
  .object({ collection: collectionNameSchema, id: z.string(), code: rejectionCodeSchema })
  .meta({ id: 'Rejection' });

export type CollectionName = keyof typeof recordSchemas;
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;

type RecordTypes = { [Name in CollectionName]: z.infer<(typeof recordSchemas)[Name]> };
export type RecordOf<Name extends CollectionName> = RecordTypes[Name];
export type RecordChanges<Names extends CollectionName = CollectionName> = { [Name in Names]?: RecordOf<Name>[] };

export function getRecordSchema<Name extends CollectionName>(name: Name): z.ZodType<RecordOf<Name>> {
  const schemas: { [Key in CollectionName]: z.ZodType<RecordOf<Key>> } = recordSchemas;
  return schemas[name];
}
