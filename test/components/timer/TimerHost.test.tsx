import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { router } from 'expo-router';
import { Vibration } from 'react-native';

import { KeepAwake } from '@/components/timer/KeepAwake';
import { TimerHost } from '@/components/timer/TimerHost';
import { FEEDBACK_SETTINGS } from '@/services/device/feedback-settings';
import { countLiveAnswer } from '@/services/questions/live-counter';
import { dispatchTimerCommand } from '@/services/timer/timer-actions';
import { selectActivePhase, selectEndedBlock } from '@/services/timer/timer-selectors';

import { pressButton } from '../../support/press-button';
import { buildGoalDays, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { restartServices } from '../../support/test-services';
import { getInstantMs, MINUTE_MS, TEST_DATE } from '../../support/test-time';
import { getStoredEntries, getStoredSessions, startTestBlock } from '../../support/timer-fixtures';

/** Returns the services of an app that is reopened 15 minutes after its block ended. */
async function reopenAfterBlock() {
  const services = await restartServices(await startTestBlock('14:00'));
  services.adapters.clock.setNowMs(getInstantMs('14:40'));
  return services;
}

describe('the end-of-block sheet', () => {
  test('logs the counted questions and starts the break with one tap', async () => {
    const { services, advanceTime } = await renderApp('/student/focus', { services: await startTestBlock() });
    await pressButton('Correct: 0');
    await advanceTime(25 * MINUTE_MS);

    await pressButton('Save and start break');

    expect(await screen.findByText('Next block at 10:30')).toBeOnTheScreen();
    expect(getStoredEntries(services)).toMatchObject([{ solved: 1, correct: 1 }]);
  });

  test('counts once after a tick, a foreground event, a notification tap and two taps on Save', async () => {
    const { services, advanceTime } = await renderApp('/student/today', { services: await startTestBlock() });
    act(() => focusManager.setFocused(false));
    await advanceTime(25 * MINUTE_MS);
    act(() => focusManager.setFocused(true));
    act(() => services.adapters.notifier.simulateTap('/student/focus'));

    fireEvent.changeText(await screen.findByLabelText('Solved'), '20');
    const saveButton = screen.getByRole('button', { name: 'Save and start break' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('20 questions saved');

    expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 1500 }]);
    expect(getStoredEntries(services)).toMatchObject([{ solved: 20 }]);
  });

  test('returns after a restart while it is unanswered', async () => {
    const { services, unmount } = await renderApp('/', { services: await reopenAfterBlock() });
    await screen.findByText('25 minutes done!');
    unmount();

    await renderApp('/', { services: await restartServices(services) });

    expect(await screen.findByText('Finished while you were away: 14:25')).toBeOnTheScreen();
  });

  test('does not return once it is answered', async () => {
    const { services } = await renderApp('/', { services: await reopenAfterBlock() });
    await pressButton('No questions this time');

    const { store } = await restartServices(services);

    expect(selectEndedBlock(store.getState())).toBeNull();
  });

  test('keeps the minutes and the counted questions when dismissed', async () => {
    const { services, advanceTime } = await renderApp('/student/focus', { services: await startTestBlock() });
    await pressButton('Wrong: 0');
    await advanceTime(10 * MINUTE_MS);
    await pressButton('Stop');
    await pressButton('Stop and save');

    fireEvent(await screen.findByLabelText('10 minutes saved'), 'accessibilityEscape');

    expect(await screen.findByText('Today · 10 min')).toBeOnTheScreen();
    expect(getStoredEntries(services)).toMatchObject([{ solved: 1 }]);
  });
});

test.each([
  { url: '/student/history', expectedPath: '/student/history' },
  { url: '//tane.test/page', expectedPath: '/student/today' },
])('a notification tap with the url $url leads to $expectedPath', async ({ url, expectedPath }) => {
  const { services, getPathname } = await renderApp('/student/today');
  await screen.findByRole('tab', { name: 'Today' });

  act(() => services.adapters.notifier.simulateTap(url));

  expect(getPathname()).toBe(expectedPath);
});

test('a notification tap in desk mode returns to the existing tabs', async () => {
  const { services, getPathname } = await renderApp('/student/focus', { services: await startTestBlock() });
  await pressButton('Desk mode');

  act(() => services.adapters.notifier.simulateTap('/student/focus'));

  expect(getPathname()).toBe('/student/focus');
  expect(router.canDismiss()).toBe(false);
});

test('a link opened over Settings mounts no second host', async () => {
  const { getPathname } = await renderApp('/student/today', { services: await startTestBlock() });
  await pressButton('Profile and settings');

  act(() => router.navigate('/student/focus?action=start'));

  expect(getPathname()).toBe('/student/focus');
  expect(screen.UNSAFE_queryAllByType(TimerHost).length).toBe(1);
});

test('the tap that launches the app opens the Focus tab with the sheet', async () => {
  const services = await reopenAfterBlock();
  jest.spyOn(services.adapters.notifier, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener('/student/focus');
    return jest.fn();
  });

  const { getPathname } = await renderApp('/', { services });

  expect(await screen.findByText('25 minutes done!')).toBeOnTheScreen();
  expect(getPathname()).toBe('/student/focus');
  expect(router.canDismiss()).toBe(false);
});

test.each([
  { isSoundEnabled: true, minutes: 25, expectedPlayCount: 1 },
  { isSoundEnabled: false, minutes: 25, expectedPlayCount: 0 },
  { isSoundEnabled: true, minutes: 40, expectedPlayCount: 0 },
])(
  'the chime plays $expectedPlayCount times with isSoundEnabled $isSoundEnabled and an end noticed at minute $minutes',
  async ({ isSoundEnabled, minutes, expectedPlayCount }) => {
    const services = await startTestBlock();
    services.store.setValue(FEEDBACK_SETTINGS, { isSoundEnabled, isHapticsEnabled: true });
    const playSpy = jest.spyOn(createAudioPlayer(), 'play').mockClear();
    const { advanceTime } = await renderApp('/student/focus', { services });

    await advanceTime(minutes * MINUTE_MS);

    expect(playSpy).toHaveBeenCalledTimes(expectedPlayCount);
  },
);

test.each([
  { url: '/student/focus', type: 'resume', expectedLockCount: 1 },
  { url: '/student/focus', type: 'pause', expectedLockCount: 0 },
  { url: '/student/today', type: 'resume', expectedLockCount: 0 },
] as const)('holds $expectedLockCount wake locks on $url after $type', async ({ url, type, expectedLockCount }) => {
  const { services } = await renderApp(url, { services: await startTestBlock() });
  await screen.findByRole('timer');

  act(() => dispatchTimerCommand(services, { type }));

  expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(expectedLockCount);
});

test.each([
  { url: '/student/desk', minutes: 25, expectedLockCount: 1 },
  { url: '/student/desk', minutes: 146, expectedLockCount: 0 },
  { url: '/student/focus', minutes: 25, expectedLockCount: 0 },
])('holds $expectedLockCount wake locks on $url at minute $minutes', async ({ url, minutes, expectedLockCount }) => {
  const { advanceTime } = await renderApp(url, { services: await startTestBlock() });

  await advanceTime(minutes * MINUTE_MS);

  expect(screen.UNSAFE_queryAllByType(KeepAwake).length).toBe(expectedLockCount);
});

test.each([
  { isHapticsEnabled: true, expectedCount: 1 },
  { isHapticsEnabled: false, expectedCount: 0 },
])(
  'a block end vibrates $expectedCount times with isHapticsEnabled $isHapticsEnabled',
  async ({ isHapticsEnabled, expectedCount }) => {
    const services = await startTestBlock();
    services.store.setValue(FEEDBACK_SETTINGS, { isSoundEnabled: true, isHapticsEnabled });
    const vibrateSpy = jest.spyOn(Vibration, 'vibrate').mockClear();
    const { advanceTime } = await renderApp('/student/focus', { services });

    await advanceTime(25 * MINUTE_MS);

    expect(vibrateSpy).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a break that ends on another screen offers to start the next block', async () => {
  const services = await startTestBlock('10:00', { autoStartBreak: true });
  const { advanceTime } = await renderApp('/student/history', { services });
  await advanceTime(25 * MINUTE_MS);
  await pressButton('No questions this time');
  await advanceTime(5 * MINUTE_MS);

  await pressButton('Start');

  expect(selectActivePhase(services.store.getState())).toMatchObject({ endsAtMs: getInstantMs('10:55') });
});

describe('the goal celebration', () => {
  test('shows when an edit outside the timer meets the goal', async () => {
    const options = { records: buildGoalDays([TEST_DATE]), goal: { dailyQuestionsGoal: 21 } };
    const { services } = await renderApp('/student/focus', options);

    act(() => countLiveAnswer(services, { subjectId: TEST_SUBJECT.id, topicId: null }, 'correct'));

    expect(await screen.findByText('Today’s goal is done!')).toBeOnTheScreen();
  });

  test('does not repeat after a restart on the same day', async () => {
    const { services, unmount } = await renderApp('/student/focus', { records: buildGoalDays([TEST_DATE]) });
    await screen.findByText('Today’s goal is done!');
    unmount();

    await renderApp('/student/focus', { services: await restartServices(services) });
    await screen.findByRole('timer');

    expect(screen.queryByText('Today’s goal is done!')).not.toBeOnTheScreen();
  });
});
