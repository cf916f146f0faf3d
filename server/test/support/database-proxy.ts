import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { bindServer } from '../../src/http/listener.js';

/** Starts a loopback TCP proxy in front of PostgreSQL, to simulate an outage without stopping the server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let outageTrigger: string | undefined;

  function startOutage(): void {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (data) => {
      if (outageTrigger !== undefined && data.includes(outageTrigger)) {
        startOutage();
      } else {
        destination.write(data);
      }
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(Number(target.port || 5432), target.hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  const proxyUrl = new URL(target);
  proxyUrl.host = `127.0.0.1:${await bindServer(server, 0, '127.0.0.1')}`;

  return {
    databaseUrl: proxyUrl.href,
    startOutage,
    /** Starts the outage in place of forwarding the first packet, in either direction, that contains `text`. */
    startOutageAt(text: string): void {
      outageTrigger = text;
    },
    endOutage(): void {
      isAvailable = true;
      outageTrigger = undefined;
    },
    async close(): Promise<void> {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
