import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { create as createAxios, type AxiosInstance } from 'axios';

import { SERVER_DIRECTORY } from '../../scripts/directories';
import { TEST_START_MS } from './test-time';

type ReceivedEmail = { to: string; subject: string; text: string; html: string; code: string };

export type TestServer = {
  apiUrl: string;
  databaseUrl: string;
  /** An HTTP client for the server's `/dev` routes. */
  controls: AxiosInstance;
  /** The server's clock keeps running from `nowMs`. */
  setNowMs: (nowMs: number) => Promise<void>;
  getLastEmail: (address: string) => Promise<ReceivedEmail>;
  /** Ends the server, which drops its database. */
  stopServer: () => Promise<void>;
};

/** Starts the real API in another process, on a free loopback port and a new database, at `TEST_START_MS`. */
export async function startTestServer(): Promise<TestServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/test-server.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), 'line'), exitEvent]);
  if (typeof firstLine !== 'string') throw new Error(`The test server exited with code ${firstLine} during startup`);

  const { apiUrl, databaseUrl } = JSON.parse(firstLine);
  const controls = createAxios({ baseURL: `${apiUrl}/dev`, headers: { Connection: 'close' } });
  const server: TestServer = {
    apiUrl,
    databaseUrl,
    controls,
    async setNowMs(nowMs) {
      await controls.put('/clock', { now: new Date(nowMs).toISOString() });
    },
    async getLastEmail(address) {
      const { data: emails } = await controls.get<ReceivedEmail[]>('/emails');
      const email = emails.findLast(({ to }) => to === address);
      if (!email) throw new Error(`No email was sent to address ${address}`);
      return email;
    },
    async stopServer() {
      child.stdin.end();
      await exitEvent;
    },
  };
  await server.setNowMs(TEST_START_MS);
  return server;
}
