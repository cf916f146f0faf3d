import type { RecordOf } from '../../src/features/records/schemas.js';
import { countDaysBetween, shiftDate } from '../../src/lib/dates.js';
import { buildRecordBase, getLocalInstant, pickInteger, type SeedScope } from './seed-values.js';
import type { SeedStudent } from './students.js';

type MockExam = RecordOf<'mockExams'>;

type ExamSeries = {
  examType: MockExam['examType'];
  isTakenBy: (student: SeedStudent) => boolean;
  firstDayIndex: number;
  intervalDays: number;
  questionCounts: Record<string, number>;
};

/** The rise in the share of correct answers from the first day of the history to the last. */
const IMPROVEMENT_PERCENT = 20;

const EXAM_SERIES: ExamSeries[] = [
  {
    examType: 'TYT',
    isTakenBy: (student) => student.examTrack === 'YKS',
    firstDayIndex: 3,
    intervalDays: 11,
    questionCounts: { turkish: 40, social: 20, math: 40, science: 20 },
  },
  {
    examType: 'AYT',
    isTakenBy: (student) => student.examField === 'SAY',
    firstDayIndex: 6,
    intervalDays: 14,
    questionCounts: { math: 40, science: 40 },
  },
  {
    examType: 'LGS',
    isTakenBy: (student) => student.examTrack === 'LGS',
    firstDayIndex: 2,
    intervalDays: 9,
    questionCounts: { turkish: 20, history: 10, religion: 10, language: 10, math: 20, science: 20 },
  },
];

function buildSections(
  key: string,
  { examType, questionCounts }: ExamSeries,
  correctPercent: number,
): MockExam['sections'] {
  return Object.entries(questionCounts).map(([sectionName, solved]) => {
    const sectionKey = `${examType.toLowerCase()}-${sectionName}`;
    const correct = Math.round((solved * (correctPercent + pickInteger(key + sectionKey, -6, 6))) / 100);
    return { sectionKey, solved, correct, blankCount: Math.floor((solved - correct) / 2) };
  });
}

/** Returns the exams before today, with results that rise to `student.accuracyPercent`. */
export function buildMockExams(student: SeedStudent, scope: SeedScope): MockExam[] {
  const pastDayCount = countDaysBetween(scope.startDate, scope.today);
  return EXAM_SERIES.filter((series) => series.isTakenBy(student)).flatMap((series) => {
    const { examType, firstDayIndex, intervalDays } = series;
    return Array.from({ length: Math.ceil((pastDayCount - firstDayIndex) / intervalDays) }, (_, examIndex) => {
      const dayIndex = firstDayIndex + examIndex * intervalDays;
      const date = shiftDate(scope.startDate, dayIndex);
      const key = `exam:${scope.email}:${examType}:${examIndex}`;
      const remainingShare = Math.max(0, 1 - dayIndex / student.historyDayCount);
      return {
        ...buildRecordBase(key, getLocalInstant(scope, date, 13).toISOString()),
        examType,
        title: `${examType} Genel Deneme ${examIndex + 1}`,
        date,
        sections: buildSections(key, series, student.accuracyPercent - IMPROVEMENT_PERCENT * remainingShare),
      };
    });
  });
}
