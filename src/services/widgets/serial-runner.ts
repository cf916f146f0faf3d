/** Returns a function that runs `task` after its earlier runs have settled. A failure is logged and never thrown. */
export function createSerialRunner(taskName: string, task: () => Promise<void>): () => void {
  let lastRun = Promise.resolve();
  return () => {
    lastRun = lastRun.then(task).catch((error: unknown) => console.warn(`${taskName} failed`, error));
  };
}
