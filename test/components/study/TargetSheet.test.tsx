import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/press-button';
import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const physics = buildRecord('subjects', { name: 'Fizik', order: 1 });
const topics = [buildRecord('topics', { subjectId: physics.id, name: 'Işık' })];

beforeEach(async () => {
  await renderApp('/student/questions', { records: { subjects: [TEST_SUBJECT, physics], topics } });
  await pressButton(`Subject and topic: ${TEST_SUBJECT.name}`);
});

test.each(['ISIK', ' fizik  isik '])('the query "%s" finds a topic of another subject', async (query) => {
  fireEvent.changeText(await screen.findByLabelText('Search or add a subject'), query);

  fireEvent.press(screen.getByText('Işık'));

  expect(await screen.findByLabelText('Subject and topic: Fizik · Işık')).toBeOnTheScreen();
});

test('creates and selects a topic that the search does not find', async () => {
  fireEvent.press(await screen.findByText('Fizik'));
  fireEvent.changeText(await screen.findByLabelText('Search or add a topic'), ' Optik ');

  fireEvent.press(screen.getByText('Add topic “Optik”'));

  expect(await screen.findByLabelText('Subject and topic: Fizik · Optik')).toBeOnTheScreen();
});
