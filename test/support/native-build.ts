import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

export const PLATFORMS = ['ios', 'android'];

/** The Hermes compiler is not published for Linux on Arm. */
export const IS_BYTECODE_SUPPORTED = process.platform !== 'linux' || process.arch === 'x64';

/** Resolves a path such as `ios/Tane/Info.plist` in the project that `expo prebuild` generated. */
export function getPrebuildPath(relativePath: string): string {
  return path.join(process.env.NATIVE_BUILD_DIRECTORY ?? '', relativePath);
}

export function readPrebuildFile(relativePath: string): string {
  return readFileSync(getPrebuildPath(relativePath), 'utf8');
}

export function readPrebuildPlist(relativePath: string): Record<string, unknown> {
  return { ...plist.parse(readPrebuildFile(relativePath)) };
}

export async function readAndroidManifest() {
  const manifestPath = getPrebuildPath('android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** Returns the path of the production bundle. Its source map is beside it, with the suffix `.map`. */
export function getBundlePath(platform: string): string {
  const { fileMetadata } = JSON.parse(readPrebuildFile('bundles/metadata.json'));
  return getPrebuildPath(`bundles/${fileMetadata[platform].bundle}`);
}
