import { DAY_MS, shiftDate, utcDateOf } from "@lamella/contract";
import { eq, gt, inArray } from "drizzle-orm";

import { withAdvisoryLock } from "../db/advisoryLock";
import { onlyRow } from "../db/queryRows";
import { completedRuns } from "../db/schema/bookkeeping";
import { papers } from "../db/schema/papers";
import { fetchPapers } from "../papers/fetchPapers";
import { paperBatches, REWRITE_LOCK } from "../papers/paperBatches";
import type { DateWindow } from "../pubmed/pubmedClient";
import { dateClause, resumeDate } from "../pubmed/searchTerm";
import type { Services } from "../services";

const JOB = "refreshPapers";
const PMIDS_PER_SEARCH = 500;

/** PubMed dates revisions only once a record is complete, so these are fetched without asking. */
const INCOMPLETE_STATUSES = ["Publisher", "In-Data-Review", "In-Process"];
const INCOMPLETE_WATCH_DAYS = 730;

type HeldPaper = Pick<typeof papers.$inferSelect, "pmid" | "status" | "createdOn" | "removed">;

async function searchAmong(
  { pubmed }: Services,
  pmids: string[],
  clause = "",
): Promise<Set<string>> {
  const query = `(${pmids.map((pmid) => `${pmid}[pmid]`).join(" OR ")}) ${clause}`;
  const found = await pubmed.search(query, { priority: "background", limit: pmids.length });
  return new Set(found.pmids);
}

/** A record counts as deleted only when a search can't find it either. */
async function markRemoved(services: Services, unsent: string[]): Promise<void> {
  if (unsent.length === 0) return;
  const stillListed = await searchAmong(services, unsent);
  const deleted = unsent.filter((pmid) => !stillListed.has(pmid));
  await services.db.update(papers).set({ removed: true }).where(inArray(papers.pmid, deleted));
}

async function refreshBatch(
  services: Services,
  held: HeldPaper[],
  changes: DateWindow,
): Promise<void> {
  // Asking for the unchanged ones finds the revised and the deleted with one call.
  const pmids = held.map((paper) => paper.pmid);
  const unchanged = await searchAmong(services, pmids, `NOT ${dateClause(changes)}`);
  const watchedFrom = shiftDate(changes.to, -INCOMPLETE_WATCH_DAYS);
  const doubtful = held
    .filter(
      ({ pmid, status, createdOn, removed }) =>
        removed ||
        !unchanged.has(pmid) ||
        (INCOMPLETE_STATUSES.includes(status ?? "") && createdOn >= watchedFrom),
    )
    .map((paper) => paper.pmid);
  await markRemoved(services, await fetchPapers(services, doubtful, "background"));
}

/** Once a day, fetches again every held paper that PubMed has indexed, revised or deleted. */
export async function refreshPapers(services: Services): Promise<void> {
  const { db } = services;
  await withAdvisoryLock(db, REWRITE_LOCK, "skip", async () => {
    const startedAt = services.now();
    const thisJob = eq(completedRuns.job, JOB);
    // A new database's papers are fresh, so its first call only starts the clock.
    await db.insert(completedRuns).values({ job: JOB, startedAt }).onConflictDoNothing();
    const last = onlyRow(await db.select().from(completedRuns).where(thisJob));
    if (startedAt.getTime() - last.startedAt.getTime() < DAY_MS) return;
    const from = resumeDate(last.startedAt);
    const changes: DateWindow = { from, to: utcDateOf(startedAt), fields: ["lr", "mhda"] };

    const { pmid, status, createdOn, removed } = papers;
    const batches = paperBatches((after) =>
      db
        .select({ pmid, status, createdOn, removed })
        .from(papers)
        .where(gt(pmid, after))
        .orderBy(pmid)
        .limit(PMIDS_PER_SEARCH),
    );
    for await (const held of batches) await refreshBatch(services, held, changes);
    await db.update(completedRuns).set({ startedAt }).where(thisJob);
  });
}
