import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/context/AppProviders';

import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';

/** Long enough for every polling interval in the app to fire once. */
const MAX_TIMER_ADVANCE_MS = 5000;

/** Renders the real routes at `url`, under Jest's fake timers. Without `services`, it calls `createTestServices`. */
export async function renderApp(url: string, options: TestServicesOptions & { services?: TestServices } = {}) {
  const services = options.services ?? (await createTestServices(options));
  const { getPathname, unmount } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });

  /** Moves the app's clock by `durationMs` and runs the timers that let the app notice. */
  async function advanceTime(durationMs: number): Promise<void> {
    services.adapters.clock.advanceByMs(durationMs);
    await act(() => jest.advanceTimersByTimeAsync(Math.min(durationMs, MAX_TIMER_ADVANCE_MS)));
  }

  await advanceTime(0);
  return { services, advanceTime, getPathname, unmount };
}
