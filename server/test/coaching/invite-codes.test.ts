import { addHours, addMinutes } from 'date-fns';
import { expect, test } from 'vitest';

import { createRateLimiter, RATE_LIMITS } from '../../src/http/rate-limiter.js';
import { createApiClient } from '../support/api-client.js';
import {
  insertLinks,
  linkUsers,
  pullLiveRecords,
  requestInviteCode,
  signInCoach,
  signInLinkedPair,
  signInStudent,
} from '../support/coaching.js';
import { NOW } from '../support/records.js';
import { startTestApi, type TestUser } from '../support/test-api.js';

const api = await startTestApi();

/** Returns the error code, or "linked". */
async function redeemCode(coach: Pick<TestUser, 'http'>, code: string): Promise<unknown> {
  const { body } = await coach.http.post('/links').send({ code });
  return body.error?.code ?? 'linked';
}

async function signInWithCode() {
  const student = await signInStudent(api);
  return { student, code: await requestInviteCode(student), coach: await signInCoach(api) };
}

test('a code has six unambiguous characters and can be read again', async () => {
  const { student, code } = await signInWithCode();

  const { body } = await student.http.get('/invite-code');

  expect(code).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  expect(body.inviteCode).toEqual({ code, expiresAt: expect.stringMatching(/^2027-01-09T09:0/) });
});

test('a redeemed code links both sides', async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);

  const link = { id: linkId, lastMessage: null, unreadCount: 0 };
  expect((await coach.http.get('/links')).body.links).toMatchObject([
    { ...link, partnerId: student.accountId, partnerName: 'Ayşe' },
  ]);
  expect((await student.http.get('/links')).body.links).toMatchObject([
    { ...link, partnerId: coach.accountId, partnerName: 'Murat' },
  ]);
});

test.each([
  ['tr', 'Yeni koç', 'Murat artık koçun ve ilerlemeni görebilir.'],
  ['en', 'New coach', 'Murat is now your coach and can see your progress.'],
] as const)('a student with language %s is notified of a new link', async (language, title, body) => {
  const { student } = await signInLinkedPair(api, { language });

  expect(await pullLiveRecords(student, 'notifications')).toMatchObject([
    { kind: 'coach_linked', parameters: { coachName: 'Murat' } },
  ]);
  expect(api.sentPushes.at(-1)).toEqual({ profileId: student.accountId, title, body, url: '/student/coaches' });
});

test('case, spaces and hyphens in a code are ignored', async () => {
  const { coach, code } = await signInWithCode();

  expect(await redeemCode(coach, ` ${code.slice(0, 3).toLowerCase()} - ${code.slice(3)}\n`)).toBe('linked');
});

test.each([
  ['23:55', addMinutes(addHours(NOW, 24), -5), 'linked'],
  ['24:05', addMinutes(addHours(NOW, 24), 5), 'invalid_invite_code'],
])('a code entered after %s hours', async (_age, instant, expectedResult) => {
  const { coach, code } = await signInWithCode();
  api.clock.setTime(instant);

  expect(await redeemCode(coach, code)).toBe(expectedResult);
});

test.each(['000000', 'ABC', 'ÇĞİÖŞÜ', '%'])('the unknown code %s is invalid', async (code) => {
  expect(await redeemCode(await signInCoach(api), code)).toBe('invalid_invite_code');
});

test('a used code is invalid and no longer shown', async () => {
  const { coach, student, code } = await signInWithCode();
  await redeemCode(coach, code);

  expect(await redeemCode(await signInCoach(api), code)).toBe('invalid_invite_code');
  expect((await student.http.get('/invite-code')).body).toEqual({ inviteCode: null });
});

test('a new code replaces the previous one', async () => {
  const { coach, student, code } = await signInWithCode();
  await requestInviteCode(student);

  expect(await redeemCode(coach, code)).toBe('invalid_invite_code');
});

test('a coach cannot create a code, and a student cannot redeem one', async () => {
  const { coach, student, code } = await signInWithCode();

  expect((await coach.http.post('/invite-code')).status).toBe(403);
  expect(await redeemCode(student, code)).toBe('forbidden');
});

test('a code refused as already linked stays usable', async () => {
  const { coach, student } = await signInLinkedPair(api);
  const code = await requestInviteCode(student);

  expect(await redeemCode(coach, code)).toBe('already_linked');
  expect(await redeemCode(await signInCoach(api), code)).toBe('linked');
});

test('coaches racing for one code produce one link', async () => {
  const { student, code } = await signInWithCode();
  const coaches = await Promise.all(Array.from({ length: 6 }, () => signInCoach(api)));

  const results = await Promise.all(coaches.map((coach) => redeemCode(coach, code)));

  expect(results.sort()).toEqual([...Array(5).fill('invalid_invite_code'), 'linked']);
  expect((await student.http.get('/links')).body.links).toHaveLength(1);
});

test('a fourth coach is refused until the student unlinks one', async () => {
  const { student, linkId } = await signInLinkedPair(api);
  await linkUsers(await signInCoach(api), student);
  await linkUsers(await signInCoach(api), student);
  const [fourthCoach, fifthCoach, code] = await Promise.all([
    signInCoach(api),
    signInCoach(api),
    requestInviteCode(student),
  ]);

  const results = await Promise.all([redeemCode(fourthCoach, code), redeemCode(fifthCoach, code)]);
  await student.http.delete(`/links/${linkId}`);

  expect(results).toEqual(['too_many_coaches', 'too_many_coaches']);
  expect(await redeemCode(fourthCoach, code)).toBe('linked');
});

test('concurrent redemptions stop at 200 students and consume one code', async () => {
  const coach = await signInCoach(api);
  await insertLinks(api, coach, 199);
  const students = await Promise.all(Array.from({ length: 6 }, () => signInStudent(api)));
  const codes = await Promise.all(students.map(requestInviteCode));

  const results = await Promise.all(codes.map((code) => redeemCode(coach, code)));

  const codeResponses = await Promise.all(students.map((student) => student.http.get('/invite-code')));
  expect(results.sort()).toEqual(['linked', ...Array(5).fill('too_many_students')]);
  expect(codeResponses.filter(({ body }) => body.inviteCode === null)).toHaveLength(1);
});

test('a role change voids the code', async () => {
  const { coach, student, code } = await signInWithCode();
  await student.http.put('/profile/role').send({ role: 'coach' }).expect(200);

  expect(await redeemCode(coach, code)).toBe('invalid_invite_code');
});

test.each([
  ['inviteAttemptsPerAccount', (coach: TestUser) => coach.accountId],
  ['inviteAttemptsPerIp', () => '127.0.0.1'],
] as const)('a valid code is refused once %s is exhausted', async (limitName, getKey) => {
  const { coach, code } = await signInWithCode();
  const rateLimiter = createRateLimiter(api.database, limitName);
  await Promise.all(
    Array.from({ length: RATE_LIMITS[limitName].points }, () => rateLimiter.consume(limitName, getKey(coach))),
  );
  const client = createApiClient(await api.startInstance({ rateLimiter }), coach.token);

  expect(await redeemCode(client, code)).toBe('rate_limited');
});
