import assert from 'node:assert';

import { getActiveBlock, INITIAL_TIMER_STATE } from '@/lib/timer/timer-state';
import { updateSessionEntries } from '@/services/history/session-actions';
import { selectSessionCounts } from '@/services/history/session-selectors';
import { createSubject } from '@/services/study/subject-actions';
import { countAnswerInBlock, submitBlockLog } from '@/services/timer/block-questions';
import { changeTimerTarget, discardBlock } from '@/services/timer/timer-actions';
import { TIMER_STATE } from '@/services/timer/timer-selectors';

import { restartServices } from '../../support/test-services';
import { advanceMinutes, getStoredEntries, getStoredSessions, startTestBlock } from '../../support/timer-fixtures';

async function startCountedBlock(startTime?: string) {
  const services = await startTestBlock(startTime);
  const block = getActiveBlock(services.store.getValue(TIMER_STATE));
  assert(block);
  countAnswerInBlock(services, block, 'correct');
  countAnswerInBlock(services, block, 'wrong');
  return { services, block };
}

test('the counts of a running block survive a restart', async () => {
  const { services, block } = await startCountedBlock();

  const { store } = await restartServices(services);

  expect(selectSessionCounts(store.getState(), block.sessionId)).toEqual({ solved: 2, correct: 1, blankCount: 0 });
});

test('each question of a block that runs past midnight counts on the day of its tap', async () => {
  const { services, block } = await startCountedBlock('23:50');

  advanceMinutes(services, 15);
  countAnswerInBlock(services, block, 'blank');

  expect(getStoredEntries(services)).toMatchObject([
    { date: '2027-01-08', solved: 2 },
    { date: '2027-01-09', solved: 1 },
  ]);
});

test.each([
  {
    solved: 10,
    expectedEntries: [
      { date: '2027-01-08', solved: 2 },
      { date: '2027-01-09', solved: 8 },
    ],
  },
  { solved: 1, expectedEntries: [{ date: '2027-01-08', solved: 1, correct: 1 }] },
])(
  'a total of $solved saved after midnight leaves on the first day what still fits',
  async ({ solved, expectedEntries }) => {
    const { services } = await startCountedBlock('23:50');
    advanceMinutes(services, 25);
    const [session] = getStoredSessions(services);
    assert(session);

    submitBlockLog(services, session, { solved, correct: 1, blankCount: 0 });

    expect(getStoredEntries(services)).toMatchObject(expectedEntries);
  },
);

test('refuses the 501st question of a block, also on the next day', async () => {
  const { services, block } = await startCountedBlock('23:50');
  updateSessionEntries(services, block.sessionId, { solved: 500 });
  advanceMinutes(services, 15);

  expect(countAnswerInBlock(services, block, 'correct')).toBe(false);
  expect(getStoredEntries(services)).toMatchObject([{ solved: 500 }]);
});

test('a subject change moves the whole block with its questions', async () => {
  const { services } = await startCountedBlock();
  const subjectId = createSubject(services, 'Physics');
  advanceMinutes(services, 10);

  changeTimerTarget(services, { subjectId, topicId: null });
  advanceMinutes(services, 15);

  expect(getStoredSessions(services)).toMatchObject([{ subjectId, workSeconds: 1500 }]);
  expect(getStoredEntries(services)).toMatchObject([{ subjectId, solved: 2 }]);
});

test('discarding a block drops its time and its questions', async () => {
  const { services, block } = await startCountedBlock();
  advanceMinutes(services, 10);

  discardBlock(services, block.sessionId);

  expect([...getStoredSessions(services), ...getStoredEntries(services)]).toEqual([]);
  expect(services.store.getValue(TIMER_STATE)).toEqual(INITIAL_TIMER_STATE);
});

test('a block that ended while the stop dialog was open is not discarded', async () => {
  const { services, block } = await startCountedBlock();
  advanceMinutes(services, 25);

  discardBlock(services, block.sessionId);

  expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 1500 }]);
});
