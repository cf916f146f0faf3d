import { readFileSync } from 'node:fs';

import { getBundlePath, PLATFORMS } from '../support/native-build';

function listSourcePaths(platform: string): string[] {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('holds the production entry and the routes', () => {
    expect(listSourcePaths(platform)).toEqual(expect.arrayContaining(['/index.ts', '/app/student/(tabs)/today.tsx']));
  });

  test('holds no tooling, server or browser module', () => {
    const excludedPath = /^\/(dev|test|scripts|benchmarks|server|node_modules\/(react-dom|react-native-web))\//;

    expect(listSourcePaths(platform).filter((sourcePath) => excludedPath.test(sourcePath))).toEqual([]);
  });

  test('holds no test login', () => {
    expect(readFileSync(getBundlePath(platform)).includes('tane.test')).toBe(false);
  });

  test('holds the URL in EXPO_PUBLIC_API_URL', () => {
    expect(readFileSync(getBundlePath(platform)).includes('https://api.example.com')).toBe(true);
  });
});
