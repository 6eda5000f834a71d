import { SEARCH_MATCH_LIMIT, type Paper, type SearchPage } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database, Queryable } from "../db/database";
import { paperJson } from "../papers/paperJson";
import { buildTsqueries } from "./buildTsqueries";
import { findNewestMatches } from "./findNewestMatches";
import { type Clause, parseClauses } from "./parseClauses";

const PAGE_SIZE = 20;
const SHORT_WORD = /^(?:\p{L}\.?){1,2},?$/u;

async function selectPage(db: Queryable, clauses: Clause[], offset: number): Promise<SearchPage> {
  const tsqueries = await buildTsqueries(db, clauses);
  const matchPmids = await findNewestMatches(db, tsqueries, SEARCH_MATCH_LIMIT + 1);
  const rankedPmids = matchPmids.slice(0, SEARCH_MATCH_LIMIT);
  const query = sql`${tsqueries.join(" & ")}::tsquery`;
  const { rows } = await db.execute<{ paper: Paper }>(
    sql`
    with page as (
      select pmid, row_number() over (
        order by ts_filter(words, '{a}') @@ ${query} desc, ts_filter(words, '{a,d}') @@ ${query} desc,
          retracted, evidence_level nulls last, pub_date desc, pmid desc) as sort_index
      from unnest(${sql.param(rankedPmids)}::integer[]) pmid
      join paper_index using (pmid) join papers using (pmid)
      order by sort_index offset ${offset} limit ${PAGE_SIZE}
    )
    select ${paperJson} as paper from page join papers p using (pmid) order by sort_index`,
  );

  const items = rows.map(({ paper }) => paper);
  const total = rankedPmids.length;
  const nextOffset = offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null;
  return { readAs: "words", items, total, isPartial: matchPmids.length > total, nextOffset };
}

async function searchClauses(
  db: Queryable,
  clauses: Clause[],
  offset: number,
): Promise<SearchPage> {
  const page = await selectPage(db, clauses, offset);
  if (page.total > 0) return page;

  // Author initials and prefixes of 1 or 2 letters are not indexed, so retry without them.
  const longClauses = clauses.filter(
    ({ phrases, isNegated }) => isNegated || !phrases.every((phrase) => SHORT_WORD.test(phrase)),
  );
  return longClauses.length < clauses.length ? selectPage(db, longClauses, offset) : page;
}

/** Runs in one transaction, so that under load it waits for a connection once, not for each statement. */
export function searchFullText(db: Database, text: string, offset: number): Promise<SearchPage> {
  return db.transaction((tx) => searchClauses(tx, parseClauses(text), offset));
}
