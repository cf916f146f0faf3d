import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';
import { createTestServices, restartServices } from '../../support/test-services';

async function renderWithCorruptProfile() {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createTestServices();
  const { values } = services.adapters.storage;
  const [key, storedProfile] = [...values].find(([storageKey]) => storageKey.includes('profiles'));
  values.set(key, '{');
  await renderApp('/', { services: await restartServices(services) });
  await screen.findByText('Couldn’t open your data');
  return { repairProfile: () => values.set(key, storedProfile) };
}

afterEach(() => jest.restoreAllMocks());

test('opens the account on a retry once its data is readable', async () => {
  const { repairProfile } = await renderWithCorruptProfile();
  repairProfile();

  await pressButton('Try again');

  expect(await screen.findByText('Hi, Deniz')).toBeOnTheScreen();
});

test('returns to sign-in after the unreadable data is cleared', async () => {
  await renderWithCorruptProfile();

  await pressButton('Download my data again');
  await pressButton('Clear and sign out');

  expect(await screen.findByText('Sign in or create an account')).toBeOnTheScreen();
});
