import { fireEvent, screen } from '@testing-library/react-native';

import { selectAccountPhase } from '@/services/account/account-phase';

import { ApiFailure } from '../../support/fake-api';
import { buildRecord, TEST_ACCOUNT_ID } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

test('explains why a linked student cannot change role', async () => {
  await renderApp('/settings', { api: { 'PUT /profile/role': new ApiFailure(409, 'has_active_links') } });

  fireEvent.press(await screen.findByText('Role'));
  fireEvent.press(await screen.findByText('Switch to coach'));

  expect(await screen.findByText(/Remove your coaches first/)).toBeOnTheScreen();
});

test('opens Today with the selected goal when a coach becomes a student', async () => {
  const api = { 'PUT /profile/role': buildRecord('profiles', { id: TEST_ACCOUNT_ID, role: 'student' }) };
  await renderApp('/settings', { profile: { role: 'coach' }, api });

  fireEvent.press(await screen.findByText('Role'));
  fireEvent.press(await screen.findByText('Steady'));
  fireEvent.press(screen.getByText('Switch to student'));

  expect(await screen.findByLabelText('Minutes: 0 of 150')).toBeOnTheScreen();
});

test('disables deletion until it is acknowledged', async () => {
  await renderApp('/settings');

  fireEvent.press(await screen.findByText('Delete account'));

  expect(await screen.findByLabelText('Delete my account')).toBeDisabled();
});

test('keeps the account when deletion is attempted offline', async () => {
  const { services } = await renderApp('/settings');

  fireEvent.press(await screen.findByText('Delete account'));
  fireEvent.press(await screen.findByText('I understand that this can’t be undone'));
  fireEvent.press(screen.getByText('Delete my account'));

  expect(await screen.findByText(/Can’t reach Tane/)).toBeOnTheScreen();
  expect(selectAccountPhase(services.store.getState())).toBe('student');
});
