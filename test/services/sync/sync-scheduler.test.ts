import { environmentManager, focusManager, onlineManager } from '@tanstack/react-query';

import { startSyncScheduler } from '@/services/sync/sync-scheduler';

import { createTestServices } from '../../support/test-services';

let stopScheduler;

/** Returns the services after the initial sync, with an empty request log. */
async function startScheduler(options = { api: {} }) {
  const services = await createTestServices(options);
  services.queryClient.mount();
  const stopTask = startSyncScheduler(services);
  stopScheduler = () => {
    stopTask();
    services.queryClient.unmount();
  };
  await jest.advanceTimersByTimeAsync(0);
  services.apiRequests.length = 0;
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
  // React Query runs no interval where `window` is undefined, as in Node.
  environmentManager.setIsServer(() => false);
});

afterEach(() => {
  stopScheduler();
  focusManager.setFocused(undefined);
});

test('syncs once after a burst of edits', async () => {
  const { records, apiRequests } = await startScheduler();

  records.createRecord('decks', { title: 'Optics', topicId: null });
  await jest.advanceTimersByTimeAsync(500);
  records.createRecord('decks', { title: 'Waves', topicId: null });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(apiRequests).toMatchObject([{ body: { changes: { decks: [{ title: 'Optics' }, { title: 'Waves' }] } } }]);
});

test('syncs every 30 seconds', async () => {
  const { apiRequests } = await startScheduler();

  await jest.advanceTimersByTimeAsync(65_000);

  expect(apiRequests).toHaveLength(2);
});

test('syncs on return to the foreground', async () => {
  const { apiRequests } = await startScheduler();

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(apiRequests).toHaveLength(1);
});

test('uploads a new edit at once when the app goes to the background', async () => {
  const { records, apiRequests } = await startScheduler();
  records.createRecord('decks', { title: 'Optics', topicId: null });

  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(apiRequests).toMatchObject([{ body: { changes: { decks: [{ title: 'Optics' }] } } }]);
});

test('syncs on reconnect', async () => {
  const { apiRequests } = await startScheduler();

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(apiRequests).toHaveLength(1);
});

test('retries an unreachable server after 2, 4 and 8 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.9999);
  const { apiRequests } = await startScheduler({ api: undefined });

  await jest.advanceTimersByTimeAsync(15_000);
  jest.restoreAllMocks();

  expect(apiRequests).toHaveLength(3);
});
