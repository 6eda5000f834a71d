import type { IsoDate } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { queryRows } from "../db/queryRows";
import { fetchPapers, fetchUnheldPapers } from "../papers/fetchPapers";
import type { Services } from "../services";

export interface MatchBatch {
  searchId: number;
  pmids: string[];
  /**
   * A paper created by this day has had its chance to match, so only indexing can have brought it.
   * Null for a query that indexing can't affect.
   */
  passedOverUntil: IsoDate | null;
}

/** Our copy of a late match is from before its indexing, and so lacks the date of it. */
async function refetchLateMatches(services: Services, batch: MatchBatch): Promise<void> {
  const stale = await queryRows<{ pmid: string }>(
    services.db,
    sql`select pmid::text from papers p
        where pmid = any(${sql.param(batch.pmids)})
          and created_on <= ${batch.passedOverUntil} and indexed_on is null
          and not exists (select from search_matches where search_id = ${batch.searchId} and pmid = p.pmid)`,
  );
  await fetchPapers(
    services,
    stale.map((row) => row.pmid),
    "background",
  );
}

/** A match keeps its first week, so neither a later run nor a print issue brings a paper back. */
export async function storeMatches(services: Services, batch: MatchBatch): Promise<void> {
  await refetchLateMatches(services, batch);
  await fetchUnheldPapers(services, batch.pmids, "background");
  await services.db.execute(sql`
    insert into search_matches (search_id, pmid, week_start)
    select ${batch.searchId}, pmid, match_week
    from papers, greatest(
      week_start,
      case when created_on <= ${batch.passedOverUntil} then date_trunc('week', indexed_on::timestamp)::date end
    ) match_week
    where pmid = any(${sql.param(batch.pmids)}) and pub_date >= match_week - interval '2 years'
    order by pmid on conflict do nothing`);
}
