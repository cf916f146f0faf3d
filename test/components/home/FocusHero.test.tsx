import { fireEvent, screen } from '@testing-library/react-native';

import { selectSubjects } from '@/services/storage/record-selectors';

import { renderApp } from '../../support/render-app';

test('adds the first subject from the sheet on Today', async () => {
  const { services } = await renderApp('/student/today');

  fireEvent.press(await screen.findByRole('button', { name: 'Add a subject' }));
  fireEvent.changeText(await screen.findByLabelText('Search or add a subject'), 'Physics');
  fireEvent.press(await screen.findByText('Add subject “Physics”'));

  expect(await screen.findByRole('button', { name: 'Start focus' })).toBeOnTheScreen();
  expect(selectSubjects(services.store.getState())).toMatchObject([{ name: 'Physics' }]);
});
