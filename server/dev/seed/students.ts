import type { RecordOf } from '../../src/features/records/schemas.js';
import { TEST_STUDENT_EMAIL } from '../test-logins.js';
import { pickInteger, pickItem } from './seed-values.js';
import type subjectCatalog from './subjects.json';

/** `dayIndex` counts from the first day of the history and `daysAgo` from today. */
type StudyDay = { key: string; dayIndex: number; daysAgo: number };

type Track = Pick<RecordOf<'profiles'>, 'examTrack' | 'examField'> & { subjectNames: (keyof typeof subjectCatalog)[] };

export type SeedStudent = Track & {
  email: string;
  displayName: string;
  dailyMinutesGoal: number;
  dailyQuestionsGoal: number;
  /** The length of the history at the first run, including today. */
  historyDayCount: number;
  accuracyPercent: number;
  /** Must not fall as `daysAgo` rises, because a later run adds sessions and never removes one. */
  getBlockCount: (day: StudyDay) => number;
};

const TEST_STUDENT_HISTORY_DAYS = 84;
const TEST_STUDENT_STREAK_DAYS = 12;
const STREAK_START_INDEX = TEST_STUDENT_HISTORY_DAYS - 1 - TEST_STUDENT_STREAK_DAYS;
const MISSED_DAY_INDEXES = [4, 11, 12, 24, 33, 52, 61, STREAK_START_INDEX - 1];
const SHORT_DAY_INDEXES = [0, 1, 2, 7, 9, 15, 18, 21, 28, 53, 57, 66];

const SAY_TRACK: Track = {
  examTrack: 'YKS',
  examField: 'SAY',
  subjectNames: [
    'TYT Matematik',
    'TYT Türkçe',
    'AYT Biyoloji',
    'AYT Fizik',
    'AYT Matematik',
    'AYT Kimya',
    'TYT Geometri',
    'TYT Tarih',
  ],
};

export const TEST_STUDENT: SeedStudent = {
  ...SAY_TRACK,
  email: TEST_STUDENT_EMAIL,
  displayName: 'Elif Yılmaz',
  dailyMinutesGoal: 180,
  dailyQuestionsGoal: 120,
  historyDayCount: TEST_STUDENT_HISTORY_DAYS,
  accuracyPercent: 80,
  getBlockCount({ key, dayIndex, daysAgo }) {
    if (daysAgo === 0) {
      return 5;
    }
    if (MISSED_DAY_INDEXES.includes(dayIndex)) {
      return 0;
    }
    return SHORT_DAY_INDEXES.includes(dayIndex) ? pickInteger(key, 3, 6) : pickItem(key, [8, 8, 8, 9, 9, 10, 11]);
  },
};
