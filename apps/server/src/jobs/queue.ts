import { sql, type SQL } from "drizzle-orm";

import type { Queryable } from "../db/database";

/** Each job, with the payload it takes. */
export interface Jobs {
  ingest: object;
  queueDueProfiles: object;
  queueDueResearchers: object;
  queueDueSearches: object;
  recheckPurchases: object;
  refreshPapers: object;
  runSearch: { searchId: number };
  sweep: object;
  syncProfile: { userId: string };
  syncResearcher: { orcid: string };
}

/** Lower runs first. */
export const PRIORITY = { someoneWaits: -10, schedule: -5, routine: 0 };

/** The key of job `name` for a row named `payload`. */
function buildJobKey(name: keyof Jobs): SQL {
  return sql`${name}::text || payload::text`;
}

/** Queues `payloads`, which must be distinct, in the caller's transaction. No job waits twice. */
export async function queueJobs<Name extends keyof Jobs>(
  db: Queryable,
  name: Name,
  payloads: Jobs[Name][],
  priority = PRIORITY.routine,
): Promise<void> {
  if (payloads.length === 0) return;
  // job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (${name}, payload, null, null, null, ${buildJobKey(name)}, ${priority}, null)
        ::graphile_worker.job_spec
      from json_array_elements(${JSON.stringify(payloads)}) payload))`);
}

/** A job that is already running finishes and is not retried. */
export async function removeJobs<Name extends keyof Jobs>(
  db: Queryable,
  name: Name,
  payloads: Jobs[Name][],
): Promise<void> {
  await db.execute(sql`
    select count(graphile_worker.remove_job(${buildJobKey(name)}))
    from json_array_elements(${JSON.stringify(payloads)}) payload`);
}
