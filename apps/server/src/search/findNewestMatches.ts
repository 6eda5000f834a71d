import { sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import {
  matchRange,
  matchTsqueries,
  type PmidRange,
  scanEntries,
  searchGinIndex,
} from "./rangeSearch";

/** The newest entries, whose match rate estimates how many older entries must be searched. */
const SAMPLE_SIZE = 1000;
/** Testing this many entries costs about as much as a GIN scan for frequent terms. */
const MAX_SCAN_SIZE = 15_000;
/** Testing one entry costs about as much as collecting this many matches of a prefix from GIN. */
const PREFIX_MATCHES_PER_TEST = 3;
/** A prefix with fewer matches in the sample is cheap to collect. */
const MIN_FREQUENT_PREFIX_COUNT = 50;

async function getSampleRange(db: Queryable): Promise<PmidRange> {
  const { rows } = await db.execute<PmidRange>(sql`
    select case when count(*) = ${SAMPLE_SIZE} then min(pmid) else 0 end as "minPmid",
      coalesce(max(pmid) + 1, 0) as "endPmid"
    from (select pmid from paper_index order by pmid desc limit ${SAMPLE_SIZE}) sample`);
  return onlyRow(rows);
}

/** How many entries below the sample, which had `matchCount` matches, should complete `limit`. */
function estimateEntryCount(matchCount: number, limit: number): number {
  // Two standard deviations below `matchCount`, so that the estimate rarely falls short.
  const matchRate = (matchCount - 2 * Math.sqrt(matchCount)) / SAMPLE_SIZE;
  return matchRate > 0 ? (limit - matchCount) / matchRate : Infinity;
}

/** GIN collects every match of a prefix. Finds one that is much more frequent than the other terms. */
async function findCostlyPrefix(
  db: Queryable,
  tsqueries: string[],
  sample: PmidRange,
): Promise<string | undefined> {
  const prefix = tsqueries.find((tsquery) => tsquery.includes(":*"));
  const others = tsqueries.filter((tsquery) => tsquery !== prefix && !tsquery.startsWith("!"));
  if (!prefix || others.length === 0) return undefined;

  const { rows } = await db.execute<{ prefixCount: number; otherCount: number }>(sql`
    select count(*) filter (where ${matchTsqueries([prefix])})::integer as "prefixCount",
      count(*) filter (where ${matchTsqueries(others)})::integer as "otherCount"
    from paper_index where ${matchRange(sample)}`);
  const { prefixCount, otherCount } = onlyRow(rows);
  const minCostlyCount = Math.max(MIN_FREQUENT_PREFIX_COUNT, otherCount * PREFIX_MATCHES_PER_TEST);
  return prefixCount >= minCostlyCount ? prefix : undefined;
}

/**
 * The `limit` highest PMIDs that match all `tsqueries`, descending, without notices and removed
 * papers. It measures the match rate, since the planner misjudges how often terms occur together.
 */
export async function findNewestMatches(
  db: Queryable,
  tsqueries: string[],
  limit: number,
): Promise<number[]> {
  if (tsqueries.length === 0) return [];
  const sample = await getSampleRange(db);
  const pmids = await scanEntries(db, { tsqueries, range: sample, limit });

  // A scan stops at `limit`, so a longer range costs nothing, whereas a short one often falls short.
  const entryCount = Math.max(estimateEntryCount(pmids.length, limit), MAX_SCAN_SIZE);
  const pmidCount = (entryCount * (sample.endPmid - sample.minPmid)) / SAMPLE_SIZE;
  const splitPmid = pmidCount < sample.minPmid ? Math.floor(sample.minPmid - pmidCount) : 0;
  const estimatedRange = { minPmid: splitPmid, endPmid: sample.minPmid };
  const remainingRange = { minPmid: 0, endPmid: splitPmid };

  for (const range of [estimatedRange, remainingRange]) {
    if (pmids.length === limit || range.endPmid === 0) break;
    const search = { tsqueries, range, limit: limit - pmids.length };
    const rangePmids =
      range === estimatedRange && entryCount <= MAX_SCAN_SIZE
        ? await scanEntries(db, search)
        : await searchGinIndex(db, search, await findCostlyPrefix(db, tsqueries, sample));
    pmids.push(...rangePmids);
  }
  return pmids;
}
