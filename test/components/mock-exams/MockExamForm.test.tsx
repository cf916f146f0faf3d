import { fireEvent, screen } from '@testing-library/react-native';

import { selectRecords } from '@/services/storage/record-selectors';

import { buildExam } from '../../support/exam-builders';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

test('TYT with 30 correct and 8 wrong is saved with a net of 28', async () => {
  const { services } = await renderApp('/student/mock-exams/new');

  fireEvent.changeText(await screen.findByLabelText('Turkish: Correct'), '30');
  fireEvent.changeText(screen.getByLabelText('Turkish: Wrong'), '8');
  await pressButton('Save');

  expect(await screen.findByText('28 net')).toBeOnTheScreen();
  expect(selectRecords(services.store.getState(), 'mockExams')).toMatchObject([
    { examType: 'TYT', sections: [{ sectionKey: 'tyt-turkish', solved: 40, correct: 30, blankCount: 2 }] },
  ]);
});

test('LGS with 17 correct and 1 wrong shows 16,67 in Turkish', async () => {
  await renderApp('/student/mock-exams/new', { profile: { examTrack: 'LGS', language: 'tr' } });

  fireEvent.changeText(await screen.findByLabelText('Matematik: Doğru'), '17');
  fireEvent.changeText(screen.getByLabelText('Matematik: Yanlış'), '1');

  expect(await screen.findByText('16,67 net · 2 boş')).toBeOnTheScreen();
});

test('too many answers show an error while typing, whichever field changed last', async () => {
  await renderApp('/student/mock-exams/new');

  fireEvent.changeText(await screen.findByLabelText('Science: Wrong'), '6');
  await screen.findByText('-1.5 net · 14 blank');
  fireEvent.changeText(screen.getByLabelText('Science: Correct'), '15');

  expect(await screen.findByText('Correct and wrong together can’t be more than 20.')).toBeOnTheScreen();
});

test('going back with unsaved input asks first', async () => {
  await renderApp('/student/questions');
  fireEvent.press(await screen.findByText('Mock exams'));
  fireEvent.press(screen.getByText('Add exam'));
  fireEvent.changeText(await screen.findByLabelText('Turkish: Correct'), '30');
  await screen.findByText('30 net · 10 blank');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit after a change of field keeps every stored test', async () => {
  const exam = buildExam({ 'ayt-math': [20, 4], 'ayt-science': [25, 4] });
  await renderApp(`/student/mock-exams/${exam.id}`, { profile: { examField: 'SOZ' }, records: { mockExams: [exam] } });
  fireEvent.press(await screen.findByLabelText('Edit'));

  fireEvent.changeText(await screen.findByLabelText('Mathematics: Correct'), '22');
  await pressButton('Save');

  expect(await screen.findByText('45 net')).toBeOnTheScreen();
});

describe('a change of exam type after counts were typed', () => {
  beforeEach(async () => {
    await renderApp('/student/mock-exams/new');
    fireEvent.changeText(await screen.findByLabelText('Name (optional)'), 'January');
    fireEvent.changeText(screen.getByLabelText('Turkish: Correct'), '30');
    await screen.findByText('30 net · 10 blank');
    fireEvent.press(screen.getByRole('radio', { name: 'AYT' }));
  });

  test('keeps the counts when it is cancelled', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Turkish: Correct')).toHaveDisplayValue('30');
  });

  test('keeps the name when the counts are discarded', async () => {
    await pressButton('Discard and switch');

    expect(screen.getByLabelText('Mathematics: Correct')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('January');
  });
});
