import { connect } from "node:net";
import { pipeline } from "node:stream";

import pg from "pg";

import { startTcpServer } from "./tcpServer";

/** A loopback TCP proxy in front of a test database. */
export async function startDatabaseProxy(database) {
  const { host, port, user, password } = new pg.Client(database.url);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  let isAvailable = true;
  const server = await startTcpServer((socket) => {
    if (isAvailable) pipeline(socket, connect({ ...target, noDelay: true }), socket, () => {});
    else socket.destroy();
  });
  const url = new URL(`postgres://127.0.0.1:${server.port}/${database.name}`);
  url.username = user;
  url.password = password ?? "";

  return {
    url: url.href,
    /** Drops every connection, new ones included, until `endOutage`. */
    startOutage() {
      isAvailable = false;
      server.destroyConnections();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
