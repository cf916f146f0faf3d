import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './directories';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Lets the Expo CLI run without internet access: no version check, DevTools download or telemetry. */
export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI to completion. Its output appears only in the error of a failed run. */
export function runExpo(
  cliArguments: string[],
  environment: Record<string, string> = {},
  workingDirectory = ROOT_DIRECTORY,
): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: workingDirectory,
    // A test runner sets NODE_ENV to "test", under which Babel would not compile for release.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
