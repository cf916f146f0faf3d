import { afterAll, expect, test } from 'vitest';

import { connectDatabase } from '../../src/db/database.js';
import { createApiClient, type ApiClient } from '../support/api-client.js';
import { AFTER_CREATION, buildRecord, NOW, TODAY } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();
const secondDatabase = connectDatabase(api.databaseUrl, api.context.logger);
const secondApiUrl = await api.startInstance({ database: secondDatabase });

afterAll(() => secondDatabase.$client.end());

async function signInOnBothInstances() {
  const phone = await api.signIn();
  const subject = buildRecord('subjects');
  await phone.sync({ subjects: [subject] });
  return { phone, tablet: createApiClient(secondApiUrl, phone.token), subject };
}

/** Returns a device that follows its cursor and remembers the id of every entry it has pushed or pulled. */
function createDevice(client: ApiClient, subjectId: string) {
  const entryIds = new Set<string>();
  let cursor: string | null = null;

  async function syncEntries(entries: { id: string }[] = []): Promise<void> {
    const result = await client.sync({ questionEntries: entries }, cursor);
    [...entries, ...(result.changes.questionEntries ?? [])].forEach((entry) => entryIds.add(entry.id));
    cursor = result.cursor;
  }

  async function pushEntriesOneByOne(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      await syncEntries([buildRecord('questionEntries', { subjectId, solved: 20 })]);
    }
  }

  return { entryIds, syncEntries, pushEntriesOneByOne };
}

test('four devices that write concurrently through two instances miss no entry', async () => {
  const { phone, tablet, subject } = await signInOnBothInstances();
  const devices = [phone, tablet, phone, tablet].map((client) => createDevice(client, subject.id));

  await Promise.all(devices.map((device) => device.pushEntriesOneByOne(25)));
  await Promise.all(devices.map((device) => device.syncEntries()));

  const { body } = await tablet.http.get('/daily-stats').query({ from: TODAY, to: TODAY });
  expect(devices.map((device) => device.entryIds.size)).toEqual([100, 100, 100, 100]);
  expect(body.days).toMatchObject([{ questions: 2000 }]);
});

test('of two concurrent renames on two instances, the newer wins', async () => {
  const { phone, tablet, subject } = await signInOnBothInstances();

  await Promise.all([
    phone.sync({ subjects: [{ ...subject, name: 'Newer', updatedAt: NOW }] }),
    tablet.sync({ subjects: [{ ...subject, name: 'Older', updatedAt: AFTER_CREATION }] }),
  ]);

  expect((await tablet.sync()).changes.subjects).toMatchObject([{ name: 'Newer' }]);
});
