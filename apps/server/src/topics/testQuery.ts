import { setTimeout } from "node:timers/promises";

import { TOPIC_WEEKLY_HIT_LIMIT, type QueryTest } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { queryRows } from "../db/queryRows";
import { fetchUnheldPapers } from "../papers/fetchPapers";
import { PubmedUnavailableError } from "../pubmed/errors";
import type { Services } from "../services";
import { countRecentHits, findBreadthFault } from "./query/breadth";
import { refuseBrokenQuery } from "./query/checkSyntax";
import { widerQuery } from "./query/indexing";
import { replyWarnings, syntaxWarnings } from "./query/warnings";

const TITLE_COUNT = 3;
/** Some of the newest records are letters and errata. */
const CANDIDATE_COUNT = 10;
/** The app stops waiting after 15 seconds. */
const TIME_LIMIT_MS = 13_000;

async function failWhenTimeIsUp(): Promise<never> {
  await setTimeout(TIME_LIMIT_MS, undefined, { ref: false });
  throw new PubmedUnavailableError("PubMed took too long to answer.");
}

async function measureRecentHits(
  services: Services,
  query: string,
  total: number,
): Promise<{ last30DaysCount: number; breadthFault: string | null }> {
  const last30DaysCount = total > 0 ? await countRecentHits(services, query, 30, "interactive") : 0;
  const mayBeTooBroad = last30DaysCount > TOPIC_WEEKLY_HIT_LIMIT;
  const breadthFault = mayBeTooBroad
    ? await findBreadthFault(services, query, "interactive")
    : null;
  return { last30DaysCount, breadthFault };
}

async function findLatest(
  services: Services,
  pmids: string[],
  timeUp: Promise<never>,
): Promise<QueryTest["latest"]> {
  try {
    await Promise.race([fetchUnheldPapers(services, pmids, "interactive"), timeUp]);
  } catch (err) {
    if (!(err instanceof PubmedUnavailableError)) throw err;
    services.log.warn({ err }, "Could not fetch the titles for a query test");
    return [];
  }
  return queryRows<QueryTest["latest"][number]>(
    services.db,
    sql`select pmid::text, title
        from unnest(${sql.param(pmids)}::integer[]) with ordinality as hit (pmid, place)
        join papers using (pmid) where in_feeds order by hit.place limit ${TITLE_COUNT}`,
  );
}

export async function testQuery(services: Services, query: string): Promise<QueryTest> {
  refuseBrokenQuery(query);
  const timeUp = failWhenTimeIsUp();
  const result = await Promise.race([
    services.pubmed.search(query, { priority: "interactive", limit: CANDIDATE_COUNT }),
    timeUp,
  ]);
  const [{ last30DaysCount, breadthFault }, latest] = await Promise.all([
    Promise.race([measureRecentHits(services, query, result.count), timeUp]),
    findLatest(services, result.pmids, timeUp),
  ]);
  const warnings = [...syntaxWarnings(query), ...replyWarnings(result)];
  return {
    count: result.count,
    last30DaysCount,
    latest,
    faults: [
      ...(breadthFault ? [{ message: breadthFault, blocks: true }] : []),
      ...warnings.map((message) => ({ message, blocks: false })),
    ],
    widerQuery: widerQuery(query),
    translation: result.translation,
  };
}
