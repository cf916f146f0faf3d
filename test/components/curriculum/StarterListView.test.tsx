import { fireEvent, screen } from '@testing-library/react-native';

import { selectProfile, selectSubjects } from '@/services/storage/record-selectors';

import { renderApp } from '../../support/render-app';

test('imports only the ticked subjects of the chosen level', async () => {
  const { services } = await renderApp('/student/starter-list', { profile: { examTrack: 'School' } });

  fireEvent.press(await screen.findByRole('radio', { name: 'High school' }));
  fireEvent.press(screen.getByText('Philosophy'));
  fireEvent.press(screen.getByText('Add 9 subjects'));
  await screen.findByText('Added to your subjects');

  const names = selectSubjects(services.store.getState()).map(({ name }) => name);
  expect(names).toHaveLength(9);
  expect(names).not.toContain('Philosophy');
});

test.each([
  [null, 'DIL'],
  ['SAY', 'SAY'],
] as const)('importing the Language list with field %s leaves field %s', async (examField, expectedField) => {
  const { services } = await renderApp('/student/starter-list', { profile: { examField } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Language' }));
  fireEvent.press(screen.getByText('Add 11 subjects'));
  await screen.findByText('Added to your subjects');

  expect(selectProfile(services.store.getState())?.examField).toBe(expectedField);
});
