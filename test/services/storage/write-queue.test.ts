import { encodeValue } from '@/services/storage/key-value-storage';
import { WriteQueue } from '@/services/storage/write-queue';

import { createMemoryStorage } from '../../support/memory-storage';

function createQueue() {
  const storage = createMemoryStorage();
  return { storage, setItem: jest.spyOn(storage, 'setItem'), queue: new WriteQueue(storage) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

test('keeps the call order across keys', async () => {
  const { queue, setItem } = createQueue();

  queue.enqueue('first', 0);
  queue.enqueue('rows', 1);
  queue.enqueue('cursor', 1);
  queue.enqueue('rows', 2);
  await queue.flush();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['first', 'rows', 'cursor', 'rows']);
});

test('merges consecutive waiting writes to one key', async () => {
  const { queue, setItem } = createQueue();

  queue.enqueue('rows', 1);
  queue.enqueue('rows', 2);
  queue.enqueue('rows', 3);
  await queue.flush();

  expect(setItem.mock.calls.map(([, value]) => value)).toEqual([encodeValue(1), encodeValue(3)]);
});

describe('after a failed write', () => {
  async function createFailedQueue() {
    const { queue, setItem, storage } = createQueue();
    setItem.mockRejectedValueOnce(new Error('disk full'));
    queue.enqueue('rows', 1);
    queue.enqueue('cursor', 1);
    await queue.flush();
    return { queue, storage };
  }

  test('reports the failure', async () => {
    const { queue } = await createFailedQueue();

    expect(queue.status.getState().hasWriteFailed).toBe(true);
  });

  test('does not run later writes', async () => {
    const { storage } = await createFailedQueue();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('retries until every write is stored', async () => {
    const { queue, storage } = await createFailedQueue();

    await jest.advanceTimersByTimeAsync(3000);

    expect(await storage.getAllKeys()).toEqual(['rows', 'cursor']);
    expect(queue.status.getState().hasWriteFailed).toBe(false);
  });
});
