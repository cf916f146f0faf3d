import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/render-app';
import { DAY_MS } from '../../support/test-time';

test('the countdown on Today rolls over with the date', async () => {
  const { advanceTime } = await renderApp('/student/today');
  await screen.findByText('162 days to YKS');

  await advanceTime(DAY_MS);

  expect(await screen.findByText('161 days to YKS')).toBeOnTheScreen();
});
