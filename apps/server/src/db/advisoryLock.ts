import type { Database } from "./database";

/**
 * Runs the work in one process at a time. With "skip", does nothing while another process is at it.
 * PostgreSQL frees the lock when its holder dies.
 */
export async function withAdvisoryLock(
  db: Database,
  name: string,
  whenHeld: "wait" | "skip",
  work: () => Promise<void>,
): Promise<void> {
  const client = await db.$client.connect();
  try {
    const lock = whenHeld === "wait" ? "pg_advisory_lock" : "pg_try_advisory_lock";
    const { rows } = await client.query(`select ${lock}(hashtext($1)) as taken`, [name]);
    if (rows[0].taken !== false) await work();
  } finally {
    await client.query("select pg_advisory_unlock_all()").then(
      () => client.release(),
      (error) => client.release(error),
    );
  }
}
