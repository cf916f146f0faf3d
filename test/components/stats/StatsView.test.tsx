import { fireEvent, screen } from '@testing-library/react-native';

import { buildGoalDays, buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { DAY_MS } from '../../support/test-time';

const records = buildGoalDays(['2026-12-29', '2027-01-07', '2027-01-08']);

test('invites a new student to start', async () => {
  await renderApp('/student/stats');

  expect(await screen.findByText('Your stats start here')).toBeOnTheScreen();
});

test('shows the week with its change, net and streak', async () => {
  await renderApp('/student/stats', { records });

  expect(await screen.findByText('100% more')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net: 27.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
});

test('opens a day of the previous week', async () => {
  await renderApp('/student/stats', { records });

  fireEvent.press(await screen.findByLabelText('Previous week'));
  fireEvent.press(screen.getByLabelText('Tuesday, December 29: 50 min'));

  expect(await screen.findByText('50 min · 20 questions')).toBeOnTheScreen();
});

test('the legend names mock exams and a deleted subject', async () => {
  const subjects = [{ ...TEST_SUBJECT, deletedAt: TEST_SUBJECT.updatedAt }];
  await renderApp('/student/stats', { records: { ...records, subjects, mockExams: [buildRecord('mockExams')] } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Questions' }));

  expect(screen.getByText('60 questions')).toBeOnTheScreen();
  expect(screen.getByText('Mathematics')).toBeOnTheScreen();
  expect(screen.getByText('Mock exams')).toBeOnTheScreen();
});

test('the open screen moves to the new week on Monday', async () => {
  const { advanceTime } = await renderApp('/student/stats', { records });
  await screen.findByText('Jan 4 – 10');

  await advanceTime(3 * DAY_MS);

  expect(await screen.findByText('Jan 11 – 17')).toBeOnTheScreen();
});

test('a week with no study yet shows the comparison without a percentage', async () => {
  await renderApp('/student/stats', { records: buildGoalDays(['2026-12-29']) });

  expect(await screen.findByText('Same days last week: 50 min')).toBeOnTheScreen();
  expect(screen.queryAllByText('100% less').length).toBe(0);
});
