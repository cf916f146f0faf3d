import { fireEvent, screen, within } from '@testing-library/react-native';

import { selectProfile } from '@/services/storage/record-selectors';
import { THEMES } from '@/theme/themes';

import { createFakeAdapters } from '../../support/fake-adapters';
import { buildGoalDays } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { getInstantMs, TEST_DATE } from '../../support/test-time';

test('saves a new name', async () => {
  await renderApp('/settings');

  fireEvent.press(await screen.findByText('Deniz Kaya'));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Deniz Işık');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Deniz Işık')).toBeOnTheScreen();
});

test('restyles the screen when a theme is selected', async () => {
  await renderApp('/settings');

  fireEvent.press(await screen.findByRole('radio', { name: 'Neon' }));

  expect(screen.getByText('Appearance')).toHaveStyle({ color: THEMES.neon.colors.text });
});

test('resets the field and the date when the exam track changes', async () => {
  const { services } = await renderApp('/settings', { profile: { examField: 'SAY', examDate: '2028-06-17' } });

  fireEvent.press(await screen.findByText('Exam'));
  fireEvent.press(await screen.findByText('High school entrance'));
  fireEvent.press(screen.getByText('Save'));

  expect(selectProfile(services.store.getState())).toMatchObject({ examTrack: 'LGS', examField: null, examDate: null });
});

test('saves the picked reminder time and requests notification permission', async () => {
  const { services } = await renderApp('/settings');

  fireEvent.press(await screen.findByText('Daily reminder'));
  fireEvent.press(await screen.findByText('Remind me to study'));
  fireEvent.press(await screen.findByLabelText('Time: 20:00'));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(getInstantMs('07:05')));
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('On')).toBeOnTheScreen();
  expect(selectProfile(services.store.getState())?.reminderTime).toBe('07:05');
});

test('opens the system settings when notification permission is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.notifier.state.setState({ permission: 'denied' });
  await renderApp('/settings', { adapters });

  fireEvent.press(await screen.findByText(/turn them on in your phone’s settings/));

  expect(adapters.notifier.state.getState().settingsOpenCount).toBe(1);
});

test('exports in the selected file language', async () => {
  const { services, advanceTime } = await renderApp('/settings', { records: buildGoalDays([TEST_DATE]) });

  fireEvent.press(await screen.findByText('Export'));
  fireEvent.press(within(await screen.findByLabelText('File language')).getByText('Türkçe'));
  fireEvent.press(screen.getByText('Question log'));
  await advanceTime(0);

  expect(services.adapters.sharing.state.getState().lastFile?.content).toContain('Tarih;Ders;Konu');
});

test('shows an error when the export cannot be written', async () => {
  const { services } = await renderApp('/settings', { records: buildGoalDays([TEST_DATE]) });
  jest.spyOn(services.adapters.sharing, 'shareCsvFile').mockRejectedValue(new Error('ENOSPC'));

  fireEvent.press(await screen.findByText('Export'));
  fireEvent.press(await screen.findByText('Study sessions'));

  expect(await screen.findByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

test('hides the student settings from a coach', async () => {
  await renderApp('/settings', { profile: { role: 'coach' } });

  await screen.findByText('Privacy');

  expect(
    screen.queryAllByText(/^(Daily goal|Exam|Timer|My coaches|Daily reminder|Widgets|Export|Day streak)$/).length,
  ).toBe(0);
});
