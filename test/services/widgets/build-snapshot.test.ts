import {
  findEntryAt,
  formatCountdownAt,
  formatEntryLabel,
  formatMetric,
  getGoalRatio,
} from '@/lib/widgets/snapshot-content';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { countLiveAnswer } from '@/services/questions/live-counter';
import { setLastTarget } from '@/services/study/last-target';
import { dispatchTimerCommand, startFocusBlock } from '@/services/timer/timer-actions';
import { buildWidgetSnapshot } from '@/services/widgets/build-snapshot';
import { getWidgetSource } from '@/services/widgets/widget-source';

import { buildGoalDays, buildRecord, TEST_ACCOUNT_ID, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, launchServices } from '../../support/test-services';
import { getInstantMs, TEST_DATE } from '../../support/test-time';
import { createTestSnapshot } from '../../support/widget-snapshots';

const subjects = [TEST_SUBJECT];

function getEntry(snapshot: WidgetSnapshot, time = '10:00', date = TEST_DATE) {
  const entry = findEntryAt(snapshot, getInstantMs(time, date));
  if (!entry) throw new Error('snapshot.entries is empty');
  return entry;
}

describe('while the app stays closed', () => {
  test.each([
    ['2027-01-11', '23:59', '50 of 50 minutes, 20 of 20 questions, 5-day streak, Goal reached!'],
    ['2027-01-12', '00:00', '0 of 50 minutes, 0 of 20 questions, 5-day streak'],
    ['2027-01-13', '00:00', '0 of 50 minutes, 0 of 20 questions, 0-day streak'],
    ['2027-03-01', '12:00', '0 of 50 minutes, 0 of 20 questions, 0-day streak'],
  ])('Monday’s snapshot shows on %s at %s: %s', async (date, time, expectedLabel) => {
    const records = buildGoalDays(['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11']);
    const services = await createTestServices({ records });
    services.adapters.clock.setNowMs(getInstantMs('21:00', '2027-01-11'));

    const snapshot = buildWidgetSnapshot(getWidgetSource(services));

    expect(formatEntryLabel(getEntry(snapshot, time, date))).toBe(expectedLabel);
  });

  test.each([
    ['2027-01-08', '162 days to YKS'],
    ['2027-02-08', '131 days to YKS'],
    ['2027-06-18', '1 day to YKS'],
    ['2027-06-19', 'Exam day. Good luck!'],
    ['2027-06-20', null],
  ])('the countdown on %s is %p', async (date, expectedText) => {
    const snapshot = await createTestSnapshot({ profile: { examDate: '2027-06-19' } });

    expect(formatCountdownAt(snapshot, getInstantMs('23:30', date))).toBe(expectedText);
  });

  test.each([
    ['23:59', '2027-01-08', 50],
    ['00:14', '2027-01-09', 0],
    ['00:15', '2027-01-09', 25],
    ['00:00', '2027-01-10', 0],
  ])(
    'with 50 minutes stored and a block running until 00:15, %s on %s shows %i',
    async (time, date, expectedMinutes) => {
      const services = await createTestServices({ records: buildGoalDays([TEST_DATE]) });
      services.adapters.clock.setNowMs(getInstantMs('23:50'));
      startFocusBlock(services);

      const snapshot = buildWidgetSnapshot(getWidgetSource(services));

      expect(getEntry(snapshot, time, date).minutes.value).toBe(expectedMinutes);
    },
  );

  test('a streak that a block starts after midnight still ends two midnights later', async () => {
    const goal = { dailyMinutesGoal: 25, dailyQuestionsGoal: 0 };
    const services = await createTestServices({ goal, records: { subjects } });
    services.adapters.clock.setNowMs(getInstantMs('23:50'));
    startFocusBlock(services);

    const { entries } = buildWidgetSnapshot(getWidgetSource(services));

    expect(entries.map(({ streak }) => streak.dayCount)).toEqual([0, 0, 1, 1, 0]);
  });

  test('a paused block adds no minutes', async () => {
    const services = await createTestServices({ records: { subjects } });
    startFocusBlock(services);
    dispatchTimerCommand(services, { type: 'pause' });

    expect(getEntry(buildWidgetSnapshot(getWidgetSource(services)), '11:00').minutes.value).toBe(0);
  });

  test('taps that complete the goal extend the streak today and keep it tomorrow', async () => {
    const records = buildGoalDays(['2027-01-07']);
    records.focusSessions.push(buildRecord('focusSessions', { workSeconds: 3000 }));
    records.questionEntries.push(buildRecord('questionEntries', { solved: 17 }));

    const { tapsToGoal, entries } = await createTestSnapshot({ records });

    expect(tapsToGoal).toBe(3);
    expect(entries.map(({ streak }) => streak.dayCount)).toEqual([1, 0, 0]);
    expect(entries.map(({ streakAfterTaps }) => streakAfterTaps.dayCount)).toEqual([2, 2, 0]);
  });

  test('taps alone do not meet a goal whose minutes are missing', async () => {
    expect(getEntry(await createTestSnapshot()).streakAfterTaps).toMatchObject({ dayCount: 0, isGoalMet: false });
  });
});

test.each([
  [20, '5 / 20 questions', 0.375],
  [0, '5 solved', 0.5],
  [1000, '5 / 1000 questions', 0.2525],
])('a question goal of %i reads "%s" and fills %d of the goal ring', async (dailyQuestionsGoal, text, ratio) => {
  const records = {
    focusSessions: [buildRecord('focusSessions', { workSeconds: 1500 })],
    questionEntries: [buildRecord('questionEntries', { solved: 5 })],
  };

  const entry = getEntry(await createTestSnapshot({ goal: { dailyQuestionsGoal }, records }));

  expect(formatMetric(entry.questions)).toBe(text);
  expect(getGoalRatio(entry)).toBeCloseTo(ratio, 4);
});

test('uses the profile’s language and theme', async () => {
  const snapshot = await createTestSnapshot({ profile: { language: 'tr', theme: 'neon' } });

  expect(snapshot).toMatchObject({ palette: { isDark: true }, labels: { correct: 'Doğru' } });
  expect(formatMetric(getEntry(snapshot).minutes)).toBe('0 / 50 dk');
});

test('has no countdown for a track without an exam date', async () => {
  expect((await createTestSnapshot({ profile: { examTrack: 'General' } })).countdown).toBeNull();
});

test('the counter shows the last target with the counts of the app’s counter', async () => {
  const topic = buildRecord('topics');
  const target = { subjectId: TEST_SUBJECT.id, topicId: topic.id };
  const services = await createTestServices({ records: { subjects, topics: [topic] } });
  setLastTarget(services.store, target);
  countLiveAnswer(services, target, 'wrong');

  const { counter, entries } = buildWidgetSnapshot(getWidgetSource(services));

  expect(counter).toMatchObject({
    title: 'Mathematics · Derivatives',
    target: { accountId: TEST_ACCOUNT_ID, ...target },
  });
  expect(entries.map(({ wrongCount }) => wrongCount)).toEqual([1, 0, 0]);
});

test('the counter asks for a subject while there is none', async () => {
  expect(await createTestSnapshot()).toMatchObject({ counter: null, message: { title: 'Add a subject' } });
});

test.each([
  ['Your students', { profile: { role: 'coach' } }],
  ['Let’s get started', { profile: null }],
  ['Set a daily goal', { goal: null }],
] as const)('shows "%s" and no study data for %j', async (title, options) => {
  const snapshot = await createTestSnapshot({ ...options, records: buildGoalDays([TEST_DATE]) });

  expect(snapshot).toMatchObject({ message: { title }, entries: [], counter: null, countdown: null });
});

test('asks for a sign-in while signed out', async () => {
  const snapshot = buildWidgetSnapshot(getWidgetSource(await launchServices()));

  expect(snapshot).toMatchObject({ message: { title: 'Sign in to Tane' }, entries: [], links: { home: null } });
});
