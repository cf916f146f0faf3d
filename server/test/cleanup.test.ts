import { addDays, addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { deleteExpiredRows } from '../src/db/cleanup.js';
import { authTokens, rateLimits, signInCodes } from '../src/db/schema/index.js';
import { NOW } from './support/records.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

test.each([
  ['5 minutes', addMinutes(NOW, 5), { codeCount: 1, rateLimitCount: 1, tokenCount: 1 }],
  ['1 day', addDays(NOW, 1), { codeCount: 0, rateLimitCount: 0, tokenCount: 1 }],
  ['91 days', addDays(NOW, 91), { codeCount: 0, rateLimitCount: 0, tokenCount: 0 }],
])('a cleanup after %s deletes only the expired rows', async (_description, cleanupTime, expectedCounts) => {
  const { accountId, email } = await api.signIn();
  await api.http.post('/auth/request').send({ email, language: 'en' });
  await api.database.insert(rateLimits).values({ key: accountId, expire: addMinutes(NOW, 15).getTime() });

  await deleteExpiredRows(api.database, cleanupTime);

  expect({
    codeCount: await api.database.$count(signInCodes, eq(signInCodes.email, email)),
    rateLimitCount: await api.database.$count(rateLimits, eq(rateLimits.key, accountId)),
    tokenCount: await api.database.$count(authTokens, eq(authTokens.accountId, accountId)),
  }).toEqual(expectedCounts);
});
