import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/press-button';
import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { getInstantMs } from '../../support/test-time';
import { getStoredEntries, getStoredSessions } from '../../support/timer-fixtures';

const TOPIC = buildRecord('topics', { name: 'Derivatives' });
const SESSION = buildRecord('focusSessions', { topicId: TOPIC.id, localDate: '2027-01-07', note: 'Chain rule' });
const ENTRY = buildRecord('questionEntries', { sessionId: SESSION.id, date: '2027-01-07', solved: 20, correct: 15 });

function renderHistory(focusSessions = [SESSION], questionEntries = [ENTRY]) {
  return renderApp('/student/history', {
    records: { subjects: [TEST_SUBJECT], topics: [TOPIC], focusSessions, questionEntries },
  });
}

test('shows a session under its day with its time, subject, topic, questions and note', async () => {
  await renderHistory();

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Chain rule/ })).toHaveTextContent(
    /8:35 – 0?9:00.*25 min.*Mathematics.*Derivatives.*20 questions · 75%.*Chain rule/,
  );
});

test('adds the questions of a session later', async () => {
  const { services } = await renderHistory([SESSION], []);

  fireEvent.press(await screen.findByText('Chain rule'));
  await pressButton('Add questions');
  fireEvent.changeText(await screen.findByLabelText('Solved'), '12');
  await pressButton('Save');

  expect(getStoredEntries(services)).toMatchObject([
    { sessionId: SESSION.id, topicId: TOPIC.id, date: '2027-01-07', solved: 12 },
  ]);
});

test('deletes a session with its questions, and Undo restores both', async () => {
  const { services } = await renderHistory();

  fireEvent.press(await screen.findByText('Chain rule'));
  await pressButton('Delete');
  expect([...getStoredSessions(services), ...getStoredEntries(services)]).toEqual([]);

  await pressButton('Undo');
  expect(await screen.findByText('20 questions · 75%')).toBeOnTheScreen();
});

test('adds time studied away from the phone', async () => {
  await renderHistory();

  await pressButton('Add study time');
  fireEvent.changeText(await screen.findByLabelText('Minutes'), '40');
  await pressButton('Finished at: 10:00');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(getInstantMs('09:45')));
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Added later/ })).toHaveTextContent(/9:05 – 0?9:45.*40 min/);
});
