import { oldestWeekStart, utcDateOf, type TopicFault } from "@lamella/contract";
import { eq, sql } from "drizzle-orm";

import { searches } from "../db/schema/topics";
import { fetchUnheldPapers, inFetchBatches } from "../papers/fetchPapers";
import { PubmedQueryError, PubmedUnavailableError } from "../pubmed/errors";
import type { DateWindow } from "../pubmed/pubmedClient";
import { resumeDate } from "../pubmed/searchTerm";
import type { Services } from "../services";
import { shiftMoment } from "../time";
import { RUN_INTERVAL_MS } from "./searchSchedule";

type Search = typeof searches.$inferSelect;

function windowFor({ lastRunAt }: Search, now: Date): DateWindow {
  const oldest = oldestWeekStart(now);
  const resume = lastRunAt ? resumeDate(lastRunAt) : oldest;
  return { from: resume > oldest ? resume : oldest, to: utcDateOf(now), fields: ["crdt"] };
}

async function collectMatches(services: Services, search: Search, now: Date): Promise<void> {
  const pmids = await services.pubmed.searchAll(search.query, windowFor(search, now));
  for (const batch of inFetchBatches(pmids)) {
    await fetchUnheldPapers(services, batch, "background");
    await services.db.execute(sql`
      insert into search_matches (search_id, pmid, week_start)
      select ${search.id}, pmid, week_start from papers where pmid = any(${sql.param(batch)})
      order by pmid on conflict do nothing`);
  }
}

function faultFor(error: unknown): TopicFault {
  if (error instanceof PubmedQueryError) return { kind: "query", message: error.message };
  if (!(error instanceof PubmedUnavailableError)) throw error;
  return {
    kind: "outage",
    message: "PubMed didn't answer. Lamella keeps trying and will catch up.",
  };
}

export async function runSearch(services: Services, searchId: number): Promise<void> {
  const { db } = services;
  const now = services.now();
  const thisSearch = eq(searches.id, searchId);
  const [search] = await db.select().from(searches).where(thisSearch);
  if (!search) return;
  const dueAt = shiftMoment(now, RUN_INTERVAL_MS);
  try {
    await collectMatches(services, search, now);
    await db.update(searches).set({ lastRunAt: now, dueAt, fault: null }).where(thisSearch);
  } catch (error) {
    const fault = faultFor(error);
    await db
      .update(searches)
      .set(fault.kind === "outage" ? { fault } : { fault, dueAt })
      .where(thisSearch);
  }
}
