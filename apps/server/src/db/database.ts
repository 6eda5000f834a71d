import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction in it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

interface DatabaseOptions {
  poolSize?: number;
  onConnectionError?: (error: Error) => void;
}

const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

const SESSION_SETTINGS = [
  // Compiling a plan takes longer than any of our queries.
  "jit=off",
  // Frees the advisory locks of an unreachable host after a minute instead of 2 hours.
  "tcp_keepalives_idle=30",
  "tcp_keepalives_interval=10",
  "tcp_keepalives_count=3",
];

export function openDatabase(url: string, options: DatabaseOptions = {}): Database {
  const { poolSize, onConnectionError = () => {} } = options;
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // Connections keep their prepared plans, so idle ones are worth holding.
    idleTimeoutMillis: 300_000,
    // Fails the queries on a connection whose server became unreachable without closing it.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
  });
  // Without these listeners a lost connection ends the process. The pool repeats a client's error.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});
  const db = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle 0.45 never releases a pooled client whose BEGIN fails, so outages would exhaust the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client, DRIZZLE_CONFIG)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}
