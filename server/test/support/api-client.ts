import supertest from 'supertest';

import type { RecordChanges } from '../../src/features/records/schemas.js';
import type { SyncResponse } from '../../src/features/sync/schemas.js';

export type SyncResult = Omit<SyncResponse, 'changes'> & { changes: RecordChanges };

export type ApiClient = {
  /** Sends requests with the client's token. */
  http: supertest.Agent;
  /** Pushes `changes`, pulls the page after `cursor`, and expects status 200. */
  sync: (changes?: object, cursor?: string | null) => Promise<SyncResult>;
};

export function buildSyncRequest(changes: object = {}, cursor: string | null = null) {
  return { cursor, timezone: 'Europe/Istanbul', changes };
}

export function createApiClient(apiUrl: string, token: string): ApiClient {
  const http = supertest.agent(apiUrl).auth(token, { type: 'bearer' });
  return {
    http,
    async sync(changes, cursor) {
      const response: { body: SyncResult } = await http
        .post('/sync')
        .send(buildSyncRequest(changes, cursor))
        .expect(200);
      return response.body;
    },
  };
}
