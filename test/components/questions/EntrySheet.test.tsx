import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectRecords } from '@/services/storage/record-selectors';

import { pressButton } from '../../support/press-button';
import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const entry = buildRecord('questionEntries', { solved: 20, correct: 15, sessionId: buildRecord('focusSessions').id });

async function openSheet(buttonText: string, questionEntries = [entry]) {
  const { services } = await renderApp('/student/questions', {
    records: { subjects: [TEST_SUBJECT], questionEntries },
  });
  fireEvent.press(await screen.findByText(buttonText));
  await screen.findByLabelText('Solved');
  return { services, listEntries: () => selectRecords(services.store.getState(), 'questionEntries') };
}

test('adds an entry for a past date with the shortcuts', async () => {
  const { listEntries } = await openSheet('Add entry', []);

  fireEvent.press(screen.getByText('+20'));
  fireEvent.press(screen.getByText('+5'));
  fireEvent.changeText(screen.getByLabelText('Correct'), '21');
  fireEvent.press(screen.getByLabelText('Date: Today'));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 7));
  await pressButton('Save');

  expect(await screen.findByText('25 questions added')).toBeOnTheScreen();
  expect(listEntries()).toMatchObject([{ subjectId: TEST_SUBJECT.id, date: '2027-01-07', solved: 25, correct: 21 }]);
});

test('a double tap on Save adds one entry', async () => {
  const { listEntries } = await openSheet('Add entry', []);
  fireEvent.press(screen.getByText('+10'));

  fireEvent.press(screen.getByText('Save'));
  await pressButton('Save');

  expect(listEntries()).toHaveLength(1);
});

test('a blocked save keeps what was typed', async () => {
  const { listEntries } = await openSheet('15 correct · 5 wrong');

  fireEvent.changeText(screen.getByLabelText('Correct'), '22');
  await pressButton('Save');

  expect(await screen.findByText('Correct can’t be more than solved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Correct')).toHaveDisplayValue('22');
  expect(listEntries()).toEqual([entry]);
});

test('an edit keeps the id and the session', async () => {
  const { listEntries } = await openSheet('15 correct · 5 wrong');

  fireEvent.changeText(screen.getByLabelText('Blank'), '2');
  await pressButton('Save');

  expect(await screen.findByText('15 correct · 3 wrong · 2 blank')).toBeOnTheScreen();
  expect(listEntries()).toMatchObject([{ id: entry.id, sessionId: entry.sessionId }]);
});

test('undo restores a deleted entry', async () => {
  await openSheet('15 correct · 5 wrong');
  fireEvent.press(screen.getByLabelText('Delete entry'));
  await screen.findByText('No questions yet');

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText('15 correct · 5 wrong')).toBeOnTheScreen();
});

test('"No mistakes" sets correct to solved', async () => {
  await openSheet('Add entry', []);
  await pressButton('Solved +20');

  await pressButton('No mistakes');

  expect(screen.getByLabelText('Correct')).toHaveDisplayValue('20');
});

test('"Add another" starts an empty entry on the same date', async () => {
  const { listEntries } = await openSheet('Add entry', []);
  fireEvent.press(screen.getByLabelText('Date: Today'));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 7));
  await pressButton('Solved +20');

  await pressButton('Add another');
  await pressButton('Solved +5');
  await pressButton('Save');

  expect(listEntries()).toMatchObject([
    { date: '2027-01-07', solved: 20 },
    { date: '2027-01-07', solved: 5 },
  ]);
});

test('Save closes the empty form that "Add another" left', async () => {
  await openSheet('Add entry', []);
  await pressButton('Solved +20');
  await pressButton('Add another');

  await pressButton('Save');

  await waitFor(() => expect(screen.queryAllByLabelText('Solved').length).toBe(0));
});

test('a change of date keeps the counts that were stored while the form was open', async () => {
  const { services, listEntries } = await openSheet('15 correct · 5 wrong');
  fireEvent.press(screen.getByLabelText('Date: Today'));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 7));

  act(() => services.records.updateRecord('questionEntries', entry.id, { solved: 30, correct: 25 }));
  await pressButton('Save');

  expect(listEntries()).toMatchObject([{ date: '2027-01-07', solved: 30, correct: 25 }]);
});

test('a typed count survives a change to the stored entry', async () => {
  const { services } = await openSheet('15 correct · 5 wrong');
  fireEvent.changeText(screen.getByLabelText('Correct'), '18');

  await act(async () => services.records.updateRecord('questionEntries', entry.id, { correct: 16 }));

  expect(screen.getByLabelText('Correct')).toHaveDisplayValue('18');
});
