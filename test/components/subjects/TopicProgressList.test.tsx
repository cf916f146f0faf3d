import { fireEvent, render, screen } from '@testing-library/react-native';

import { TopicProgressList } from '@/components/subjects/TopicProgressList';
import { ZERO_TOTALS } from '@/lib/study-totals';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';

const limits = buildRecord('topics', { name: 'Limits', status: 'done' });
const probability = buildRecord('topics', { name: 'Probability', order: 1 });

function renderList() {
  const totalsByTopicId = new Map([[probability.id, { ...ZERO_TOTALS, solved: 50, correct: 24 }]]);
  render(
    <TopicProgressList
      catalog={{ subjects: [TEST_SUBJECT], topics: [limits, probability] }}
      totalsByTopicId={totalsByTopicId}
    />,
  );
}

test('expands a subject to its topics from plain data alone', async () => {
  renderList();

  fireEvent.press(await screen.findByText('Mathematics'));

  expect(await screen.findByText('Limits')).toBeOnTheScreen();
  expect(screen.getByText('48%')).toBeOnTheScreen();
});

test('a filter shows the matching topics without expanding', async () => {
  renderList();

  fireEvent.press(await screen.findByRole('radio', { name: 'Needs work' }));

  expect(await screen.findByText('Probability')).toBeOnTheScreen();
  expect(screen.queryAllByText('Limits')).toHaveLength(0);
});
