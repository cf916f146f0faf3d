import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';

import { MockExamDetail } from '@/components/mock-exams/MockExamDetail';
import { MockExamRow } from '@/components/mock-exams/MockExamRow';
import { MockExamTrend } from '@/components/mock-exams/MockExamTrend';
import { TopicProgressList } from '@/components/subjects/TopicProgressList';
import { CardListView } from '@/components/ui/CardListView';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useLinkedStudentTasks } from '@/hooks/coach/useLinkedStudentTasks';
import { useTranslator } from '@/hooks/useTranslator';
import { toAssignment } from '@/lib/coach/assignments';
import { toStatsSource } from '@/lib/coach/student-sources';
import { listExamComparisons, type ExamComparison } from '@/lib/mock-exams/exam-results';
import type { CoachTask, LinkedStudentDetail } from '@/services/api/generated/types.gen';

import { AssignmentSheets } from './AssignmentSheets';
import { AssignTaskSheet } from './AssignTaskSheet';
import { AttentionCard } from './AttentionCard';
import { EmptySectionMessage } from './EmptySectionMessage';
import { LinkedStudentActions } from './LinkedStudentActions';
import { LinkedStudentHero } from './LinkedStudentHero';
import { LinkedStudentStats } from './LinkedStudentStats';
import { LinkedStudentTaskRow } from './LinkedStudentTaskRow';

const SECTIONS = ['stats', 'topics', 'exams', 'tasks'] as const;

type Section = (typeof SECTIONS)[number];
type SectionRow = CoachTask | (ExamComparison & { id: string });

type Props = { studentId: string; query: UseQueryResult<LinkedStudentDetail | null> };

/** All sections share one list, so that a section change keeps the scroll position. */
export function LinkedStudentView({ studentId, query }: Props): ReactElement {
  const { t } = useTranslator();
  const tasksQuery = useLinkedStudentTasks(studentId);
  const [section, setSection] = useState<Section>('stats');
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const [isAssigning, setIsAssigning] = useState(false);
  const student = query.data;
  const source = useMemo(() => student && toStatsSource(student), [student]);
  const exams = useMemo(
    () =>
      listExamComparisons(student?.mockExams ?? []).map((comparison) => ({ ...comparison, id: comparison.exam.id })),
    [student],
  );
  const tasks = tasksQuery.data ?? [];
  const rowsBySection: Record<Section, readonly SectionRow[]> = { stats: [], topics: [], exams, tasks };
  const openExam = exams.find(({ id }) => id === openRowId);
  const openTask = tasks.find(({ id }) => id === openRowId);
  const closeRow = (): void => setOpenRowId(null);

  function renderRow(row: SectionRow): ReactElement {
    const openRow = (): void => setOpenRowId(row.id);
    return 'exam' in row ? (
      <MockExamRow {...row} onPress={openRow} />
    ) : (
      <LinkedStudentTaskRow task={row} onPress={openRow} />
    );
  }

  return (
    <>
      <CardListView items={student ? rowsBySection[section] : []} renderRow={renderRow}>
        <QueryStatus query={query} skeletonCardHeights={[160, 76, 280]} />
        {student && source && (
          <>
            <LinkedStudentHero student={student} />
            <AttentionCard student={student} />
            <LinkedStudentActions linkId={student.linkId} onAssign={() => setIsAssigning(true)} />
            <SegmentedControl
              label={t('coach.detail.section')}
              options={SECTIONS.map((value) => ({ value, label: t(`coach.detail.sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {section === 'stats' && <LinkedStudentStats student={student} source={source} />}
            {section === 'topics' && <TopicProgressList catalog={source} totalsByTopicId={source.totalsByTopicId} />}
            {section === 'exams' && <MockExamTrend exams={student.mockExams} />}
            {section === 'exams' && exams.length === 0 && <EmptySectionMessage section="exams" />}
            {section === 'tasks' && !tasksQuery.data && (
              <QueryStatus query={tasksQuery} skeletonCardHeights={[76, 76]} />
            )}
            {section === 'tasks' && tasksQuery.data?.length === 0 && <EmptySectionMessage section="tasks" />}
          </>
        )}
      </CardListView>
      {student && openExam && (
        <Sheet title={student.displayName} onClose={closeRow}>
          <MockExamDetail {...openExam} />
        </Sheet>
      )}
      <AssignmentSheets assignment={openTask && toAssignment(openTask)} onClose={closeRow} />
      {isAssigning && <AssignTaskSheet initialStudentId={studentId} onClose={() => setIsAssigning(false)} />}
    </>
  );
}
