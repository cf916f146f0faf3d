import type { Language } from '@/lib/records';
import type { RecordChanges } from '@/services/api/generated/types.gen';
import type { ExportCollection } from '@/services/export/export-rows';
import { shareExport } from '@/services/export/share-export';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';

async function exportRecords(collection: ExportCollection, language: Language, records: RecordChanges) {
  const services = await createTestServices({ records: { subjects: [TEST_SUBJECT], ...records } });
  await shareExport(services, collection, language);
  const { lastFile } = services.adapters.sharing.state.getState();
  return { fileName: lastFile?.fileName, lines: lastFile?.content.slice(1).split('\r\n') };
}

test('exports sessions with local times and fractional minutes', async () => {
  const topic = buildRecord('topics', { name: 'Türev' });
  const session = buildRecord('focusSessions', { topicId: topic.id, workSeconds: 750, note: '=zor' });

  const file = await exportRecords('focusSessions', 'tr', { topics: [topic], focusSessions: [session] });

  expect(file).toEqual({
    fileName: 'tane-calismalar-2027-01-08.csv',
    lines: [
      'Tarih;Ders;Konu;Dakika;Başlangıç;Bitiş;Kayıt türü;Not',
      `2027-01-08;Mathematics;Türev;12,5;08:47;09:00;Pomodoro;"'=zor"`,
    ],
  });
});

test('exports entries oldest first, without the deleted ones', async () => {
  const questionEntries = [
    buildRecord('questionEntries', { date: '2027-01-08', solved: 20, correct: 16, blankCount: 1 }),
    buildRecord('questionEntries', { date: '2027-01-07', deletedAt: TEST_SUBJECT.createdAt }),
    buildRecord('questionEntries', { date: '2026-12-31', solved: 4, correct: 4 }),
  ];

  const { lines } = await exportRecords('questionEntries', 'en', { questionEntries });

  expect(lines).toEqual([
    'Date,Subject,Topic,Solved,Correct,Wrong,Blank',
    '2026-12-31,Mathematics,,4,4,0,0',
    '2027-01-08,Mathematics,,20,16,3,1',
  ]);
});

test('exports the name of a deleted subject', async () => {
  const subjects = [{ ...TEST_SUBJECT, deletedAt: TEST_SUBJECT.createdAt }];

  const { lines } = await exportRecords('questionEntries', 'en', {
    subjects,
    questionEntries: [buildRecord('questionEntries')],
  });

  expect(lines?.[1]).toContain(',Mathematics,');
});

test('exports one row per mock exam section, with the net of its exam type', async () => {
  const sections = [
    { sectionKey: 'lgs-turkish', solved: 20, correct: 17, blankCount: 2 },
    { sectionKey: 'lgs-math', solved: 20, correct: 2, blankCount: 9 },
  ];

  const { lines } = await exportRecords('mockExams', 'tr', {
    mockExams: [buildRecord('mockExams', { examType: 'LGS', title: 'Özdebir 2', sections })],
  });

  expect(lines?.slice(1)).toEqual([
    '2027-01-08;LGS;Özdebir 2;Türkçe;20;17;1;2;16,67',
    '2027-01-08;LGS;Özdebir 2;Matematik;20;2;9;9;-1',
  ]);
});

test('deletes the exported file on sign-out', async () => {
  const services = await createTestServices();
  await shareExport(services, 'focusSessions', 'en');

  await services.account.closeSession();

  expect(services.adapters.sharing.state.getState().lastFile).toBeNull();
});
