import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each test file creates and migrates its own database.
  test: { include: ['test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 120_000, maxWorkers: 2 },
});
