import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as themeHook from '@/hooks/useTheme';
import { selectProfile } from '@/services/storage/record-selectors';
import { selectActivePhase } from '@/services/timer/timer-selectors';

import { pressButton } from '../../support/press-button';
import { TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { getInstantMs, HOUR_MS, MINUTE_MS } from '../../support/test-time';
import { advanceMinutes, getStoredEntries, getStoredSessions, startTestBlock } from '../../support/timer-fixtures';

const ACCOUNT = { records: { subjects: [TEST_SUBJECT] } };

test('one tap on Today starts a block and opens the timer', async () => {
  const { services, getPathname } = await renderApp('/student/today', ACCOUNT);

  await pressButton('Start focus');
  await pressButton('Not now');

  expect(await screen.findByText('Break at 10:25')).toBeOnTheScreen();
  expect(getPathname()).toBe('/student/focus');
  expect(selectActivePhase(services.store.getState())).toMatchObject({ kind: 'work', isPaused: false });
});

test('explains notifications at the first start and then requests them', async () => {
  const { services } = await renderApp('/student/focus', ACCOUNT);

  await pressButton('Start');
  await pressButton('Allow notifications');

  expect(await services.adapters.notifier.getPermission()).toBe('granted');
});

test('leads to the system settings when notifications are denied', async () => {
  const services = await startTestBlock();
  services.adapters.notifier.state.setState({ permission: 'denied' });
  await renderApp('/student/focus', { services });

  await pressButton('Turn on');

  expect(services.adapters.notifier.state.getState().settingsOpenCount).toBe(1);
});

test('the start link starts a block from a cold start, and again each time it is opened', async () => {
  const { services, advanceTime } = await renderApp('/student/focus?action=start', ACCOUNT);
  await pressButton('Not now');
  await screen.findByText('Break at 10:25');
  await advanceTime(HOUR_MS);

  act(() => router.navigate('/student/focus?action=start'));

  expect(selectActivePhase(services.store.getState())).toMatchObject({ endsAtMs: getInstantMs('11:25') });
});

test('the start link does not act again when the Focus tab is reopened', async () => {
  const { services } = await renderApp('/student/focus?action=start', ACCOUNT);
  await pressButton('Not now');
  await pressButton('Stop');
  await pressButton('Discard block');
  await pressButton('History');

  act(() => services.adapters.notifier.simulateTap('/student/focus'));

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('shows 01:00 when the first tick arrives after 24 minutes', async () => {
  const { advanceTime } = await renderApp('/student/focus', { services: await startTestBlock() });

  await advanceTime(24 * MINUTE_MS);

  expect(screen.getByRole('timer', { name: '1 min left' })).toHaveTextContent('01:00');
});

test('a tick renders only the digits and writes nothing', async () => {
  const { services, advanceTime } = await renderApp('/student/focus', { services: await startTestBlock() });
  await advanceTime(1000);
  // Every component that draws reads the theme once per render.
  const themeSpy = jest.spyOn(themeHook, 'useTheme');
  const storageSpy = jest.spyOn(services.adapters.storage, 'setItem');

  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('24:58');
  expect(themeSpy).toHaveBeenCalledTimes(1);
  expect(storageSpy).not.toHaveBeenCalled();
});

test('counts answers and undoes the last one', async () => {
  const { services } = await renderApp('/student/focus', { services: await startTestBlock() });

  await pressButton('Correct: 0');
  await pressButton('Wrong: 0');
  await pressButton('Blank: 0');
  await pressButton('Undo');

  expect(screen.getByText('2 questions this block')).toBeOnTheScreen();
  expect(getStoredEntries(services)).toMatchObject([{ solved: 2, correct: 1, blankCount: 0 }]);
});

test('a preset sets the length of the next block', async () => {
  await renderApp('/student/focus', ACCOUNT);

  fireEvent.press(await screen.findByRole('radio', { name: '50/10' }));

  expect(screen.getByRole('timer')).toHaveTextContent('50:00');
});

test('the settings sheet saves a custom length and auto-start', async () => {
  const { services } = await renderApp('/student/focus', ACCOUNT);

  await pressButton('Timer settings');
  fireEvent.changeText(await screen.findByDisplayValue('25'), ' 33 ');
  fireEvent.press(screen.getByRole('switch', { name: 'Start breaks automatically' }));
  await pressButton('Save');

  expect(selectProfile(services.store.getState())).toMatchObject({ workMin: 33, autoStartBreak: true });
});

test('the settings sheet refuses a block of 91 minutes', async () => {
  await renderApp('/student/focus', ACCOUNT);

  await pressButton('Timer settings');
  fireEvent.changeText(await screen.findByDisplayValue('25'), '91');
  await pressButton('Save');

  expect(await screen.findByText('Enter a number from 5 to 90.')).toBeOnTheScreen();
});

test('the compact bar pauses the block from another tab', async () => {
  const { services } = await renderApp('/student/today', { services: await startTestBlock() });

  await pressButton('Pause');

  expect(selectActivePhase(services.store.getState())).toMatchObject({ isPaused: true });
});

test('desk mode shows the countdown and counts answers', async () => {
  await renderApp('/student/desk', { services: await startTestBlock() });

  await pressButton('Correct: 0');

  expect(screen.getByRole('timer', { name: '25 min left' })).toBeOnTheScreen();
  expect(screen.getByText('1 question this block')).toBeOnTheScreen();
});

test.each([
  { action: 'Stop and save', expectedSessions: [{ workSeconds: 600 }] },
  { action: 'Discard block', expectedSessions: [] },
])('"$action" in the stop dialog ends the block with $expectedSessions', async ({ action, expectedSessions }) => {
  const services = await startTestBlock();
  advanceMinutes(services, 10);
  await renderApp('/student/focus', { services });
  await pressButton('Stop');

  await pressButton(action);

  expect(selectActivePhase(services.store.getState())).toBeNull();
  expect(getStoredSessions(services)).toMatchObject(expectedSessions);
});
