import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Above the usual 60 s idle timeout of a reverse proxy, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export type HttpListener = {
  port: number;
  /** Stops accepting connections and waits for running requests, for at most `SHUTDOWN_TIMEOUT_MS`. */
  close: () => Promise<void>;
};

/** Binds `server` and returns its port, which the operating system chooses when `port` is 0. */
export async function bindServer(server: Server, port: number, host: string | undefined): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }
  return address.port;
}

export async function startHttpListener(
  app: RequestListener,
  port: number,
  host: string | undefined,
): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  return {
    port: await bindServer(server, port, host),
    async close() {
      const timeout = setTimeout(() => {
        server.closeAllConnections();
      }, SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timeout);
    },
  };
}
