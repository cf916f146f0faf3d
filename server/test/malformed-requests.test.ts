import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { COLLECTION_NAMES } from '../src/features/records/schemas.js';
import { routes } from '../src/routes.js';
import { buildSyncRequest } from './support/api-client.js';
import { signInWithRecords } from './support/populated-account.js';
import { AFTER_CREATION } from './support/records.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

const OVERSIZED_BODY = JSON.stringify({ padding: 'a'.repeat(2 * 1024 * 1024) });

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud800', 2 ** 31, -(2 ** 53), 1e308, '0000-01-01', '9999-12-31', '2999-12-31', '1970-01-01'),
  fc.constantFrom('0000-01-01T00:00:00Z', '2999-12-31T23:59:59.9999Z', '2027-01-08T08:00Z', '2027-01-08T08:00:60Z'),
);

test.each([
  ['truncated JSON', '{"cursor":', {}, 400, 'invalid_request'],
  ['an empty body', '', {}, 400, 'invalid_request'],
  ['100,000 nested arrays', '['.repeat(100_000) + ']'.repeat(100_000), {}, 400, 'invalid_request'],
  ['a form body', 'cursor=1', { 'Content-Type': 'application/x-www-form-urlencoded' }, 400, 'invalid_request'],
  ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=koi8' }, 400, 'invalid_request'],
  ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }, 400, 'invalid_request'],
  ['a body over 2 MB', OVERSIZED_BODY, {}, 413, 'payload_too_large'],
  ['gzip that inflates past 2 MB', gzipSync(OVERSIZED_BODY), { 'Content-Encoding': 'gzip' }, 413, 'payload_too_large'],
])('%s is refused', async (_description, body, headers, expectedStatus, expectedCode) => {
  const { token } = await api.signIn();

  const response = await fetch(`${api.apiUrl}/sync`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });

  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toEqual({ error: { code: expectedCode, message: expect.any(String) } });
});

test.each([
  ['/unknown', 'not_found'],
  ['/subjects/abc', 'invalid_request'],
  ['/subjects/%E0%A4%A', 'invalid_request'],
  ['/subjects?limit=501', 'invalid_request'],
  ['/subjects?limit=1&limit=2', 'invalid_request'],
  ['/subjects?cursor=%00', 'invalid_request'],
])('GET %s gets %s', async (url, expectedCode) => {
  const user = await api.signIn();

  const { body } = await user.http.get(url);

  expect(body.error.code).toBe(expectedCode);
});

test.each(routes.map((route) => route.contract).filter((contract) => contract.body))(
  '$method $path refuses arbitrary JSON',
  async ({ method, path }) => {
    const { user } = await signInWithRecords(api);
    const url = path.replace(/\{\w+\}/g, user.accountId);

    const property = fc.asyncProperty(valueArbitrary, async (body) => {
      const response = await user.http[method](url).type('json').send(JSON.stringify(body));

      expect(response.status).toBe(400);
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  },
);

test.each(COLLECTION_NAMES)('no value in a field of %s fails the batch', async (collection) => {
  const { user, records, cursor } = await signInWithRecords(api);
  const [record] = records[collection];
  let updatedAtMs = Date.parse(AFTER_CREATION);
  const fieldArbitrary = fc.constantFrom(...Object.keys(record).filter((field) => field !== 'id'));

  const property = fc.asyncProperty(fieldArbitrary, valueArbitrary, async (field, value) => {
    const changedRecord = { ...record, updatedAt: new Date(updatedAtMs++), [field]: value };

    const response = await user.http.post('/sync').send(buildSyncRequest({ [collection]: [changedRecord] }, cursor));

    expect(response.status).toBe(200);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
