import { SEARCH_MATCH_LIMIT, type Paper, type SearchPage } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { paperJson } from "../papers/paperJson";
import { buildTsquery } from "./buildTsquery";
import { type Clause, parseClauses } from "./parseClauses";

const PAGE_SIZE = 20;
const SHORT_WORD = /^(?:\p{L}\.?){1,2},?$/u;

async function selectPage(db: Database, clauses: Clause[], offset: number): Promise<SearchPage> {
  const query = sql`${await buildTsquery(db, clauses)}::tsquery`;
  // Not a prepared statement: frequent terms need a backward PMID index scan, rare terms the GIN index.
  const { rows } = await db.execute<{ matchCount: number; items: Paper[] }>(sql`
    with matches as materialized (
      select i.pmid, i.words, p.retracted, p.evidence_level, p.pub_date
      from paper_index i join papers p using (pmid)
      where i.words @@ ${query} and not (p.is_notice or p.removed)
      order by i.pmid desc limit ${SEARCH_MATCH_LIMIT + 1}
    ),
    page as (
      select pmid, row_number() over (
        order by ts_filter(words, '{a}') @@ ${query} desc, ts_filter(words, '{a,d}') @@ ${query} desc,
          retracted, evidence_level nulls last, pub_date desc, pmid desc) as sort_index
      from (select * from matches order by pmid desc limit ${SEARCH_MATCH_LIMIT}) newest
      order by sort_index offset ${offset} limit ${PAGE_SIZE}
    )
    select (select count(*)::integer from matches) as "matchCount",
      to_json(array(select ${paperJson} from page join papers p using (pmid) order by sort_index)) as items`);

  const { matchCount, items } = onlyRow(rows);
  const total = Math.min(matchCount, SEARCH_MATCH_LIMIT);
  const nextOffset = offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null;
  return { readAs: "words", items, total, isPartial: matchCount > total, nextOffset };
}

export async function searchFullText(
  db: Database,
  text: string,
  offset: number,
): Promise<SearchPage> {
  const clauses = parseClauses(text);
  const page = await selectPage(db, clauses, offset);
  if (page.total > 0) return page;

  // Author initials and prefixes of 1 or 2 letters are not indexed, so retry without them.
  const longClauses = clauses.filter(
    ({ phrases, isNegated }) => isNegated || !phrases.every((phrase) => SHORT_WORD.test(phrase)),
  );
  return longClauses.length < clauses.length ? selectPage(db, longClauses, offset) : page;
}
