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

const EA_TRACK: Track = {
  examTrack: 'YKS',
  examField: 'EA',
  subjectNames: ['TYT Matematik', 'AYT Edebiyat', 'TYT Türkçe', 'TYT Coğrafya', 'TYT Tarih'],
};

const LANGUAGE_TRACK: Track = {
  examTrack: 'YKS',
  examField: 'DIL',
  subjectNames: ['YDT İngilizce', 'TYT Türkçe', 'TYT Matematik'],
};

const LGS_TRACK: Track = {
  examTrack: 'LGS',
  examField: null,
  subjectNames: ['Matematik', 'Türkçe', 'Fen Bilimleri', 'İngilizce'],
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

/** Studies 25-minute blocks around the goal and rests one day a week, so no attention reason applies. */
function defineStudent(mailbox: string, displayName: string, track: Track, goalBlockCount: number): SeedStudent {
  const restDayIndex = pickInteger(mailbox, 0, 6);
  return {
    ...track,
    email: `${mailbox}@tane.test`,
    displayName,
    dailyMinutesGoal: goalBlockCount * 25,
    dailyQuestionsGoal: goalBlockCount * 10,
    historyDayCount: 28,
    accuracyPercent: pickInteger(mailbox, 62, 86),
    getBlockCount({ key, dayIndex, daysAgo }) {
      if (dayIndex % 7 === restDayIndex) {
        return 0;
      }
      return daysAgo === 0 ? pickInteger(key, 0, goalBlockCount) : goalBlockCount + pickInteger(key, 0, 2);
    },
  };
}

export const OVERDUE_STUDENT = defineStudent('zeynep.kaya', 'Zeynep Kaya', EA_TRACK, 4);

const INACTIVE_STUDENT: SeedStudent = {
  ...defineStudent('can.demir', 'Can Demir', SAY_TRACK, 4),
  getBlockCount: ({ key, daysAgo }) => (daysAgo < 4 ? 0 : pickInteger(key, 2, 5)),
};

const DECLINING_STUDENT: SeedStudent = {
  ...defineStudent('burak.celik', 'Burak Çelik', SAY_TRACK, 6),
  getBlockCount: ({ key, daysAgo }) => (daysAgo < 7 ? pickInteger(key, 1, 2) : pickInteger(key, 5, 7)),
};

/** The test coach's students besides `TEST_STUDENT`. */
export const OTHER_STUDENTS: SeedStudent[] = [
  INACTIVE_STUDENT,
  DECLINING_STUDENT,
  OVERDUE_STUDENT,
  defineStudent('ipek.sahin', 'İpek Şahin', SAY_TRACK, 6),
  defineStudent('mert.arslan', 'Mert Arslan', EA_TRACK, 5),
  defineStudent('defne.ozturk', 'Defne Öztürk', LGS_TRACK, 4),
  defineStudent('emin.karaosmanoglu', 'Muhammed Emin Karaosmanoğlu', SAY_TRACK, 5),
  defineStudent('selin.dogan', 'Selin Doğan', LANGUAGE_TRACK, 4),
  defineStudent('omer.yildiz', 'Ömer Yıldız', LGS_TRACK, 4),
  defineStudent('ece.gunes', 'Ece Güneş', { ...LGS_TRACK, examTrack: 'School' }, 4),
  defineStudent('kerem.isik', 'Kerem Işık', EA_TRACK, 4),
];
