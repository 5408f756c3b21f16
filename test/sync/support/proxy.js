import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { EMULATOR_HOST } from '../../../dev/emulators/settings.js';

/** Starts a loopback TCP proxy to the emulator on `targetPort`. */
export async function startProxy(targetPort) {
  const clientSockets = new Set();
  let isBlocked = false;
  let shouldDropResponse = false;

  function forwardConnection(clientSocket) {
    const serverSocket = connect({ host: EMULATOR_HOST, port: targetPort, noDelay: true });
    clientSockets.add(clientSocket);
    serverSocket.on('data', () => {
      if (shouldDropResponse) clientSocket.destroy();
      shouldDropResponse = false;
    });
    pipeline(clientSocket, serverSocket, clientSocket, () => {
      clientSockets.delete(clientSocket);
      serverSocket.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (socket) =>
    isBlocked ? socket.destroy() : forwardConnection(socket),
  );
  await once(server.listen(0, EMULATOR_HOST), 'listening');

  /** Destroys the open connections, and each new one until `unblock`. */
  function block() {
    isBlocked = true;
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    port: server.address().port,
    block,
    unblock() {
      isBlocked = false;
    },
    /** Delivers the next request, and destroys its connection when the response arrives. */
    dropNextResponse() {
      shouldDropResponse = true;
    },
    async close() {
      block();
      await once(server.close(), 'close');
    },
  };
}
