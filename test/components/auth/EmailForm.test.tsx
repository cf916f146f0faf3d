import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';
import { launchServices } from '../../support/test-services';

test('the retry button of the offline banner requests the code again', async () => {
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const api = { 'POST /auth/request': jest.fn().mockRejectedValueOnce(networkError).mockResolvedValue({}) };
  await renderApp('/', { services: await launchServices(undefined, api) });
  fireEvent.changeText(await screen.findByLabelText('Email address'), 'ali@example.com');
  await pressButton('Email me a code');

  await pressButton('Try again');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});
