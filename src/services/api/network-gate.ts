/** Holds back every new API request while at least one task has paused the network. */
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
