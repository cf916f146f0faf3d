import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { generateDrizzleJson } from 'drizzle-kit/api';
import { expect, test } from 'vitest';

import { MIGRATIONS_DIRECTORY } from '../src/db/migrate.js';
import * as schema from '../src/db/schema/index.js';
import { renderOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';

test('openapi.json matches the routes (fix: npm run generate:openapi)', async () => {
  const committedText = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committedText)).toEqual(JSON.parse(renderOpenApiDocument(routes)));
});

test('the migrations match the schema (fix: npm run generate:migration)', async () => {
  const snapshotDirectory = path.join(MIGRATIONS_DIRECTORY, 'meta');
  const snapshotNames = (await readdir(snapshotDirectory)).filter((name) => name.endsWith('_snapshot.json')).sort();
  const latestSnapshot = JSON.parse(await readFile(path.join(snapshotDirectory, ...snapshotNames.slice(-1)), 'utf8'));

  const currentSnapshot = generateDrizzleJson(schema);

  expect({ ...currentSnapshot, id: latestSnapshot.id, prevId: latestSnapshot.prevId }).toEqual(latestSnapshot);
});
