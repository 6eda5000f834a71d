import { and, eq, exists, isNull, lte, sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { searches, topics } from "../db/schema/topics";
import { PRIORITY, queueJobs } from "../jobs/queue";
import type { Services } from "../services";
import { HOUR_MS, MINUTE_MS, shiftMoment } from "../time";

export const RUN_INTERVAL_MS = 6 * HOUR_MS;

/** A queued search comes due again unless its run ends well, so no outage or crash can lose it. */
const RETRY_INTERVAL_MS = 10 * MINUTE_MS;

/** The job runs every minute, in which the call spacing allows at most 461 calls to PubMed. */
export const MAX_SEARCHES_PER_RUN = 500;

/** Only PubMed's operators are sensitive to case. */
function foldCase(query: string): string {
  return query.replace(/\p{L}+/gu, (word) =>
    /^(AND|OR|NOT)$/.test(word) ? word : word.toLowerCase(),
  );
}

/** Finds or creates the search that everyone with this query shares, and runs it at once. */
export async function startSearch(tx: Queryable, query: string, now: Date): Promise<number> {
  const dueAt = shiftMoment(now, RETRY_INTERVAL_MS);
  const job = await tx
    .insert(searches)
    .values({ query: foldCase(query), dueAt, awaited: true })
    .onConflictDoUpdate({ target: searches.query, set: { dueAt, awaited: true } })
    .returning({ searchId: searches.id })
    .then(onlyRow);
  await queueJobs(tx, "runSearch", [job], PRIORITY.someoneWaits);
  return job.searchId;
}

/** Queues up to `MAX_SEARCHES_PER_RUN` due searches, the most overdue first. */
export async function queueDueSearches({ db, now }: Services): Promise<void> {
  const isTracked = exists(
    db
      .select()
      .from(topics)
      .where(and(eq(topics.searchId, searches.id), isNull(topics.pausedAt))),
  );
  const isDue = lte(searches.dueAt, now());
  const mostOverdueIds = db
    .select({ id: searches.id })
    .from(searches)
    .where(and(isDue, isTracked))
    .orderBy(searches.dueAt)
    .limit(MAX_SEARCHES_PER_RUN);
  // `array` runs the subquery once. With `in`, the planner may run it again for each due row.
  const isSelected = sql`${searches.id} = any(array${mostOverdueIds})`;
  const jobs = await db
    .update(searches)
    .set({ dueAt: shiftMoment(now(), RETRY_INTERVAL_MS) })
    .where(and(isDue, isSelected))
    .returning({ searchId: searches.id });
  await queueJobs(db, "runSearch", jobs);
}
