import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { z } from 'zod';

const AUTH_SECRET = randomBytes(32).toString('hex');

const listeningLogSchema = z.object({ msg: z.literal('Listening'), port: z.number(), pid: z.number() });

export type ProductionServer = {
  apiUrl: string;
  pid: number;
  /** Sends SIGTERM and returns the exit code. */
  stop: () => Promise<number | null>;
};

async function waitForListening(stdout: Readable): Promise<z.infer<typeof listeningLogSchema>> {
  for await (const line of createInterface(stdout)) {
    const result = listeningLogSchema.safeParse(JSON.parse(line));
    if (result.success) {
      return result.data;
    }
  }
  throw new Error('The server exited before it was listening');
}

/** Runs `dist/main.js` of `directory` on a free loopback port. */
export async function startProductionServer(
  directory: string,
  databaseUrl: string,
  smtpUrl: string,
): Promise<ProductionServer> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: databaseUrl,
      AUTH_SECRET,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Tane <no-reply@example.com>',
      TRUSTED_PROXY_COUNT: '0',
    },
  });
  const exit = once(child, 'exit');
  const { port, pid } = await waitForListening(child.stdout);
  child.stdout.resume();
  return {
    apiUrl: `http://127.0.0.1:${port}`,
    pid,
    async stop() {
      child.kill('SIGTERM');
      await exit;
      return child.exitCode;
    },
  };
}
