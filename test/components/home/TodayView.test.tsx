import { fireEvent, screen } from '@testing-library/react-native';

import { selectSubjects } from '@/services/storage/record-selectors';
import { selectActivePhase } from '@/services/timer/timer-selectors';

import { pressButton } from '../../support/press-button';
import { buildGoalDays, buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { DAY_MS, TEST_DATE } from '../../support/test-time';

test('adds the first subject from the sheet on Today', async () => {
  const { services } = await renderApp('/student/today');

  fireEvent.press(await screen.findByRole('button', { name: 'Add a subject' }));
  fireEvent.changeText(await screen.findByLabelText('Search or add a subject'), 'Physics');
  fireEvent.press(await screen.findByText('Add subject “Physics”'));

  expect(await screen.findByRole('button', { name: 'Start focus' })).toBeOnTheScreen();
  expect(selectSubjects(services.store.getState())).toMatchObject([{ name: 'Physics' }]);
});

test('a student with no subject can open the starter list', async () => {
  const { getPathname } = await renderApp('/student/today');

  await pressButton('Starter list');

  expect(getPathname()).toBe('/student/starter-list');
});

test('a student with no goal is invited to set one', async () => {
  await renderApp('/student/today', { goal: null });

  expect(await screen.findByRole('button', { name: 'Set a goal' })).toBeOnTheScreen();
});

test('a block starts on the subject that was picked on Today', async () => {
  const physics = buildRecord('subjects', { name: 'Physics', order: 1 });
  const { services } = await renderApp('/student/today', { records: { subjects: [TEST_SUBJECT, physics] } });
  await pressButton('Mathematics, change');
  fireEvent.press(await screen.findByText('Physics'));
  fireEvent.press(await screen.findByText('No particular topic'));

  await pressButton('Start focus');

  expect(selectActivePhase(services.store.getState())?.target).toEqual({ subjectId: physics.id, topicId: null });
});

test.each([
  [{ dailyMinutesGoal: 95 }, '45 minutes to go'],
  [{ dailyQuestionsGoal: 21 }, '1 question to go'],
  [{ dailyQuestionsGoal: 0 }, 'Goal reached!'],
])('after 50 minutes and 20 questions, the headline for the goal %j is "%s"', async (goal, expectedHeadline) => {
  await renderApp('/student/today', { goal, records: buildGoalDays([TEST_DATE]) });

  expect(await screen.findByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
});

test('the rings reset at midnight and the streak remains', async () => {
  const { advanceTime } = await renderApp('/student/today', { records: buildGoalDays([TEST_DATE]) });

  await advanceTime(DAY_MS);

  expect(await screen.findByLabelText('Minutes: 0 of 50')).toBeOnTheScreen();
  expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
});

test('a future day is not announced as a missed goal', async () => {
  await renderApp('/student/today');

  expect(await screen.findByLabelText('Thursday, January 7: goal not reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday, January 9')).toBeOnTheScreen();
});
