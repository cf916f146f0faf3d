import { startFocusBlock } from '@/services/timer/timer-actions';
import { startLiveTimerUpdates } from '@/services/widgets/live-timer-updates';
import { nativeLiveTimer } from '@/services/widgets/native-live-timer';

import { TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { getInstantMs } from '../../support/test-time';

const mockModule = { showTimer: jest.fn(), hideTimer: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: (name: string) => ({ LiveTimer: mockModule })[name] }));

test('sends the content to the native module as JSON', async () => {
  jest.useFakeTimers();
  const services = await createTestServices({ records: { subjects: [TEST_SUBJECT] } });
  startFocusBlock(services);

  const stopUpdates = startLiveTimerUpdates({
    ...services,
    adapters: { ...services.adapters, liveTimer: nativeLiveTimer },
  });
  await jest.advanceTimersByTimeAsync(0);
  stopUpdates();

  expect(JSON.parse(mockModule.showTimer.mock.lastCall[0])).toMatchObject({ endsAtMs: getInstantMs('10:25') });
});

test('reports a native failure to the caller', async () => {
  mockModule.hideTimer.mockRejectedValue(new Error('context lost'));

  await expect(nativeLiveTimer.hideTimer()).rejects.toThrow('context lost');
});
