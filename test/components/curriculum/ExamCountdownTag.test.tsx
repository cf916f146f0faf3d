import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';
import { DAY_MS } from '../../support/test-time';

test('the countdown on Today rolls over with the date', async () => {
  const { advanceTime } = await renderApp('/student/today');
  await screen.findByText('162 days to YKS');

  await advanceTime(DAY_MS);

  expect(await screen.findByText('161 days to YKS')).toBeOnTheScreen();
});

test('a tap on the countdown edits the exam date', async () => {
  await renderApp('/student/today');

  await pressButton('162 days to YKS');
  fireEvent.press(await screen.findByLabelText(/^Exam date: /));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 5, 20));
  await screen.findByLabelText('Clear: Exam date');
  await pressButton('Save');

  expect(await screen.findByText('163 days to YKS')).toBeOnTheScreen();
});
