import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/render-app';

test('sets the first goal from Today', async () => {
  await renderApp('/student/today', { goal: null });

  fireEvent.press(await screen.findByText('Set a goal'));
  fireEvent.changeText(await screen.findByDisplayValue('20'), '1.000');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByLabelText('Questions: 0 of 1,000')).toBeOnTheScreen();
});

test('asks before discarding a selected preset', async () => {
  const { advanceTime } = await renderApp('/settings');

  fireEvent.press(await screen.findByText('50 min · 20 questions'));
  fireEvent.press(await screen.findByText('Intense'));
  await advanceTime(0);
  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
