import { sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import type { Jobs } from "./queue";

/** Removes jobs by the key that `queueJobs` gave them. A running job finishes and is not retried. */
export async function removeJobs<Name extends keyof Jobs>(
  db: Queryable,
  name: Name,
  payloads: Jobs[Name][],
): Promise<void> {
  await db.execute(sql`
    select count(graphile_worker.remove_job(${name}::text || payload::text))
    from json_array_elements(${JSON.stringify(payloads)}) payload`);
}
