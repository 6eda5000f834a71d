import { once } from "node:events";
import { createServer } from "node:net";

import { onTestFinished } from "vitest";

/** A loopback server that closes when the test ends. */
export async function startTcpServer(handleConnection) {
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on("error", () => {}).on("close", () => sockets.delete(socket));
    handleConnection(socket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function destroyConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function close() {
    destroyConnections();
    return new Promise((resolve) => server.close(resolve));
  }

  onTestFinished(close);
  return { port: server.address().port, destroyConnections, close };
}
