import { PAST_WEEKS, shiftDate, weekStartOf, type IsoDate } from "@lamella/contract";
import { eq } from "drizzle-orm";

import { withAdvisoryLock } from "../db/advisoryLock";
import { ingestedWeeks } from "../db/schema/bookkeeping";
import { papers } from "../db/schema/papers";
import { fetchUnheldPapers } from "../papers/fetchPapers";
import { PubmedQueryError } from "../pubmed/errors";
import type { DateWindow } from "../pubmed/pubmedClient";
import type { Services } from "../services";
import { loadTaxonomy } from "../taxonomy/taxonomyStore";
import { listSources, type Source } from "./sources";

async function searchSource(
  services: Services,
  source: Source,
  window: DateWindow,
): Promise<string[]> {
  try {
    return await services.pubmed.searchAll(source.query, window);
  } catch (err) {
    if (!(err instanceof PubmedQueryError)) throw err;
    services.log.error({ err, source: source.name }, "PubMed refused an ingest query");
    return [];
  }
}

async function ingestWeek(
  services: Services,
  sources: Source[],
  weekStart: IsoDate,
): Promise<void> {
  const window: DateWindow = { from: weekStart, to: shiftDate(weekStart, 6), fields: ["crdt"] };
  const checkedAt = services.now();
  const found: string[][] = [];
  for (const source of sources) found.push(await searchSource(services, source, window));
  await fetchUnheldPapers(services, [...new Set(found.flat())], "background");
  const screened = await services.db.$count(papers, eq(papers.weekStart, weekStart));
  await services.db
    .insert(ingestedWeeks)
    .values({ weekStart, checkedAt, screened })
    .onConflictDoUpdate({ target: ingestedWeeks.weekStart, set: { checkedAt, screened } });
}

/**
 * Searches every week that users can open, newest first, and fetches what is not held yet.
 * Searching them all each time costs few calls and needs no cursor: an outage, a killed worker and
 * an operator's new query are all made good by the next run.
 */
export async function ingest(services: Services): Promise<void> {
  await withAdvisoryLock(services.db, "ingest", "skip", async () => {
    const sources = listSources(await loadTaxonomy(services.db));
    const thisWeek = weekStartOf(services.now());
    for (let weeksBack = 0; weeksBack <= PAST_WEEKS; weeksBack++) {
      const week = shiftDate(thisWeek, -7 * weeksBack);
      await ingestWeek(services, sources, week);
      services.log.info({ week, done: weeksBack + 1, of: PAST_WEEKS + 1 }, "Ingested a week");
    }
  });
}
