import pg from "pg";
import { onTestFinished } from "vitest";

import { waitUntil } from "./serverProcess";

/** Blocks writes to `table`, which holds a request or a job at a known statement. */
export async function lockTable({ url }, table) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${table} in exclusive mode`);

  async function hasBlockedWriter() {
    const { rowCount } = await client.query(
      `select from pg_locks
       where relation = $1::regclass and not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
      [table],
    );
    return rowCount > 0;
  }

  return { waitForBlockedWriter: () => waitUntil(hasBlockedWriter), release: () => client.end() };
}
