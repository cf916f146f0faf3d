import { countDaysBetween, type LocalDate } from '@/lib/local-date';
import type { Profile } from '@/lib/records';

import { CURRICULUM } from './curriculum';

export type ExamSettings = Pick<Profile, 'examTrack' | 'examDate'>;

/** Returns the student's own date, else the track's default; null if there is neither. */
export function getExamDate({ examTrack, examDate }: ExamSettings): LocalDate | null {
  return examDate ?? CURRICULUM.examDates[examTrack] ?? null;
}

/** Returns 0 on the exam day, and null once it has passed or when there is no exam date. */
export function countDaysToExam(settings: ExamSettings, today: LocalDate): number | null {
  const examDate = getExamDate(settings);
  return examDate === null || examDate < today ? null : countDaysBetween(today, examDate);
}
