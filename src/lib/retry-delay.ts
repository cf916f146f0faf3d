const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Returns an exponential backoff delay, scaled to 50–100% by `jitter` (0..1) so that clients retry apart. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.round((delayMs * (1 + jitter)) / 2);
}
