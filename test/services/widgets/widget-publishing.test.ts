import { focusManager } from '@tanstack/react-query';

import { deriveId } from '@/lib/ids';
import { saveDailyGoal, updateProfile } from '@/services/account/profile-actions';
import { countLiveAnswer } from '@/services/questions/live-counter';
import { selectRecords } from '@/services/storage/record-selectors';
import { importQueuedTaps } from '@/services/widgets/import-taps';
import { PUBLISH_DELAY_MS, startWidgetPublishing } from '@/services/widgets/widget-publishing';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, restartServices, type TestServices } from '../../support/test-services';
import { getInstantMs, HOUR_MS, TEST_START_MS } from '../../support/test-time';

const records = { subjects: [TEST_SUBJECT] };
const target = { subjectId: TEST_SUBJECT.id, topicId: null };

let services: TestServices;
let widgets: TestServices['adapters']['widgets'];
let stopPublishing: () => void;

function waitForPublication() {
  return jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
}

function returnToForeground() {
  focusManager.onFocus();
  return waitForPublication();
}

function getPublishedEntry() {
  return widgets.state.getState().snapshot?.entries[0];
}

function listEntries({ store }: TestServices) {
  return selectRecords(store.getState(), 'questionEntries');
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices({ records });
  widgets = services.adapters.widgets;
  stopPublishing = startWidgetPublishing(services);
  await waitForPublication();
});

afterEach(() => {
  stopPublishing();
  focusManager.setFocused(undefined);
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('publishing', () => {
  test.each([
    ['an answer', () => countLiveAnswer(services, target, 'correct'), { questions: { value: 1 } }],
    [
      'a new goal',
      () => saveDailyGoal(services, { dailyMinutesGoal: 90, dailyQuestionsGoal: 0 }),
      { minutes: { goal: 90 } },
    ],
    ['a language change', () => updateProfile(services, { language: 'tr' }), { minutes: { caption: '/ 50 dk' } }],
    [
      'a session from another device',
      () => services.store.putRows('focusSessions', [{ record: buildRecord('focusSessions'), syncStatus: 'synced' }]),
      { minutes: { value: 25 } },
    ],
  ])('follows %s', async (_change, applyChange, expectedEntry) => {
    applyChange();
    await waitForPublication();

    expect(getPublishedEntry()).toMatchObject(expectedEntry);
  });

  test('removes the study data on sign-out', async () => {
    await services.account.closeSession();
    await waitForPublication();

    expect(widgets.state.getState().snapshot).toMatchObject({ entries: [], counter: null, countdown: null });
  });

  test('coalesces fast answers into one snapshot', async () => {
    countLiveAnswer(services, target, 'correct');
    await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS / 2);
    countLiveAnswer(services, target, 'correct');
    await waitForPublication();

    expect(widgets.state.getState().publishCount).toBe(2);
    expect(getPublishedEntry()?.questions.value).toBe(2);
  });

  test('skips a change that no widget shows', async () => {
    services.adapters.clock.advanceByMs(HOUR_MS);
    updateProfile(services, { displayName: 'Ece' });
    await waitForPublication();

    expect(widgets.state.getState().publishCount).toBe(1);
  });

  test('does not wait for the delay when the app leaves the foreground', async () => {
    countLiveAnswer(services, target, 'correct');
    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getPublishedEntry()?.questions.value).toBe(1);
  });

  test('retries a failed publication on the next activation', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(widgets, 'publishSnapshot').mockRejectedValueOnce(new Error('host unavailable'));
    countLiveAnswer(services, target, 'correct');
    await waitForPublication();

    await returnToForeground();

    expect(getPublishedEntry()?.questions.value).toBe(1);
  });
});

describe('queued taps', () => {
  test('count once over repeated activations', async () => {
    widgets.simulateTap('correct', TEST_START_MS);
    widgets.simulateTap('wrong', TEST_START_MS);

    focusManager.onFocus();
    await returnToForeground();
    await returnToForeground();

    expect(listEntries(services)).toMatchObject([{ ...target, solved: 2, correct: 1 }]);
    expect(widgets.state.getState().snapshot?.lastEventSequence).toBe(2);
  });

  test('count on the day that they were made', async () => {
    widgets.simulateTap('correct', getInstantMs('23:59', '2027-01-08'));
    widgets.simulateTap('wrong', getInstantMs('00:01', '2027-01-09'));
    services.adapters.clock.setNowMs(getInstantMs('08:00', '2027-01-12'));

    await returnToForeground();

    expect(listEntries(services)).toMatchObject([
      { date: '2027-01-08', solved: 1, correct: 1 },
      { date: '2027-01-09', solved: 1, correct: 0 },
    ]);
  });

  test('count once if the process stops before it acknowledges them', async () => {
    stopPublishing();
    widgets.simulateTap('correct', TEST_START_MS);
    await importQueuedTaps(services);

    const restartedServices = await restartServices(services);
    await importQueuedTaps(restartedServices);

    expect(listEntries(restartedServices)).toMatchObject([{ solved: 1 }]);
  });

  test('stay unacknowledged while storage fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.adapters.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    widgets.simulateTap('correct', TEST_START_MS);

    await returnToForeground();

    expect(widgets.state.getState().snapshot?.lastEventSequence).toBe(0);
  });

  test('of another account are dropped', async () => {
    const otherTarget = { ...target, accountId: deriveId('other-account') };
    widgets.state.setState({
      taps: [{ sequence: 1, tappedAtMs: TEST_START_MS, outcome: 'correct', target: otherTarget }],
    });

    await returnToForeground();

    expect(listEntries(services)).toEqual([]);
    expect(widgets.state.getState().snapshot?.lastEventSequence).toBe(1);
  });

  test('do not count again after signing out and back in', async () => {
    widgets.simulateTap('correct', TEST_START_MS);
    await returnToForeground();
    await services.account.closeSession();
    await waitForPublication();

    const nextServices = await createTestServices({ adapters: services.adapters, records });
    await importQueuedTaps(nextServices);

    expect(listEntries(nextServices)).toEqual([]);
  });

  test('still count after the widget’s storage was reset', async () => {
    widgets.simulateTap('correct', TEST_START_MS);
    await returnToForeground();
    stopPublishing();
    widgets.state.setState({ snapshot: null, taps: [] });
    stopPublishing = startWidgetPublishing(services);
    await waitForPublication();

    widgets.simulateTap('correct', TEST_START_MS);
    await returnToForeground();

    expect(listEntries(services)).toMatchObject([{ solved: 2 }]);
  });
});
