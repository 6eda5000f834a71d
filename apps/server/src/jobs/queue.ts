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

/** Queues one job a payload, inside the caller's transaction. The same job never waits twice. */
export async function queueJobs<Name extends keyof Jobs>(
  db: Queryable,
  name: Name,
  payloads: Jobs[Name][],
  priority = PRIORITY.routine,
): Promise<void> {
  await db.execute(sql`
    select count(graphile_worker.add_job(
      ${name}, payload, job_key => ${buildJobKey(name)}, priority => ${priority}))
    from json_array_elements(${JSON.stringify(payloads)}) payload`);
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
