import type { SyncedResearcher } from "@lamella/contract";
import { and, eq, exists, gt, lte, not } from "drizzle-orm";

import { onlyRow } from "../db/queryRows";
import { follows, researchers } from "../db/schema/interests";
import { PRIORITY, queueJobs } from "../jobs/queue";
import type { Services } from "../services";
import { HOUR_MS, MINUTE_MS, shiftMoment } from "../time";
import { spendOrcidAllowance } from "./orcidAllowance";

export const SYNC_INTERVAL_MS = 24 * HOUR_MS;

/** Set when a job is queued and replaced when it succeeds, so a failed or lost job is retried. */
const RETRY_INTERVAL_MS = 30 * MINUTE_MS;

const RESEARCHER_COLUMNS = {
  orcid: researchers.orcid,
  name: researchers.name,
  institutions: researchers.institutions,
  syncStatus: researchers.syncStatus,
};

/** Queues a sync of `orcid`, charged to `userId`, if the researcher is unknown or due. */
export async function requestResearcherSync(
  services: Services,
  userId: string,
  orcid: string,
): Promise<SyncedResearcher> {
  const now = services.now();
  const [current] = await services.db
    .select(RESEARCHER_COLUMNS)
    .from(researchers)
    .where(and(eq(researchers.orcid, orcid), gt(researchers.dueAt, now)));
  if (current) return current;

  await spendOrcidAllowance(services, userId);
  const pending = { syncStatus: "pending" as const, dueAt: shiftMoment(now, RETRY_INTERVAL_MS) };
  return services.db.transaction(async (tx) => {
    const researcher = await tx
      .insert(researchers)
      .values({ orcid, ...pending })
      .onConflictDoUpdate({ target: researchers.orcid, set: pending })
      .returning(RESEARCHER_COLUMNS)
      .then(onlyRow);
    await queueJobs(tx, "syncResearcher", [{ orcid }], PRIORITY.someoneWaits);
    return researcher;
  });
}

/** Queues one job for each due researcher with followers, and deletes rows unused for a day. */
export async function queueDueResearchers({ db, now }: Services): Promise<void> {
  const isFollowed = exists(
    db.select().from(follows).where(eq(follows.researcherOrcid, researchers.orcid)),
  );
  const jobs = await db
    .update(researchers)
    .set({ dueAt: shiftMoment(now(), RETRY_INTERVAL_MS) })
    .where(and(lte(researchers.dueAt, now()), isFollowed))
    .returning({ orcid: researchers.orcid });
  await queueJobs(db, "syncResearcher", jobs);
  await db
    .delete(researchers)
    .where(and(lte(researchers.dueAt, shiftMoment(now(), -SYNC_INTERVAL_MS)), not(isFollowed)));
}
