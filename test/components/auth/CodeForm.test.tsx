import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiFailure } from '../../support/fake-api';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';
import { launchServices } from '../../support/test-services';

async function renderCodeForm() {
  const api = { 'POST /auth/request': {}, 'POST /auth/verify': new ApiFailure(401, 'invalid_code') };
  const app = await renderApp('/', { services: await launchServices(undefined, api) });
  fireEvent.changeText(await screen.findByLabelText('Email address'), ' ALI@Example.com ');
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  return app;
}

function changeCodeText(text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText('6-digit code'), text));
}

test('shows the error of a wrong code', async () => {
  await renderCodeForm();

  await changeCodeText('111111');

  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
});

test('verifies a code that autofill appends to a wrong one', async () => {
  const { services } = await renderCodeForm();
  await changeCodeText('111111');
  await screen.findByText(/^That code is wrong/);

  await changeCodeText('111111654321');

  expect(services.apiRequests.at(-1)?.body).toEqual({ email: 'ali@example.com', code: '654321' });
});

test('shows a countdown instead of the resend button during the cooldown', async () => {
  await renderCodeForm();

  expect(screen.getByText('New code in 30 s')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /new code/i })).toHaveLength(0);
});

test('offers a new code after 30 seconds', async () => {
  const { advanceTime } = await renderCodeForm();

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
