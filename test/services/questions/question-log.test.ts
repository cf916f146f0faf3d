import fc from 'fast-check';

import { shiftDate } from '@/lib/local-date';
import { compareNewestFirst } from '@/lib/questions/record-order';
import type { RecordChanges } from '@/services/api/generated/types.gen';
import { readQuestionLog } from '@/services/questions/question-log';

import { buildExam } from '../../support/exam-builders';
import { buildRecord } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { TEST_DATE } from '../../support/test-time';

async function readLog(records: RecordChanges, query: { subjectId?: string; dayCount?: number } = {}) {
  const { store } = await createTestServices({ records });
  return readQuestionLog(store.getState().tables, { subjectId: null, dayCount: 14, ...query });
}

test('the total of a day includes its mock exams and excludes deleted entries', async () => {
  const questionEntries = [
    buildRecord('questionEntries', { solved: 20, correct: 15 }),
    buildRecord('questionEntries', { solved: 99, deletedAt: '2027-01-08T06:30:00.000Z' }),
  ];

  const { items } = await readLog({ questionEntries, mockExams: [buildExam({ 'tyt-math': [30, 8] })] });

  expect(items).toMatchObject([
    { kind: 'day', date: TEST_DATE, totals: { solved: 60, correct: 45, blankCount: 2 } },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

test('a subject filter leaves out other subjects and mock exams', async () => {
  const subjectId = buildRecord('subjects').id;
  const entry = buildRecord('questionEntries', { subjectId, solved: 7 });
  const records = { questionEntries: [entry, buildRecord('questionEntries')], mockExams: [buildRecord('mockExams')] };

  const { items } = await readLog(records, { subjectId });

  expect(items).toMatchObject([{ totals: { solved: 7 } }, { record: entry }]);
});

test('a page equals the newest days of the fully sorted log, however entries were backdated', async () => {
  const pastDate = fc.integer({ min: -120, max: 0 }).map((dayCount) => shiftDate(TEST_DATE, dayCount));
  const entry = fc
    .tuple(pastDate, pastDate)
    .map(([date, creationDate]) =>
      buildRecord('questionEntries', { date, createdAt: `${creationDate}T06:00:00.000Z` }),
    );

  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { maxLength: 60, size: 'max' }),
      fc.integer({ min: 1, max: 20 }),
      async (questionEntries, dayCount) => {
        const sortedEntries = [...questionEntries].sort(compareNewestFirst);
        const dates = [...new Set(sortedEntries.map(({ date }) => date))];

        const { items, hasOlderDays } = await readLog({ questionEntries }, { dayCount });

        const records = items.filter((item) => item.kind === 'record').map(({ record }) => record);
        expect(records).toEqual(sortedEntries.filter(({ date }) => dates.indexOf(date) < dayCount));
        expect(hasOlderDays).toBe(dates.length > dayCount);
      },
    ),
    { seed: 1 },
  );
});
