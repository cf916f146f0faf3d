import { generateCards } from '@/services/ai/generate-cards';
import { MODEL_TIMEOUT_MS } from '@/services/ai/run-generation';

import { FAKE_CARDS } from '../../support/fake-model';
import { createTestServices } from '../../support/test-services';
import { MINUTE_MS } from '../../support/test-time';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a generation of two chunks whose model calls end only when the test ends them, then starts a sync. */
async function startPendingGeneration() {
  const services = await createTestServices({ api: {} });
  const calls = [];
  jest
    .spyOn(services.adapters.model, 'generate')
    .mockImplementation(() => new Promise((resolve, reject) => calls.push({ resolve, reject })));
  const controller = new AbortController();
  const outcomes = Promise.allSettled([
    generateCards(services, 'Osmosis moves water. '.repeat(100), 10, { signal: controller.signal }),
    services.sync.syncNow(),
  ]);
  await jest.advanceTimersByTimeAsync(0);
  return { services, calls, controller, outcomes };
}

test('sends no request during a model call or between two calls', async () => {
  const { services, calls } = await startPendingGeneration();

  calls[0].resolve(JSON.stringify({ items: FAKE_CARDS }));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(calls).toHaveLength(2);
  expect(services.apiRequests).toEqual([]);
});

test('sends the deferred request after the model fails', async () => {
  const { services, calls, outcomes } = await startPendingGeneration();

  calls[0].reject(new Error('Unsafe content'));
  await jest.advanceTimersByTimeAsync(0);
  calls[1].reject(new Error('Unsafe content'));

  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(services.apiRequests).toMatchObject([{ route: 'POST /sync' }]);
});

test('sends the deferred request on cancellation, without waiting for the model', async () => {
  const { controller, outcomes } = await startPendingGeneration();

  controller.abort();

  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('sends the deferred request when a model call times out', async () => {
  const { outcomes } = await startPendingGeneration();

  await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS);

  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('starts no further model call after cancellation', async () => {
  const { calls, controller } = await startPendingGeneration();

  controller.abort();
  calls[0].resolve(JSON.stringify({ items: FAKE_CARDS }));
  await jest.advanceTimersByTimeAsync(0);

  expect(calls).toHaveLength(1);
});

test('defers the request until the last of two generations ends', async () => {
  const { services, controller } = await startPendingGeneration();
  void generateCards(services, 'Diffusion moves gases.', 5, { signal: new AbortController().signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.apiRequests).toEqual([]);
});
