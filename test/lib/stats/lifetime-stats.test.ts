import { DailyTotals } from '@/lib/daily-totals';
import { getLifetimeStats, type StatsSource } from '@/lib/stats/lifetime-stats';
import { ZERO_TOTALS } from '@/lib/study-totals';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';

const EMPTY_SOURCE: StatsSource = {
  subjects: [TEST_SUBJECT],
  topics: [],
  history: { totalsByDate: new DailyTotals(), goalHistory: [buildRecord('goalRevisions')] },
  totalsByTopicId: new Map(),
  examTrack: 'YKS',
  today: '2027-01-08',
};

test('ranks topics that need work first, then by accuracy, and leaves out those without questions', () => {
  const totalsByTopicId = new Map([
    ['strong', { ...ZERO_TOTALS, solved: 100, correct: 90 }],
    ['one-wrong-answer', { ...ZERO_TOTALS, solved: 1, correct: 0 }],
    ['weak', { ...ZERO_TOTALS, solved: 100, correct: 50 }],
    ['no-questions', { ...ZERO_TOTALS, workSeconds: 600, sessionCount: 1 }],
  ]);
  const topics = [...totalsByTopicId.keys()].map((id) => buildRecord('topics', { id }));

  const { rankedTopics } = getLifetimeStats({ ...EMPTY_SOURCE, topics, totalsByTopicId });

  expect(rankedTopics.map(({ topic }) => topic.id)).toEqual(['weak', 'one-wrong-answer', 'strong']);
});

test('counts study days apart from goal days', () => {
  const totalsByDate = DailyTotals.fromEntries([
    ['2026-12-01', { ...ZERO_TOTALS, workSeconds: 3000, solved: 20 }],
    ['2027-01-07', { ...ZERO_TOTALS, solved: 5 }],
  ]);

  const stats = getLifetimeStats({ ...EMPTY_SOURCE, history: { ...EMPTY_SOURCE.history, totalsByDate } });

  expect(stats).toMatchObject({
    totals: { solved: 25 },
    studyDayCount: 2,
    goalDayCount: 1,
    currentStreak: 0,
    bestStreak: 1,
  });
});
