import type { ExamTrack, MockExam, Profile } from '@/lib/records';

export type ExamType = MockExam['examType'];

export type ExamSection = MockExam['sections'][number];

type ExamField = Profile['examField'];

/** Every test in booklet order. `sectionKey` is part of the stored format; `name` selects its label. */
export const EXAM_TESTS = [
  { examType: 'TYT', sectionKey: 'tyt-turkish', name: 'turkish', questionCount: 40 },
  { examType: 'TYT', sectionKey: 'tyt-social', name: 'social', questionCount: 20 },
  { examType: 'TYT', sectionKey: 'tyt-math', name: 'basicMath', questionCount: 40 },
  { examType: 'TYT', sectionKey: 'tyt-science', name: 'science', questionCount: 20 },
  { examType: 'AYT', sectionKey: 'ayt-literature-social-1', name: 'literatureSocial1', questionCount: 40 },
  { examType: 'AYT', sectionKey: 'ayt-social-2', name: 'social2', questionCount: 40 },
  { examType: 'AYT', sectionKey: 'ayt-math', name: 'math', questionCount: 40 },
  { examType: 'AYT', sectionKey: 'ayt-science', name: 'science', questionCount: 40 },
  { examType: 'YDT', sectionKey: 'ydt-language', name: 'language', questionCount: 80 },
  { examType: 'LGS', sectionKey: 'lgs-turkish', name: 'turkish', questionCount: 20 },
  { examType: 'LGS', sectionKey: 'lgs-history', name: 'history', questionCount: 10 },
  { examType: 'LGS', sectionKey: 'lgs-religion', name: 'religion', questionCount: 10 },
  { examType: 'LGS', sectionKey: 'lgs-language', name: 'language', questionCount: 10 },
  { examType: 'LGS', sectionKey: 'lgs-math', name: 'math', questionCount: 20 },
  { examType: 'LGS', sectionKey: 'lgs-science', name: 'science', questionCount: 20 },
] as const;

export type ExamTest = {
  sectionKey: string;
  name: (typeof EXAM_TESTS)[number]['name'] | 'unknown';
  questionCount: number;
};

const AYT_SECTION_KEYS: Partial<Record<NonNullable<ExamField>, readonly string[]>> = {
  SAY: ['ayt-math', 'ayt-science'],
  EA: ['ayt-literature-social-1', 'ayt-math'],
  SOZ: ['ayt-literature-social-1', 'ayt-social-2'],
};

export const EXAM_TYPES_BY_TRACK: Record<ExamTrack, readonly ExamType[]> = {
  YKS: ['TYT', 'AYT', 'YDT'],
  LGS: ['LGS'],
  School: [],
  General: [],
};

/** `sectionKey` is free text in the API; an unknown test has as many questions as its stored section. */
export function getExamTest({ sectionKey, solved }: ExamSection): ExamTest {
  return (
    EXAM_TESTS.find((test) => test.sectionKey === sectionKey) ?? { sectionKey, name: 'unknown', questionCount: solved }
  );
}

/**
 * Returns the tests that a student of `examField` takes; without an AYT field, that is all four AYT tests.
 * The tests of `storedSections` are always included, so that an edit after a change of field loses none.
 */
export function listExamTests(
  examType: ExamType,
  examField: ExamField,
  storedSections: readonly ExamSection[] = [],
): ExamTest[] {
  const fieldKeys = examType === 'AYT' && examField !== null ? AYT_SECTION_KEYS[examField] : undefined;
  const tests = EXAM_TESTS.filter(
    (test) => test.examType === examType && (fieldKeys?.includes(test.sectionKey) ?? true),
  );
  const otherSections = storedSections.filter(
    ({ sectionKey }) => !tests.some((test) => test.sectionKey === sectionKey),
  );
  return [...tests, ...otherSections.map(getExamTest)];
}
