import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Lets the Expo CLI run without internet access: no version check, DevTools download or telemetry. */
export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI to completion. Its output appears only in the error of a failed run. */
export function runExpo(cliArguments: string[], environment: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
