import { deriveId } from '@/lib/ids';
import { shiftDate } from '@/lib/local-date';
import type { StudyActivity } from '@/lib/study-totals';
import type {
  CoachDashboard,
  CoachTask,
  CoachTaskPage,
  LinkedStudentDetail,
  StudentDay,
  StudentOverview,
} from '@/services/api/generated/types.gen';

import type { ApiResponses } from './fake-api';
import { buildRecord, TEST_SUBJECT } from './record-builders';
import type { TestServicesOptions } from './test-services';
import { HOUR_MS, TEST_DATE, TEST_START_MS } from './test-time';

const serverTime = new Date(TEST_START_MS).toISOString();
const hourAgo = new Date(TEST_START_MS - HOUR_MS).toISOString();

export const LINKED_STUDENT_ID = deriveId('Elif Yılmaz');
export const LINKED_STUDENT_PATH = `/coach/students/${LINKED_STUDENT_ID}`;

/** Returns the 14 days up to `today`, with the same minutes on each day of a 7-day period and 10 questions a day. */
export function buildRecentDays(previousDailyMinutes: number, dailyMinutes: number, today = TEST_DATE): StudentDay[] {
  return Array.from({ length: 14 }, (_, dayIndex) => ({
    date: shiftDate(today, dayIndex - 13),
    workSeconds: 60 * (dayIndex < 7 ? previousDailyMinutes : dailyMinutes),
    solved: 10,
    goalMet: false,
  }));
}

/** Returns a student who needs no attention. The id is derived from `displayName`. */
export function buildOverview({
  displayName = 'Elif Yılmaz',
  ...overrides
}: Partial<StudentOverview> = {}): StudentOverview {
  return {
    id: deriveId(displayName),
    displayName,
    examTrack: 'YKS',
    examField: 'SAY',
    examDate: null,
    linkId: deriveId(`link/${displayName}`),
    linkedAt: hourAgo,
    lastSyncedAt: hourAgo,
    today: TEST_DATE,
    recentDays: buildRecentDays(60, 60),
    streak: 2,
    lastSessionEndedAt: hourAgo,
    overdueTaskCount: 0,
    ...overrides,
  };
}

export function buildDashboard(students: StudentOverview[]): CoachDashboard {
  return { students, serverTime };
}

const GOAL_DAY_TOTALS = { workSeconds: 3000, sessionCount: 2, solved: 20, correct: 15, blankCount: 0 };

/** Returns a day in `TEST_SUBJECT` that meets the default goal exactly. */
export function buildActivity(date: string): StudyActivity {
  return { date, subjectId: TEST_SUBJECT.id, topicId: null, ...GOAL_DAY_TOTALS };
}

export function buildStudentDetail(overrides: Partial<LinkedStudentDetail> = {}): LinkedStudentDetail {
  return {
    ...buildOverview(),
    serverTime,
    goalRevisions: [buildRecord('goalRevisions')],
    subjects: [TEST_SUBJECT],
    topics: [],
    mockExams: [],
    totalsByDate: [{ key: TEST_DATE, ...GOAL_DAY_TOTALS }],
    totalsBySubject: [],
    totalsByTopic: [],
    ...overrides,
  };
}

/** Returns an open task that the signed-in coach assigned to `LINKED_STUDENT_ID`. */
export function buildCoachTask(overrides: Partial<CoachTask> = {}): CoachTask {
  return {
    ...buildRecord('tasks', { coachName: 'Deniz Kaya' }),
    studentId: LINKED_STUDENT_ID,
    studentName: 'Elif Yılmaz',
    subject: null,
    topic: null,
    status: 'open',
    doneAt: null,
    solvedCount: 0,
    ...overrides,
  };
}

export function buildTaskPage(tasks: CoachTask[]): CoachTaskPage {
  return { tasks, nextCursor: null, openCount: tasks.length, overdueCount: 0 };
}

/** Returns the `renderApp` options of an online coach with one student. `api` replaces single responses. */
export function buildCoachOptions(api: ApiResponses = {}): TestServicesOptions {
  return {
    profile: { role: 'coach' },
    api: {
      'GET /links': { links: [] },
      'GET /coach/dashboard': buildDashboard([buildOverview()]),
      'GET /coach/tasks': buildTaskPage([]),
      [`GET ${LINKED_STUDENT_PATH}`]: buildStudentDetail(),
      [`GET ${LINKED_STUDENT_PATH}/activities`]: { activities: [buildActivity(TEST_DATE)] },
      [`GET ${LINKED_STUDENT_PATH}/tasks`]: { tasks: [] },
      ...api,
    },
  };
}
