import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the server of `databaseUrl`, with faults that a test switches on. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAccepting = true;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const listener = createServer((clientSocket) => {
    if (!isAccepting) return clientSocket.resetAndDestroy();
    const databaseSocket = connect(Number(port || 5432), hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => {
    listener.close();
    dropConnections();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${listener.address().port}`;
  return {
    url: proxyUrl.href,
    dropConnections,
    /** Keeps the open connections open but forwards nothing more, like a lost network route. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe().resume();
    },
    startOutage() {
      isAccepting = false;
      dropConnections();
    },
    endOutage() {
      isAccepting = true;
    },
  };
}
