import { fireEvent, screen } from '@testing-library/react-native';

import { buildExam } from '../../support/exam-builders';
import { renderApp } from '../../support/render-app';

const mockExams = [
  buildExam({ 'tyt-turkish': [30, 8], 'tyt-math': [20, 0] }, { date: '2026-12-20' }),
  buildExam({ 'ayt-math': [12, 2] }, { date: '2026-12-27' }),
  buildExam(
    { 'tyt-turkish': [33, 2], 'tyt-math': [19, 4], 'tyt-science': [10, 0] },
    { date: '2027-01-03', title: 'January' },
  ),
];

beforeEach(async () => {
  await renderApp('/student/questions', { records: { mockExams } });
  fireEvent.press(await screen.findByText('Mock exams'));
});

test('the trend starts with the type of the newest exam', () => {
  const chart = screen.getByLabelText('Net by exam: Dec 20: 48; Jan 3: 60.5');

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(chart).not.toBeEmptyElement();
});

test('the trend switches to one test', () => {
  fireEvent.press(screen.getByLabelText('Turkish'));

  expect(screen.getByLabelText('Net by exam: Dec 20: 28; Jan 3: 32.5')).toBeOnTheScreen();
});

test('the trend switches to another exam type', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'AYT' }));

  expect(screen.getByText('11.5 net')).toBeOnTheScreen();
});

test('the detail shows the change in total and for each test that both exams have', async () => {
  fireEvent.press(await screen.findByText('January'));

  expect(await screen.findByText('Compared with: TYT mock exam · Dec 20, 2026')).toBeOnTheScreen();
  expect(screen.getAllByText(/^[+−]/).map(({ props }) => props.children)).toEqual(['+12.5', '+4.5', '−2']);
});

test('undo restores a deleted exam', async () => {
  fireEvent.press(await screen.findByText('January'));
  fireEvent.press(await screen.findByText('Delete exam'));
  await screen.findByText('2 exams');

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText('3 exams')).toBeOnTheScreen();
});

test('an untitled single-test exam is named after its test', async () => {
  expect(await screen.findByText('Mathematics mock exam')).toBeOnTheScreen();
});
