import type { CollectionName, RecordChanges } from '@/services/api/generated/types.gen';

export type { CollectionName };

export type RecordOf<Name extends CollectionName> = NonNullable<RecordChanges[Name]>[number];

/** The fields that a user's action supplies; the store adds the id and the timestamps. */
export type FieldsOf<Name extends CollectionName> = Omit<
  RecordOf<Name>,
  'id' | 'createdAt' | 'updatedAt' | 'deletedAt'
>;

export type Profile = RecordOf<'profiles'>;
export type GoalRevision = RecordOf<'goalRevisions'>;
export type Subject = RecordOf<'subjects'>;
export type Topic = RecordOf<'topics'>;
export type FocusSession = RecordOf<'focusSessions'>;
export type QuestionEntry = RecordOf<'questionEntries'>;
export type MockExam = RecordOf<'mockExams'>;
export type Task = RecordOf<'tasks'>;
export type TaskCompletion = RecordOf<'taskCompletions'>;
export type InboxNotification = RecordOf<'notifications'>;
export type Deck = RecordOf<'decks'>;
export type Flashcard = RecordOf<'cards'>;
export type QuizAttempt = RecordOf<'quizAttempts'>;

export type Role = Profile['role'];
export type ExamTrack = Profile['examTrack'];
export type Language = Profile['language'];
export type ThemeName = Profile['theme'];

/** What a session or an entry is about. */
export type StudyTarget = { subjectId: string; topicId: string | null };
