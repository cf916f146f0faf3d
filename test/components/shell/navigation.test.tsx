import { screen } from '@testing-library/react-native';

import * as personName from '@/lib/person-name';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

afterEach(() => jest.restoreAllMocks());

test('Back from a student screen that Settings opened returns to Settings', async () => {
  const { getPathname } = await renderApp('/student/today');
  await pressButton('Profile and settings');
  await pressButton(/My coaches/);

  await pressButton('Back');

  expect(getPathname()).toBe('/settings');
});

test('a link to a coach screen takes a student to Today', async () => {
  const { getPathname } = await renderApp('/coach/students');

  expect(getPathname()).toBe('/student/today');
});

test('a render error shows the recovery screen, whose retry restores the app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const getFirstName = jest.spyOn(personName, 'getFirstName').mockImplementation(() => {
    throw new Error('render failure');
  });
  await renderApp('/student/today');
  await screen.findByText('Something went wrong');
  getFirstName.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Hi, Deniz')).toBeOnTheScreen();
});
