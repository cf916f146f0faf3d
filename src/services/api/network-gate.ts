/** Defers new API requests while any task passed to `pauseDuring` is pending. */
export class NetworkGate {
  private readonly runningTasks = new Set<Promise<unknown>>();

  /** Pauses the network until `runTask` resolves or rejects. */
  async pauseDuring<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = runTask();
    this.runningTasks.add(task);
    try {
      return await task;
    } finally {
      this.runningTasks.delete(task);
    }
  }

  async waitUntilOpen(): Promise<void> {
    while (this.runningTasks.size > 0) await Promise.allSettled([...this.runningTasks]);
  }
}
