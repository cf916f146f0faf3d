import { defineConfig, type Project } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';
import type { Variant } from './test/support/browser/variant';

const SCREENSHOT_VARIANTS: Record<string, Variant> = {
  'playful-en': { theme: 'playful', language: 'en', hasLongNames: false },
  'neon-tr': { theme: 'neon', language: 'tr', hasLongNames: false },
  'neon-en': { theme: 'neon', language: 'en', hasLongNames: false },
  'playful-tr': { theme: 'playful', language: 'tr', hasLongNames: false },
  small: { theme: 'playful', language: 'tr', hasLongNames: true },
};

const screenshotProjects = Object.entries(SCREENSHOT_VARIANTS).map<Project<{ variant: Variant }>>(
  ([name, variant]) => ({
    name,
    testDir: 'test/screenshots',
    use: { variant, ...(name === 'small' && { viewport: { width: 320, height: 568 } }) },
  }),
);

export default defineConfig<{ variant: Variant }>({
  globalSetup: './test/support/browser/global-setup.ts',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...screenshotProjects,
    { name: 'benchmark', testDir: 'benchmarks', timeout: 1_200_000 },
  ],
});
