import { listExamGroups } from '@/lib/coach/exam-groups';

import { buildOverview } from '../../support/coach-builders';

test('omits the track that every student shares', () => {
  const students = [buildOverview({ examField: 'SAY' }), buildOverview({ examField: 'EA' })];

  expect(listExamGroups(students)).toMatchObject([{ examField: 'SAY' }, { examField: 'EA' }]);
});

test('ignores the field of a student who left the YKS track', () => {
  const students = [buildOverview({ examField: null }), buildOverview({ examTrack: 'LGS', examField: 'SAY' })];

  expect(listExamGroups(students)).toMatchObject([
    { examTrack: 'YKS', examField: null },
    { examTrack: 'LGS', examField: null },
  ]);
});
