import { lte } from "drizzle-orm";

import { profiles } from "../db/schema/profiles";
import { queueJobs } from "../jobs/queue";
import type { Services } from "../services";
import { HOUR_MS, MINUTE_MS, shiftMoment } from "../time";

export const SYNC_INTERVAL_MS = 24 * HOUR_MS;

/** A queued profile comes due again unless its sync completes, so an outage or crash is retried. */
export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

export async function queueDueProfiles({ db, now }: Services): Promise<void> {
  const jobs = await db
    .update(profiles)
    .set({ dueAt: shiftMoment(now(), RETRY_INTERVAL_MS) })
    .where(lte(profiles.dueAt, now()))
    .returning({ userId: profiles.userId });
  await queueJobs(db, "syncProfile", jobs);
}
