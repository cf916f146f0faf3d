import { selectEntryCounts } from '@/services/questions/answer-counter';
import { countBlockAnswer, undoBlockAnswer } from '@/services/questions/block-counter';
import { countLiveAnswer } from '@/services/questions/live-counter';
import { selectRecords } from '@/services/storage/record-selectors';

import { buildRecord } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { DAY_MS, TEST_DATE } from '../../support/test-time';

const sessionId = buildRecord('focusSessions').id;
const fullEntry = buildRecord('questionEntries', { sessionId, solved: 500 });
const identity = { id: fullEntry.id, sessionId, subjectId: fullEntry.subjectId, topicId: null };

test('counts into the given entry, on the date of its first tap', async () => {
  const services = await createTestServices();

  countBlockAnswer(services, identity, 'correct');
  services.adapters.clock.advanceByMs(DAY_MS);
  countBlockAnswer(services, identity, 'blank');

  expect(selectRecords(services.store.getState(), 'questionEntries')).toMatchObject([
    { ...identity, date: TEST_DATE, solved: 2, correct: 1, blankCount: 1 },
  ]);
});

test('refuses an answer once the entry holds 500', async () => {
  const services = await createTestServices({ records: { questionEntries: [fullEntry] } });

  expect(countBlockAnswer(services, identity, 'correct')).toBe(false);
  expect(selectEntryCounts(services.store.getState(), identity.id).solved).toBe(500);
});

test('undo ignores later taps on the live counter', async () => {
  const services = await createTestServices();
  countBlockAnswer(services, identity, 'correct');
  countLiveAnswer(services, identity, 'wrong');

  undoBlockAnswer(services, identity.id);

  expect(selectRecords(services.store.getState(), 'questionEntries')).toMatchObject([{ sessionId: null, solved: 1 }]);
});

test('restarts from zero after the entry was deleted', async () => {
  const services = await createTestServices({ records: { questionEntries: [fullEntry] } });
  services.records.deleteRecords('questionEntries', [identity.id]);

  countBlockAnswer(services, identity, 'wrong');

  expect(selectEntryCounts(services.store.getState(), identity.id)).toEqual({ solved: 1, correct: 0, blankCount: 0 });
});
