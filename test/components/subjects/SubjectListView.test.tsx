import { fireEvent, screen } from '@testing-library/react-native';

import { selectSubjects } from '@/services/storage/record-selectors';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

async function submitSubject(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Add subject' }));
  fireEvent.changeText(await screen.findByLabelText('Subject name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('shows progress through the topics of all subjects', async () => {
  const physics = buildRecord('subjects', { name: 'Physics', order: 1 });
  const topics = [buildRecord('topics', { status: 'done' }), buildRecord('topics', { subjectId: physics.id })];

  await renderApp('/student/subjects', { records: { subjects: [TEST_SUBJECT, physics], topics } });

  expect(await screen.findByText('1 of 2 topics')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('adds a subject with a trimmed name and an icon that fits it', async () => {
  const { services } = await renderApp('/student/subjects');

  await submitSubject(' Kimya ');

  expect(await screen.findByText('Subject added')).toBeOnTheScreen();
  expect(selectSubjects(services.store.getState())).toMatchObject([{ name: 'Kimya', iconName: 'flask' }]);
});

test.each([
  ['ISIK', 'You already have a subject called “Işık”.'],
  ['   ', 'Fill in this field.'],
  ['x'.repeat(41), 'Use at most 40 characters. You have 41.'],
])('refuses the name "%s" and keeps it in the field', async (name, expectedMessage) => {
  await renderApp('/student/subjects', { records: { subjects: [{ ...TEST_SUBJECT, name: 'Işık' }] } });

  await submitSubject(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject name')).toHaveProp('value', name);
});

describe('the "Needs work" filter', () => {
  const physics = buildRecord('subjects', { name: 'Physics', order: 1 });
  const optics = buildRecord('topics', { name: 'Optics', subjectId: physics.id });
  const probability = buildRecord('topics', { name: 'Probability' });
  const questionEntries = [optics, probability].map(({ id, subjectId }) =>
    buildRecord('questionEntries', { subjectId, topicId: id, solved: 20, correct: 11 }),
  );

  beforeEach(async () => {
    const topics = [optics, probability, buildRecord('topics', { name: 'Limits' })];
    await renderApp('/student/subjects', { records: { subjects: [TEST_SUBJECT, physics], topics, questionEntries } });
    fireEvent.press(await screen.findByRole('radio', { name: 'Needs work' }));
  });

  test('lists the matching topics of every subject', () => {
    const topicNames = screen.getAllByText(/Optics|Probability|Limits/).map(({ props }) => props.children);

    expect(topicNames).toEqual(['Probability', 'Optics']);
  });

  test('opens the sheet of a listed topic', async () => {
    fireEvent.press(screen.getByText('Optics'));

    expect(await screen.findByLabelText('Accuracy: 55%')).toBeOnTheScreen();
  });
});
