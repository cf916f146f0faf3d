import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { expect, test } from 'vitest';

import { signInCodes } from '../../src/db/schema/index.js';
import { createLogger } from '../../src/lib/logger.js';
import { createApiClient } from '../support/api-client.js';
import { NOW } from '../support/records.js';
import { createEmailAddress, startTestApi } from '../support/test-api.js';

const api = await startTestApi();

/** Returns the code that arrived by email. */
async function requestCode(email: string, language = 'en'): Promise<string> {
  await api.http.post('/auth/request').send({ email, language }).expect(204);
  return api.emails.at(-1)?.code ?? '';
}

function verifyCode(email: string, code: string) {
  return api.http.post('/auth/verify').send({ email, code });
}

function sendWrongCodes(email: string, code: string, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
}

test('an emailed code yields a working token', async () => {
  const email = createEmailAddress();

  const { body } = await verifyCode(email, await requestCode(email));

  expect(body).toEqual({ token: expect.any(String), accountId: expect.any(String), email });
  expect(await createApiClient(api.apiUrl, body.token).sync()).toMatchObject({ hasMore: false });
});

test.each([
  ['tr', 'Tane giriş kodun'],
  ['en', 'Your Tane sign-in code'],
])('the %s email shows the code in its subject and its HTML', async (language, subject) => {
  const email = createEmailAddress();

  const code = await requestCode(email, language);

  expect(api.emails.at(-1)).toMatchObject({
    to: email,
    subject: `${subject}: ${code}`,
    html: expect.stringContaining(code),
  });
});

test('" ALI@Example.com " signs in to the account of ali@example.com', async () => {
  const { accountId } = await api.signIn('ali@example.com');

  const { body } = await verifyCode('Ali@example.COM', await requestCode(' ALI@Example.com '));

  expect(body).toMatchObject({ accountId, email: 'ali@example.com' });
});

test.each(['', 'ali', 'ali@', 'ali@example.com, veli@example.com', 'ali@example.com\r\nBcc: veli@example.com'])(
  'the address %j is refused',
  async (email) => {
    const { body } = await api.http.post('/auth/request').send({ email, language: 'en' });

    expect(body.error).toEqual({ code: 'invalid_request', message: 'body.email: Invalid email address' });
  },
);

test.each([' ', '-'])('a code grouped with "%s" is accepted', async (separator) => {
  const email = createEmailAddress();
  const code = await requestCode(email);

  const response = await verifyCode(email, code.slice(0, 3) + separator + code.slice(3));

  expect(response.status).toBe(200);
});

test('a wrong code and an address without a code get the same refusal', async () => {
  const { email } = await api.signIn();

  const [wrongCodeResponse] = await sendWrongCodes(email, await requestCode(email), 1);
  const unknownAddressResponse = await verifyCode(createEmailAddress(), '123456');

  expect(unknownAddressResponse).toMatchObject({ status: 401, body: { error: { code: 'invalid_code' } } });
  expect(wrongCodeResponse?.body).toEqual(unknownAddressResponse.body);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i concurrent wrong attempts, the right code gets %i', async (attemptCount, expectedStatus) => {
  const email = createEmailAddress();
  const code = await requestCode(email);
  await sendWrongCodes(email, code, attemptCount);

  const response = await verifyCode(email, code);

  expect(response.status).toBe(expectedStatus);
});

test.each([
  [9, 200],
  [11, 401],
])('a code used after %i minutes gets %i', async (elapsedMinutes, expectedStatus) => {
  const email = createEmailAddress();
  const code = await requestCode(email);
  api.clock.setTime(addMinutes(NOW, elapsedMinutes));

  const response = await verifyCode(email, code);

  expect(response.status).toBe(expectedStatus);
});

test('a code sent twice at the same time works once', async () => {
  const email = createEmailAddress();
  const code = await requestCode(email);

  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

test('a new code replaces the old one', async () => {
  const email = createEmailAddress();
  const codes = ['111111', '222222'];
  const http = supertest(await api.startInstance({ generateSignInCode: () => codes.shift() ?? '' }));
  await http.post('/auth/request').send({ email, language: 'en' });
  await http.post('/auth/request').send({ email, language: 'en' });

  expect((await verifyCode(email, '111111')).status).toBe(401);
  expect((await verifyCode(email, '222222')).status).toBe(200);
});

test('a new code works after the old one was voided', async () => {
  const email = createEmailAddress();
  await sendWrongCodes(email, await requestCode(email), 5);

  const response = await verifyCode(email, await requestCode(email));

  expect(response.status).toBe(200);
});

test('the stored hash of a code depends on the secret', async () => {
  const email = createEmailAddress();
  const code = await requestCode(email);
  const http = supertest(await api.startInstance({ authSecret: 'another secret' }));

  const response = await http.post('/auth/verify').send({ email, code });

  const [storedCode] = await api.database.select().from(signInCodes).where(eq(signInCodes.email, email));
  expect(storedCode?.codeHash).not.toContain(code);
  expect(response.status).toBe(401);
});

test('a failed delivery is reported as service_unavailable', async () => {
  const mailer = { send: () => Promise.reject(new Error('SMTP timeout')) };
  const http = supertest(await api.startInstance({ mailer, logger: createLogger('silent') }));

  const response = await http.post('/auth/request').send({ email: createEmailAddress(), language: 'en' });

  expect(response).toMatchObject({ status: 503, body: { error: { code: 'service_unavailable' } } });
});
