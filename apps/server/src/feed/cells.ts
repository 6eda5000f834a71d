import { UNFILED_ROW } from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

/**
 * Places each candidate in its matrix cells, as (pmid, row_id, topic_id); "All papers" has no topic.
 * The matrix counts these rows and a cell's feed lists them.
 */
export function cellsOf(userId: string): SQL {
  return sql`(
    with topic_cells as (
      select c.pmid, t.id as topic_id, c.subspecialty_ids = '{}' as is_untagged,
        unnest(coalesce(
          nullif(c.subspecialty_ids, '{}'),
          array[coalesce(t.subspecialty_id, ${UNFILED_ROW})]
        )) as row_id
      from candidates c join topics t on t.user_id = ${userId} and t.id = any(c.topic_ids)
      where c.topic_ids is not null
    )
    select pmid, row_id, topic_id from topic_cells
    union all
    select distinct pmid, row_id, null::uuid from topic_cells where is_untagged
    union all
    select pmid, unnest(subspecialty_ids), null from candidates
  ) cells`;
}
