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

export function openDatabase(url: string, options: DatabaseOptions = {}): Database {
  const { poolSize, onConnectionError = () => {} } = options;
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // Connections keep their prepared plans, so idle ones are worth holding.
    idleTimeoutMillis: 300_000,
    // Compiling a plan takes longer than any of our queries.
    options: "-c jit=off",
  });
  // Without these listeners a lost connection ends the process. The pool repeats a client's error.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});
  return drizzle(pool, { casing: "snake_case" });
}
