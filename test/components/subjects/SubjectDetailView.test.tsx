import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectSubjects, selectTopicsBySubjectId } from '@/services/storage/record-selectors';
import { selectActivePhase } from '@/services/timer/timer-selectors';

import { pressButton } from '../../support/press-button';
import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import type { TestServices } from '../../support/test-services';

const limits = buildRecord('topics', { name: 'Limits', order: 0 });
const probability = buildRecord('topics', { name: 'Probability', order: 1 });

function renderSubject() {
  const questionEntries = [buildRecord('questionEntries', { topicId: probability.id, solved: 50, correct: 24 })];
  const records = { subjects: [TEST_SUBJECT], topics: [limits, probability], questionEntries };
  return renderApp(`/student/subject/${TEST_SUBJECT.id}`, { records });
}

function listTopicNames({ store }: TestServices) {
  return selectTopicsBySubjectId(store.getState())
    .get(TEST_SUBJECT.id)
    ?.map(({ name }) => name);
}

async function chooseTopicAction(topicName: string, actionName: string) {
  fireEvent.press(await screen.findByText(topicName));
  fireEvent.press(await screen.findByRole('button', { name: actionName }));
}

async function submitTopicName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Topic name'), name);
  fireEvent(screen.getByLabelText('Topic name'), 'submitEditing');
}

test('filters to the topics that need work', async () => {
  await renderSubject();

  fireEvent.press(await screen.findByRole('radio', { name: 'Needs work' }));

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByText('In progress · 50 questions')).toBeOnTheScreen();
});

test('marks a topic done with one tap', async () => {
  await renderSubject();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Done: Limits' }));

  expect(await screen.findByText('1 of 2 topics')).toBeOnTheScreen();
});

test('adds several topics without closing the sheet', async () => {
  const { services } = await renderSubject();
  fireEvent.press(await screen.findByRole('button', { name: 'Add topic' }));

  await submitTopicName('Sets');
  await screen.findByText('1 topic added');
  await submitTopicName('Logic');
  await screen.findByText('2 topics added');

  expect(listTopicNames(services)).toEqual(['Limits', 'Probability', 'Sets', 'Logic']);
});

test('moves a topic without dragging', async () => {
  const { services } = await renderSubject();

  await chooseTopicAction('Probability', 'Move up');

  expect(listTopicNames(services)).toEqual(['Probability', 'Limits']);
});

test('renames a topic to another spelling of its own name', async () => {
  const { services } = await renderSubject();
  await chooseTopicAction('Limits', 'Rename topic');

  await submitTopicName('LIMITS');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(listTopicNames(services)).toEqual(['LIMITS', 'Probability']);
});

test('starts a focus block on the topic', async () => {
  const { services, getPathname, advanceTime } = await renderSubject();

  await chooseTopicAction('Limits', 'Start focus');
  await advanceTime(0);

  expect(selectActivePhase(services.store.getState())).toMatchObject({ kind: 'work', target: { topicId: limits.id } });
  expect(getPathname()).toBe('/student/focus');
});

test('opens the entry form on the topic', async () => {
  await renderSubject();

  await chooseTopicAction('Limits', 'Add questions');
  fireEvent.changeText(await screen.findByLabelText('Solved'), '12');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('In progress · 12 questions')).toBeOnTheScreen();
});

test('deleting a topic keeps its questions in the subject’s total', async () => {
  const { services } = await renderSubject();
  await chooseTopicAction('Probability', 'Delete topic');

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Topic deleted')).toBeOnTheScreen();
  expect(listTopicNames(services)).toEqual(['Limits']);
  expect(screen.getByLabelText('Questions: 50')).toBeOnTheScreen();
});

test('shows a message when the open subject is deleted', async () => {
  const { services } = await renderSubject();
  await screen.findByText('Limits');

  act(() => services.records.deleteRecords('subjects', [TEST_SUBJECT.id]));

  expect(await screen.findByText('This subject was deleted')).toBeOnTheScreen();
});

test('renames the subject', async () => {
  const { services } = await renderSubject();
  await pressButton('More options');
  await pressButton('Edit subject');
  fireEvent.changeText(await screen.findByLabelText('Subject name'), 'Calculus');

  await pressButton('Save');

  expect(selectSubjects(services.store.getState())).toMatchObject([{ id: TEST_SUBJECT.id, name: 'Calculus' }]);
});

test('deletes the subject after a dialog that names what is kept', async () => {
  const { services } = await renderSubject();
  await pressButton('More options');
  await pressButton('Delete subject');
  await screen.findByText(/Your minutes, questions and streak stay/);

  await pressButton('Delete');

  expect(selectSubjects(services.store.getState())).toEqual([]);
});
