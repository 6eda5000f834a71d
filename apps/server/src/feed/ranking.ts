import { sql, type SQL } from "drizzle-orm";

import { paperJson } from "../papers/paperJson";
import { reasonsJson } from "./reasons";
import { points, POINTS_PER_SCORE, scorePartsJson } from "./score";

const RANK_ORDER = sql.raw("points desc, pub_date desc, pmid desc");

/** Defines the CTE `scored`: the `candidates` that satisfy `condition`, with their points. */
export function defineScored(condition: SQL): SQL {
  return sql`scored as materialized (
    select c.*, j.impact_factor, ${points} as points
    from (select * from candidates where ${condition}) c
    left join journals j on j.id = c.journal_id and j.impact_factor is not null
  )`;
}

/** Selects the `limit` highest ranked rows of `scored` that satisfy `condition`. */
export function selectRanked(condition: SQL, limit: number): SQL {
  return sql`select * from scored where ${condition} order by ${RANK_ORDER} limit ${limit}`;
}

/** Builds a JSON array of the contract's `FeedItem` from `rows`, a query on `scored`. */
export function buildItemsJson(userId: string, rows: SQL): SQL {
  return sql`to_json(array(
    select json_build_object(
      'paper', (select ${paperJson} from papers p where p.pmid = c.pmid),
      'score', c.points / ${POINTS_PER_SCORE}::float8,
      'scoreParts', ${scorePartsJson},
      'newlyIndexed', c.newly_indexed,
      'reasons', ${reasonsJson(userId)})
    from (${rows}) c order by ${RANK_ORDER}
  ))`;
}
