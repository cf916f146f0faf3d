import { createStore } from 'zustand/vanilla';

import { encodeValue, type KeyValueStorage } from './key-value-storage';

const RETRY_DELAY_MS = 3000;

type Write = { key: string; data: unknown };

/**
 * Writes values one at a time, in call order. Whenever the process stops, storage holds a prefix of the
 * calls, so callers stay consistent by ordering their writes and never need to await them.
 * A failed write stays at the head of the queue and is retried.
 */
export class WriteQueue {
  readonly status = createStore(() => ({ hasWriteFailed: false }));
  private readonly writes: Write[] = [];
  private activeRun: Promise<void> | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly storage: KeyValueStorage) {}

  /** `data` must be immutable: it is serialized when its turn comes. */
  enqueue(key: string, data: unknown): void {
    // Only the tail may be replaced, since merging with an earlier write would reorder keys. The head is in flight.
    if (this.writes.length > 1 && this.writes.at(-1)?.key === key) this.writes.pop();
    this.writes.push({ key, data });
    void this.flush();
  }

  /** Resolves when the queue is empty or a write has failed; `status` tells which. */
  flush(): Promise<void> {
    if (this.activeRun === null && this.writes.length > 0) this.activeRun = this.runWrites();
    return this.activeRun ?? Promise.resolve();
  }

  /** Removes every stored and queued value whose key starts with `prefix`. */
  async removePrefix(prefix: string): Promise<void> {
    await this.flush();
    const remainingWrites = this.writes.filter(({ key }) => !key.startsWith(prefix));
    this.writes.splice(0, this.writes.length, ...remainingWrites);
    if (remainingWrites.length === 0) this.status.setState({ hasWriteFailed: false });
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async runWrites(): Promise<void> {
    clearTimeout(this.retryTimeout);
    try {
      for (let write = this.writes[0]; write; write = this.writes[0]) {
        await this.storage.setItem(write.key, encodeValue(write.data));
        this.writes.shift();
      }
    } catch (error) {
      console.warn(`Storage write failed; retrying in ${RETRY_DELAY_MS} ms`, error);
      this.retryTimeout = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
    }
    this.activeRun = null;
    this.status.setState({ hasWriteFailed: this.writes.length > 0 });
  }
}
