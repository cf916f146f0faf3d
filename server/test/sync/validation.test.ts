import { expect, test } from 'vitest';

import { buildSyncRequest } from '../support/api-client.js';
import { BEFORE_CREATION, buildRecord } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();

const section = { sectionKey: 'turkish', solved: 40, correct: 30, blankCount: 2 };
const oversizedParameters = Object.fromEntries(Array.from({ length: 170_000 }, (_, index) => [index, 0]));

test.each([
  ['correct above solved', 'questionEntries', { solved: 10, correct: 12, blankCount: 0 }],
  ['more blanks than remaining questions', 'questionEntries', { solved: 10, correct: 8, blankCount: 3 }],
  ['501 solved', 'questionEntries', { solved: 501 }],
  ['a fractional count', 'questionEntries', { solved: 20.5 }],
  ['30 February', 'questionEntries', { date: '2027-02-30' }],
  ['a date in the year 0', 'questionEntries', { date: '0000-01-01' }],
  ['a timestamp in the year 0', 'subjects', { createdAt: '0000-01-01T00:00:00.000Z' }],
  ['a malformed timestamp', 'subjects', { createdAt: 'yesterday' }],
  ['a malformed id', 'subjects', { id: 'abc' }],
  ['a missing field', 'subjects', { name: undefined }],
  ['a blank name', 'subjects', { name: '  ' }],
  ['a name of 41 characters', 'subjects', { name: 'a'.repeat(41) }],
  ['NUL in a name', 'subjects', { name: 'a\0b' }],
  ['a lone surrogate in a name', 'subjects', { name: 'a\ud83d' }],
  ['NUL in a JSON key', 'notifications', { parameters: { 'a\0': 'b' } }],
  ['170,000 parameters', 'notifications', { parameters: oversizedParameters }],
  ['an end before the start', 'focusSessions', { endedAt: BEFORE_CREATION }],
  ['a running state', 'focusSessions', { state: 'running' }],
  ['a repeated section', 'mockExams', { sections: [section, section] }],
  ['500,000 sections', 'mockExams', { sections: Array(500_000).fill(0) }],
] as const)('a record with %s is rejected alone', async (_description, collection, fields) => {
  const user = await api.signIn();
  const invalidRecord = { ...buildRecord(collection), ...fields };
  const deck = buildRecord('decks');

  const { rejected } = await user.sync({ [collection]: [invalidRecord], decks: [deck] });

  expect(rejected).toEqual([{ collection, id: invalidRecord.id, code: 'invalid_record' }]);
  expect((await user.sync()).changes).toEqual({ decks: [deck] });
});

test.each(["'); drop table subjects; --", '"\\u0000" {a,b} $1', 'Işık 🌱 İĞ', 'NULL'])(
  'the name %j is stored as text',
  async (name) => {
    const user = await api.signIn();

    await user.sync({ subjects: [buildRecord('subjects', { name })] });

    expect((await user.sync()).changes.subjects).toMatchObject([{ name }]);
  },
);

test('ids and timestamps are returned in their canonical format', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects');
  const fields = {
    id: subject.id.toUpperCase(),
    createdAt: '2027-01-08T08:00:00Z',
    updatedAt: '2027-01-08T08:00:00.000999Z',
  };

  await user.sync({ subjects: [{ ...subject, ...fields }] });

  expect((await user.sync()).changes.subjects).toEqual([subject]);
});

test.each([
  ['501 records', { decks: Array.from({ length: 501 }, () => buildRecord('decks')) }, 'at most 500 records'],
  ['an unknown collection', { notes: [buildRecord('decks')] }, 'notes'],
  ['a record without an id', { subjects: [{ name: 'Fizik' }] }, 'string id'],
  ['null in place of a list', { subjects: null }, 'array'],
])('a batch with %s is refused as a whole', async (_description, changes, expectedMessage) => {
  const user = await api.signIn();

  const { body } = await user.http.post('/sync').send(buildSyncRequest(changes)).expect(400);

  expect(body.error).toEqual({ code: 'invalid_request', message: expect.stringContaining(expectedMessage) });
});
