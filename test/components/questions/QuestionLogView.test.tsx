import { act, fireEvent, screen } from '@testing-library/react-native';

import { KeepAwake } from '@/components/timer/KeepAwake';

import { buildExam } from '../../support/exam-builders';
import { buildRecord, TEST_SUBJECT, type AccountOptions } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { DAY_MS } from '../../support/test-time';

const entry = buildRecord('questionEntries', { solved: 38, correct: 30 });

function renderLog({ records, ...options }: AccountOptions = {}) {
  return renderApp('/student/questions', { ...options, records: { subjects: [TEST_SUBJECT], ...records } });
}

test('taps update the buttons, the goal and the log', async () => {
  await renderLog();

  fireEvent.press(await screen.findByLabelText('Correct: 0'));
  fireEvent.press(screen.getByLabelText('Correct: 1'));
  fireEvent.press(screen.getByLabelText('Wrong: 0'));

  expect(screen.getByText('17 to go today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net: 1.75')).toBeOnTheScreen();
  expect(await screen.findByText('2 correct · 1 wrong')).toBeOnTheScreen();
});

test('undo of the only tap returns to the empty log', async () => {
  await renderLog();
  fireEvent.press(await screen.findByLabelText('Blank: 0'));

  fireEvent.press(screen.getByLabelText('Undo the last answer'));

  expect(screen.getByText('No questions yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo the last answer')).toBeDisabled();
});

test('the counter restarts at midnight', async () => {
  const { advanceTime } = await renderLog();
  fireEvent.press(await screen.findByLabelText('Correct: 0'));

  await advanceTime(DAY_MS);

  expect(screen.getByLabelText('Correct: 0')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('offers to add a subject when there is none', async () => {
  await renderLog({ records: { subjects: [] } });

  expect(await screen.findByText('Count as you solve')).toBeOnTheScreen();
});

test.each([
  [0, 'Solved today'],
  [38, 'Goal reached!'],
  [39, '1 to go today'],
])('38 questions against a goal of %d show "%s"', async (dailyQuestionsGoal, expectedText) => {
  await renderLog({ goal: { dailyQuestionsGoal }, records: { questionEntries: [entry] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the School track shows no net and no mock exams', async () => {
  await renderLog({ profile: { examTrack: 'School' }, records: { questionEntries: [entry] } });

  expect(await screen.findByText('38 questions · 79%')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^Net$|Mock exams/).length).toBe(0);
});

test('stored mock exams stay reachable on the School track', async () => {
  await renderLog({ profile: { examTrack: 'School' }, records: { mockExams: [buildExam({ 'tyt-math': [30, 8] })] } });

  fireEvent.press(await screen.findByText('Mock exams'));

  expect(await screen.findByText('28 net')).toBeOnTheScreen();
});

test('the subject filter narrows the totals of a day', async () => {
  const physics = buildRecord('subjects', { name: 'Physics', order: 1 });
  const physicsEntry = buildRecord('questionEntries', { subjectId: physics.id, solved: 10, correct: 6 });
  await renderLog({ records: { subjects: [TEST_SUBJECT, physics], questionEntries: [entry, physicsEntry] } });

  fireEvent.press(await screen.findByLabelText('Physics'));

  expect(await screen.findByText('10 questions · 5 net · 60%')).toBeOnTheScreen();
});

test('a row shows the subject of its topic and its net', async () => {
  const topic = buildRecord('topics', { name: 'Probability' });

  await renderLog({ records: { topics: [topic], questionEntries: [{ ...entry, topicId: topic.id }] } });

  expect(await screen.findByText(`${TEST_SUBJECT.name} 30 correct · 8 wrong`)).toBeOnTheScreen();
  expect(screen.getByText('28 net')).toBeOnTheScreen();
});

test.each([
  [9, 1],
  [11, 0],
])('%d minutes after a tap the counter holds %d wake locks', async (idleMinutes, expectedLockCount) => {
  await renderLog();
  fireEvent.press(await screen.findByLabelText('Correct: 0'));

  await act(async () => jest.advanceTimersByTime(idleMinutes * 60_000));

  expect(screen.UNSAFE_queryAllByType(KeepAwake).length).toBe(expectedLockCount);
});
