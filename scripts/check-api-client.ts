// Fails if the generated API client differs from what server/openapi.json produces.
// The server's tests compare that document with the routes.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { exitWithMessage } from './prerequisites';

const CLIENT_DIRECTORY = 'src/services/api/generated';
const EXPECTED_DIRECTORY = './dist/api-client';

function readContentsByPath(directory: string): Map<string, string> {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.ts'),
  );
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(path.join(directory, filePath), 'utf8')]));
}

execFileSync('openapi-ts', ['--silent', '--output', EXPECTED_DIRECTORY], { stdio: 'inherit' });
if (!isDeepStrictEqual(readContentsByPath(CLIENT_DIRECTORY), readContentsByPath(EXPECTED_DIRECTORY))) {
  exitWithMessage(`${CLIENT_DIRECTORY} does not match server/openapi.json: run "npm run generate:api".`);
}
console.log(`${CLIENT_DIRECTORY} matches server/openapi.json.`);
