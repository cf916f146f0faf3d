import type { StudentOverview } from '@/services/api/generated/types.gen';

export type ExamChoice = Pick<StudentOverview, 'examTrack' | 'examField'>;

type ExamGroup = ExamChoice & { students: readonly StudentOverview[] };

/** A null `examField` matches every field of the track. */
const EXAM_CHOICES: readonly ExamChoice[] = [
  { examTrack: 'YKS', examField: null },
  { examTrack: 'LGS', examField: null },
  { examTrack: 'YKS', examField: 'SAY' },
  { examTrack: 'YKS', examField: 'EA' },
  { examTrack: 'YKS', examField: 'SOZ' },
  { examTrack: 'YKS', examField: 'DIL' },
  { examTrack: 'School', examField: null },
  { examTrack: 'General', examField: null },
];

/** Returns the exam tracks and YKS fields that hold some of `students`, but not all. */
export function listExamGroups(students: readonly StudentOverview[]): ExamGroup[] {
  return EXAM_CHOICES.map(({ examTrack, examField }) => ({
    examTrack,
    examField,
    students: students.filter(
      (student) => student.examTrack === examTrack && (examField === null || student.examField === examField),
    ),
  })).filter((group) => group.students.length > 0 && group.students.length < students.length);
}
