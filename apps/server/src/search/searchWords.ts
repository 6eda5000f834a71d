import { SEARCH_MATCH_LIMIT, type Paper, type SearchPage } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { paperJson } from "../papers/paperJson";
import { wordQuery } from "./wordQuery";

const PAGE_SIZE = 20;

export async function searchWords(db: Database, text: string, offset: number): Promise<SearchPage> {
  const query = sql`${await wordQuery(db, text)}::tsquery`;
  // Not prepared: the plan must suit the words. Common ones walk down the PMIDs, rare ones use GIN.
  const { rows } = await db.execute<{ found: number; items: Paper[] }>(sql`
    with matches as materialized (
      select i.pmid, i.words, p.retracted, p.evidence_level, p.pub_date
      from paper_index i join papers p using (pmid)
      where i.words @@ ${query} and not (p.is_notice or p.removed)
      order by i.pmid desc limit ${SEARCH_MATCH_LIMIT + 1}
    ),
    page as (
      select pmid, row_number() over (
        order by ts_filter(words, '{a}') @@ ${query} desc, ts_filter(words, '{a,d}') @@ ${query} desc,
          retracted, evidence_level nulls last, pub_date desc, pmid desc) as place
      from (select * from matches order by pmid desc limit ${SEARCH_MATCH_LIMIT}) newest
      order by place offset ${offset} limit ${PAGE_SIZE}
    )
    select (select count(*)::integer from matches) as found,
      to_json(array(select ${paperJson} from page join papers p using (pmid) order by place)) as items`);

  const { found, items } = onlyRow(rows);
  const total = Math.min(found, SEARCH_MATCH_LIMIT);
  const nextOffset = offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null;
  return { readAs: "words", items, total, isPartial: found > total, nextOffset };
}
