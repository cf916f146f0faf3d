import type { ExamTrack, Profile } from '@/lib/records';

export type ExamChoice = Pick<Profile, 'examTrack' | 'examField' | 'examDate'>;

/** The field and the date belong to one track, so they start empty. A null `examDate` means the track's default. */
export function createExamChoice(examTrack: ExamTrack): ExamChoice {
  return { examTrack, examField: null, examDate: null };
}
