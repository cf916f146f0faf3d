import { getRetryDelayMs } from '@/lib/retry-delay';

test.each([
  { failureCount: 1, jitter: 1, expectedMs: 2000 },
  { failureCount: 3, jitter: 1, expectedMs: 8000 },
  { failureCount: 3, jitter: 0, expectedMs: 4000 },
  { failureCount: 5000, jitter: 1, expectedMs: 120_000 },
])(
  'returns $expectedMs ms after $failureCount failures with jitter $jitter',
  ({ failureCount, jitter, expectedMs }) => {
    expect(getRetryDelayMs(failureCount, jitter)).toBe(expectedMs);
  },
);
