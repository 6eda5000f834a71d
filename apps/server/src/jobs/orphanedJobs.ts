import { sql } from "drizzle-orm";

import type { Queryable } from "../db/database";

/** Queueing a job again while it is locked clears its key and exhausts its attempts. */
const IS_SUPERSEDED = sql`key is null and attempts >= max_attempts`;

/**
 * Unlocks the jobs of dead runners, which graphile-worker would leave locked for 4 hours.
 * A live runner holds an advisory lock named by its id.
 */
export async function releaseOrphanedJobs(tx: Queryable): Promise<void> {
  // The interval covers a new runner, which takes its first jobs just before its advisory lock.
  const { rows: jobs } = await tx.execute<{ id: string; runnerId: string; isSuperseded: boolean }>(
    sql`select id, locked_by as "runnerId", ${IS_SUPERSEDED} as "isSuperseded"
        from graphile_worker.jobs
        where locked_at < now() - interval '3 seconds'
          and pg_try_advisory_xact_lock(hashtext(locked_by))`,
  );
  for (const { id, runnerId, isSuperseded } of jobs) {
    await tx.execute(sql`select graphile_worker.force_unlock_workers(array[${runnerId}])`);
    // Its replacement may have been skipped because this job was still running.
    if (isSuperseded) {
      await tx.execute(
        sql`select graphile_worker.reschedule_jobs(array[${id}::bigint], attempts => 0)`,
      );
    }
  }
}

/** Deletes superseded jobs that then failed, which graphile-worker would keep forever. */
export async function deleteSupersededJobs(db: Queryable): Promise<void> {
  await db.execute(sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where ${IS_SUPERSEDED} and locked_at is null`);
}
