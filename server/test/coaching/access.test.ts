import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { routes } from '../../src/routes.js';
import {
  assignOneTask,
  buildAssignment,
  linkUsers,
  postThreadMessage,
  signInCoach,
  signInLinkedPair,
} from '../support/coaching.js';
import { signInWithRecords } from '../support/populated-account.js';
import { AFTER_CREATION, TODAY } from '../support/records.js';
import { startTestApi, type TestUser } from '../support/test-api.js';

const api = await startTestApi();

const EMPTY_LISTS = {
  '/links': { links: [] },
  '/coach/dashboard': { students: [], serverTime: expect.any(String) },
  '/coach/tasks': { tasks: [], nextCursor: null, openCount: 0, overdueCount: 0 },
};

// Derived from the route table, so that a new coach route is covered without an edit here.
const coachContracts = routes
  .map((route) => route.contract)
  .filter(({ path, operationId }) => /^\/(coach|links)/.test(path) && operationId !== 'redeemInviteCode');
const singleStudentContracts = coachContracts.filter(({ method, path }) => method !== 'get' || !(path in EMPTY_LISTS));

/** Returns a linked pair, and a function that sends a valid request about that pair to any coach route. */
async function createScenario() {
  const { coach, student, linkId } = await signInLinkedPair(api);
  const task = await assignOneTask(coach, student);
  const lastMessageId = await postThreadMessage(student, linkId);

  function sendRequest(user: TestUser, { method, path }: Pick<(typeof coachContracts)[number], 'method' | 'path'>) {
    const url = path.replace('{linkId}', linkId).replace('{studentId}', student.accountId).replace('{taskId}', task.id);
    return user.http[method](url)
      .query({ from: TODAY, to: TODAY, studentId: student.accountId })
      .send({ ...buildAssignment([student]), id: randomUUID(), body: 'Merhaba', lastMessageId });
  }
  return { coach, student, linkId, sendRequest };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function unlinkCoach({ coach, student, linkId }: Scenario) {
  await student.http.delete(`/links/${linkId}`).expect(204);
  return coach;
}

test.each(coachContracts)('a linked coach may $method $path', async (contract) => {
  const { coach, sendRequest } = await createScenario();

  expect((await sendRequest(coach, contract)).ok).toBe(true);
});

describe.each([
  ['never linked', () => signInCoach(api)],
  ['just unlinked', unlinkCoach],
])('a coach who was %s', (_description, getCoach) => {
  test.each(singleStudentContracts)('gets not_found from $method $path', async (contract) => {
    const scenario = await createScenario();

    const response = await scenario.sendRequest(await getCoach(scenario), contract);

    expect(response.body).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
  });

  test.each(Object.entries(EMPTY_LISTS))('gets an empty list from %s', async (path, expectedBody) => {
    const scenario = await createScenario();

    const response = await scenario.sendRequest(await getCoach(scenario), { method: 'get', path });

    expect(response.body).toEqual(expectedBody);
  });
});

test("a student cannot read the coach's data through their link", async () => {
  const { coach, student } = await signInLinkedPair(api);

  expect((await student.http.get(`/coach/students/${coach.accountId}`)).status).toBe(404);
  expect((await student.http.get('/coach/dashboard')).body.students).toEqual([]);
});

test.each(coachContracts.filter(({ method }) => method === 'get'))(
  '$path holds no email address, session note, deck or quiz',
  async ({ path }) => {
    const { user: student, records } = await signInWithRecords(api);
    await student.sync({
      focusSessions: [{ ...records.focusSessions[0], note: 'Özel not', updatedAt: AFTER_CREATION }],
    });
    const coach = await signInCoach(api);
    const url = path.replace('{linkId}', await linkUsers(coach, student)).replace('{studentId}', student.accountId);

    const { text } = await coach.http.get(url).query({ from: TODAY, to: TODAY }).expect(200);

    const privateValues = [
      student.email,
      'Özel not',
      records.decks[0].title,
      records.cards[0].back,
      records.quizAttempts[0].id,
    ];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  },
);
