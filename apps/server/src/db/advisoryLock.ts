import type { Database } from "./database";

/**
 * Runs the work in one process at a time. With "skip", does nothing while another process is at it.
 * PostgreSQL frees the lock when its connection ends, which also aborts `lockLostSignal`.
 */
export async function withAdvisoryLock(
  db: Database,
  name: string,
  whenHeld: "wait" | "skip",
  work: (lockLostSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  const client = await db.$client.connect();
  const lockLostController = new AbortController();
  const reportLockLost = (): void => lockLostController.abort();
  client.on("error", reportLockLost);
  try {
    const lock = whenHeld === "wait" ? "pg_advisory_lock" : "pg_try_advisory_lock";
    const { rows } = await client.query(`select ${lock}(hashtext($1)) as taken`, [name]);
    if (rows[0].taken !== false) await work(lockLostController.signal);
  } finally {
    client.off("error", reportLockLost);
    await client.query("select pg_advisory_unlock_all()").then(
      () => client.release(),
      (error) => client.release(error),
    );
  }
}
