import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/directories';
import { runExpo } from '../../scripts/expo-cli';
import { getBundlePath, IS_BYTECODE_SUPPORTED, PLATFORMS } from './native-build';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'index.ts', 'assets', 'modules', 'plugins', 'src', 'targets'];

const BUILD_ENVIRONMENT = { EXPO_PUBLIC_API_URL: 'https://api.example.com', APPLE_TEAM_ID: 'EXAMPLE123' };

function exportBundles(buildDirectory: string): void {
  const bytecodeFlags = IS_BYTECODE_SUPPORTED ? [] : ['--no-bytecode'];
  const outputDirectory = path.join(buildDirectory, 'bundles');
  // Metro caches modules with their inlined variables, and a real build must not reuse the example URL.
  const cacheDirectory = path.join(tmpdir(), 'tane-metro-cache');
  mkdirSync(cacheDirectory, { recursive: true });
  runExpo(['export', '--output-dir', outputDirectory, ...bytecodeFlags, '--source-maps'], {
    ...BUILD_ENVIRONMENT,
    TMPDIR: cacheDirectory,
  });
  for (const platform of PLATFORMS) {
    console.log(`${platform} bundle: ${(statSync(getBundlePath(platform)).size / 1e6).toFixed(2)} MB`);
  }
}

/** Prebuild and its plugins write into the working directory, so it runs in a copy of the project. */
function generateNativeProjects(buildDirectory: string): void {
  for (const name of PREBUILD_INPUTS.filter(existsSync)) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(buildDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(buildDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], BUILD_ENVIRONMENT, buildDirectory);
}

/** Jest's global setup for test/native-build. It builds into a temporary directory, which is removed on exit. */
export default function createNativeBuild(): void {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'tane-native-'));
  process.env.NATIVE_BUILD_DIRECTORY = buildDirectory;
  process.on('exit', () => rmSync(buildDirectory, { recursive: true }));
  generateNativeProjects(buildDirectory);
  exportBundles(buildDirectory);
}
