import { fireEvent, screen } from '@testing-library/react-native';

import { selectGoalHistory, selectProfile, selectSubjects } from '@/services/storage/record-selectors';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { mockBackButton } from '../../support/back-button';
import { renderApp } from '../../support/render-app';
import { DAY_MS } from '../../support/test-time';

async function continueToStep(title: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText(title);
}

async function renderExamStep() {
  const app = await renderApp('/', { profile: null });
  fireEvent.changeText(await screen.findByLabelText('Your name'), '  Elif Yılmaz ');
  await continueToStep('What are you preparing for?');
  return app;
}

test('requires a name', async () => {
  await renderApp('/', { profile: null });

  fireEvent.changeText(await screen.findByLabelText('Your name'), '   ');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('saves the answers of every step and opens Today', async () => {
  const { services } = await renderExamStep();

  fireEvent.press(screen.getByRole('radio', { name: 'Equal Weight' }));
  await continueToStep('Pick a daily goal');
  fireEvent.press(screen.getByRole('radio', { name: /^Steady/ }));
  await continueToStep('Want a head start?');
  fireEvent.press(screen.getByRole('button', { name: 'I’ll add my own subjects' }));

  expect(await screen.findByText('Hi, Elif')).toBeOnTheScreen();
  const state = services.store.getState();
  expect(selectProfile(state)).toMatchObject({ displayName: 'Elif Yılmaz', examTrack: 'YKS', examField: 'EA' });
  expect(selectGoalHistory(state)).toMatchObject([{ dailyMinutesGoal: 150, dailyQuestionsGoal: 80 }]);
  expect(selectSubjects(state)).toEqual([]);
});

test('writes nothing before the last step is confirmed', async () => {
  const { services } = await renderExamStep();

  await continueToStep('Pick a daily goal');
  await continueToStep('Want a head start?');

  expect(selectUnsyncedRows(services.store.getState())).toEqual([]);
});

test('writes the profile after the goal and the starter list', async () => {
  const { services } = await renderExamStep();
  await continueToStep('Pick a daily goal');
  await continueToStep('Want a head start?');
  const putRows = jest.spyOn(services.store, 'putRows');

  fireEvent.press(screen.getByRole('button', { name: 'Add these and start' }));

  await screen.findByText('Hi, Elif');
  expect(putRows.mock.calls.map(([collection]) => collection)).toEqual([
    'goalRevisions',
    'subjects',
    'topics',
    'profiles',
  ]);
});

test('rejects a goal above 600 minutes', async () => {
  await renderExamStep();
  await continueToStep('Pick a daily goal');

  fireEvent.changeText(screen.getByLabelText('Minutes'), '601');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Enter a number from 10 to 600.')).toBeOnTheScreen();
});

test('stops offering the default exam date once it has passed', async () => {
  const { advanceTime } = await renderExamStep();
  expect(screen.getByLabelText('Exam date: Jun 19')).toBeOnTheScreen();

  await advanceTime(163 * DAY_MS);

  expect(screen.getByLabelText('Exam date: Add a date for a countdown')).toBeOnTheScreen();
});

test('returns to the typed name on a hardware back press', async () => {
  const pressBackButton = mockBackButton();
  await renderExamStep();

  await pressBackButton();

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue(/Elif Yılmaz/);
});

test('completes setup for a coach in one step, without a goal', async () => {
  const { services, advanceTime } = await renderApp('/', { profile: null });

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Murat');
  fireEvent.press(screen.getByRole('radio', { name: /^Coach/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Start coaching' }));
  await advanceTime(0);

  expect(selectUnsyncedRows(services.store.getState())).toMatchObject([
    { record: { displayName: 'Murat', role: 'coach' } },
  ]);
});
