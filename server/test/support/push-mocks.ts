import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';

import express from 'express';
import { generate as generateCertificate } from 'selfsigned';

import { createApnsTransport } from '../../src/features/push/apns-transport.js';
import { createFcmTransport } from '../../src/features/push/fcm-transport.js';
import type { PushTransport } from '../../src/features/push/push-sender.js';
import { bindServer, startHttpListener } from '../../src/http/listener.js';

type MockResponse = { status: number; body: object };

/** A loopback push service, and the real transport connected to it. */
export type PushMock = {
  transport: PushTransport;
  requests: { token: string; path: string; headers: IncomingHttpHeaders; body: unknown }[];
  /** The responses that a token receives, in order, before it is accepted. */
  failuresByToken: Map<string, MockResponse[]>;
  close: () => Promise<void>;
};

const SUCCESS_RESPONSE: MockResponse = { status: 200, body: {} };
const IP_ADDRESS_NAME_TYPE = 7;
const PEM_ENCODING = { type: 'pkcs8', format: 'pem' } as const;

export async function startApnsMock(): Promise<PushMock> {
  const requests: PushMock['requests'] = [];
  const failuresByToken: PushMock['failuresByToken'] = new Map();
  const { private: tlsKey, cert } = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
  });
  const server = createSecureServer({ key: tlsKey, cert }, (request, response) => {
    void json(request).then((body) => {
      const token = request.url.replace('/3/device/', '');
      requests.push({ token, path: request.url, headers: request.headers, body });
      const result = failuresByToken.get(token)?.shift() ?? SUCCESS_RESPONSE;
      response.writeHead(result.status).end(JSON.stringify(result.body));
    });
  });
  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export(PEM_ENCODING);
  const transport = createApnsTransport('app.tane.study', {
    token: { key, keyId: 'KEY1234567', teamId: 'TEAM123456' },
    address: '127.0.0.1',
    port: await bindServer(server, 0, '127.0.0.1'),
    ca: [cert],
    connectionRetryLimit: 0,
  });
  return {
    transport,
    requests,
    failuresByToken,
    async close() {
      server.close();
      await once(server, 'close');
    },
  };
}

export async function startFcmMock(): Promise<PushMock> {
  const requests: PushMock['requests'] = [];
  const failuresByToken: PushMock['failuresByToken'] = new Map();
  const app = express();
  app.post('/token', (_request, response) => {
    response.json({ access_token: 'mock-access-token', token_type: 'Bearer', expires_in: 3600 });
  });
  app.post('/v1/*path', express.json(), ({ path, headers, body }, response) => {
    const { token } = body.message;
    requests.push({ token, path, headers, body });
    const result = failuresByToken.get(token)?.shift() ?? SUCCESS_RESPONSE;
    response.status(result.status).json(result.body);
  });
  const { port, close } = await startHttpListener(app, 0, '127.0.0.1');
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export(PEM_ENCODING);
  const transport = createFcmTransport(
    { project_id: 'tane-test', client_email: 'push@tane.test', private_key: key.toString() },
    // Every request, including the one for the access token, goes to the mock.
    {
      fetchImplementation: (input, init) =>
        fetch(`http://127.0.0.1:${port}${new URL(new Request(input).url).pathname}`, init),
    },
  );
  return { transport, requests, failuresByToken, close };
}
