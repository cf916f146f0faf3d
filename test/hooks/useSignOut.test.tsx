import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { startTestBlock } from '../support/timer-fixtures';

test('warns that the time of a running block would be lost', async () => {
  await renderApp('/settings', { services: await startTestBlock() });

  await pressButton('Sign out');

  expect(await screen.findByText(/The time on your timer isn’t saved yet/)).toBeOnTheScreen();
});
