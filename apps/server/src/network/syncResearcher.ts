import type { ResearcherSyncStatus } from "@lamella/contract";
import { eq } from "drizzle-orm";

import { researchers } from "../db/schema/interests";
import { OrcidError } from "../orcid/errors";
import { resolveWorkPmids } from "../orcid/resolveWorkPmids";
import type { CallPriority } from "../outside/callSlots";
import { fetchUnheldPapers } from "../papers/fetchPapers";
import { PubmedQueryError, PubmedUnavailableError } from "../pubmed/errors";
import type { Services } from "../services";
import { shiftMoment } from "../time";
import { linkOrcidWorks } from "./linkOrcidWorks";
import { SYNC_INTERVAL_MS } from "./researcherSchedule";

/** How many of a researcher's newest papers are fetched from each source. */
const RECENT_PAPER_LIMIT = 100;

async function syncPubmedPapers(
  services: Services,
  orcid: string,
  priority: CallPriority,
): Promise<void> {
  const { pmids } = await services.pubmed.search(`orcid ${orcid}[auid]`, {
    priority,
    limit: RECENT_PAPER_LIMIT,
    sort: "pub_date",
  });
  await fetchUnheldPapers(services, pmids, priority);
}

async function syncOrcidRecord(
  services: Services,
  orcid: string,
  priority: CallPriority,
): Promise<void> {
  const [person] = await services.orcid.searchResearchers(orcid, priority);
  if (person) {
    await services.db
      .update(researchers)
      .set({ name: person.name, institutions: person.institutions })
      .where(eq(researchers.orcid, orcid));
  }

  const works = await services.orcid.fetchWorks(orcid, priority);
  const newestFirst = works.toSorted((a, b) => (b.year ?? 0) - (a.year ?? 0));
  try {
    await resolveWorkPmids(services, newestFirst.slice(0, RECENT_PAPER_LIMIT), priority);
  } finally {
    // During a PubMed outage, the works that are already stored are still linked.
    await linkOrcidWorks(services.db, orcid, works);
  }
}

/** Rethrows errors that come from neither ORCID nor PubMed. */
function getFailureStatus(error: unknown): ResearcherSyncStatus {
  if (error instanceof OrcidError) return error.fault === "unavailable" ? "outage" : "noRecord";
  if (error instanceof PubmedUnavailableError || error instanceof PubmedQueryError) return "outage";
  throw error;
}

/** Syncs one researcher for all followers. A failure of one source does not skip the other. */
export async function syncResearcher(services: Services, orcid: string): Promise<void> {
  const { db, now } = services;
  const [researcher] = await db.select().from(researchers).where(eq(researchers.orcid, orcid));
  if (!researcher) return;
  const priority = researcher.syncStatus === "pending" ? "interactive" : "background";

  const failures: ResearcherSyncStatus[] = [];
  for (const syncSource of [syncPubmedPapers, syncOrcidRecord]) {
    try {
      await syncSource(services, orcid, priority);
    } catch (error) {
      failures.push(getFailureStatus(error));
    }
  }

  const changes = failures.includes("outage")
    ? { syncStatus: "outage" as const }
    : { syncStatus: failures[0] ?? "synced", dueAt: shiftMoment(now(), SYNC_INTERVAL_MS) };
  await db.update(researchers).set(changes).where(eq(researchers.orcid, orcid));
}
