import type { AnswerOutcome } from '@/lib/question-counts';
import type { StudyTarget } from '@/lib/records';
import { countLiveAnswer, countWidgetTap, undoLiveAnswer } from '@/services/questions/live-counter';
import { selectRecords } from '@/services/storage/record-selectors';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, restartServices, type TestServices } from '../../support/test-services';
import { DAY_MS, getInstantMs, MINUTE_MS, TEST_DATE, TEST_START_MS } from '../../support/test-time';

const subjectId = TEST_SUBJECT.id;
const topicId = buildRecord('topics').id;
const otherTopicId = buildRecord('topics').id;
const target = { subjectId, topicId };
const laterTimestamp = new Date(TEST_START_MS + MINUTE_MS).toISOString();

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function countAnswers(outcomes: AnswerOutcome[], answerTarget: StudyTarget = target) {
  for (const outcome of outcomes) countLiveAnswer(services, answerTarget, outcome);
}

function listEntries() {
  return selectRecords(services.store.getState(), 'questionEntries');
}

/** Stores `changes` to every entry, as a sync response does. */
function pullEntryChanges(changes: object) {
  const rows = listEntries().map((entry) => ({ record: { ...entry, ...changes }, syncStatus: 'synced' as const }));
  services.store.putRows('questionEntries', rows);
}

describe('countLiveAnswer', () => {
  test('accumulates taps in one entry', () => {
    countAnswers(['correct', 'correct', 'wrong', 'blank']);

    expect(listEntries()).toMatchObject([{ ...target, date: TEST_DATE, solved: 4, correct: 2, blankCount: 1 }]);
  });

  test('stores all of 300 taps that arrive before the first write ends', async () => {
    countAnswers(Array(300).fill('correct'));

    services = await restartServices(services);

    expect(listEntries()).toMatchObject([{ solved: 300, correct: 300 }]);
  });

  test('continues the entry after a restart', async () => {
    countAnswers(['correct']);
    services = await restartServices(services);

    countAnswers(['wrong']);

    expect(listEntries()).toMatchObject([{ solved: 2 }]);
  });

  test('continues the entry after a sync returns it unchanged', () => {
    countAnswers(['correct']);
    pullEntryChanges({});

    countAnswers(['wrong']);

    expect(listEntries()).toMatchObject([{ solved: 2 }]);
  });

  test('starts a new entry after 500 questions', () => {
    countAnswers(Array(502).fill('wrong'));

    expect(listEntries()).toMatchObject([{ solved: 500 }, { solved: 2 }]);
  });

  test('starts a new entry on a new day', () => {
    countAnswers(['correct']);
    services.adapters.clock.advanceByMs(DAY_MS);

    countAnswers(['correct']);

    expect(listEntries()).toMatchObject([{ date: '2027-01-08' }, { date: '2027-01-09' }]);
  });

  test('starts a new entry for another topic', () => {
    countAnswers(['correct']);

    countAnswers(['correct'], { subjectId, topicId: otherTopicId });

    expect(listEntries()).toMatchObject([{ topicId }, { topicId: otherTopicId }]);
  });

  test.each([
    ['edited', { solved: 10 }, [10, 1]],
    ['deleted', { deletedAt: laterTimestamp }, [1]],
  ])('starts a new entry after another device %s the active one', (_action, changes, expectedSolvedCounts) => {
    countAnswers(['correct', 'correct']);
    pullEntryChanges({ ...changes, updatedAt: laterTimestamp });

    countAnswers(['correct']);

    expect(listEntries().map(({ solved }) => solved)).toEqual(expectedSolvedCounts);
  });

  test.each([
    ['its topic', [1, 2], { subjectId, topicId }],
    ['its subject', [1, 2], { subjectId, topicId: null }],
    ['another topic', [3], { subjectId, topicId: otherTopicId }],
    ['40 questions in any subject', [1, 2], { subjectId: null, topicId: null, targetQuestionCount: 40 }],
    ['no subject', [3], { subjectId: null, topicId: null }],
  ])('a new task for %s gives entries of %j questions', (_name, expectedSolvedCounts, taskTarget) => {
    countAnswers(['correct']);
    services.adapters.clock.advanceByMs(MINUTE_MS);
    services.records.createRecord('tasks', buildRecord('tasks', taskTarget));

    countAnswers(['correct', 'correct']);

    expect(listEntries().map(({ solved }) => solved)).toEqual(expectedSolvedCounts);
  });
});

describe('undoLiveAnswer', () => {
  test('removes answers in reverse order', () => {
    countAnswers(['blank', 'wrong', 'correct']);

    undoLiveAnswer(services);
    undoLiveAnswer(services);

    expect(listEntries()).toMatchObject([{ solved: 1, correct: 0, blankCount: 1 }]);
  });

  test('deletes the entry with its only answer', () => {
    countAnswers(['wrong']);

    undoLiveAnswer(services);

    expect(listEntries()).toEqual([]);
  });

  test('leaves an edited entry unchanged', () => {
    countAnswers(['correct']);
    pullEntryChanges({ solved: 10, updatedAt: laterTimestamp });

    undoLiveAnswer(services);

    expect(listEntries()).toMatchObject([{ solved: 10, correct: 1 }]);
  });
});

describe('countWidgetTap', () => {
  const tap = { sequence: 1, outcome: 'correct', target, tappedAtMs: TEST_START_MS } as const;

  test('counts each tap on the day it was made', () => {
    countWidgetTap(services, { ...tap, tappedAtMs: getInstantMs('23:59', '2027-01-07') });
    countWidgetTap(services, { ...tap, sequence: 2, tappedAtMs: getInstantMs('00:00') });

    expect(listEntries()).toMatchObject([{ date: '2027-01-07' }, { date: '2027-01-08' }]);
  });

  test('shares the active entry with the live counter', () => {
    countAnswers(['wrong']);

    countWidgetTap(services, tap);

    expect(listEntries()).toMatchObject([{ solved: 2, correct: 1 }]);
  });

  test('skips a sequence that was counted before a restart', async () => {
    countWidgetTap(services, tap);
    countAnswers(['wrong']);
    services = await restartServices(services);

    countWidgetTap(services, tap);

    expect(listEntries()).toMatchObject([{ solved: 2, correct: 1 }]);
  });

  test('skips a sequence whose answer was undone', () => {
    countWidgetTap(services, tap);
    undoLiveAnswer(services);

    countWidgetTap(services, tap);

    expect(listEntries()).toEqual([]);
  });
});
