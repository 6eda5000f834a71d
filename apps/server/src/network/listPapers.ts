import {
  type AuthorPaperPage,
  type NewWorkPage,
  oldestWeekStart,
  type Paper,
} from "@lamella/contract";
import { type SQL, sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { paperJson } from "../papers/paperJson";
import type { Services } from "../services";

const PAGE_SIZE = 20;

/** The extra row shows whether another page exists. */
const ROW_LIMIT = sql.raw(String(PAGE_SIZE + 1));

function buildPage<Item>(
  items: Item[],
  offset: number,
): { items: Item[]; nextOffset: number | null } {
  return {
    items: items.slice(0, PAGE_SIZE),
    nextOffset: items.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** `links` selects `pmid` and `week_start`. It is paged on its index before `papers` is read. */
async function listLinkedPapers(
  db: Database,
  links: SQL,
  offset: number,
): Promise<AuthorPaperPage> {
  const rows = await queryRows<{ paper: Paper }>(
    db,
    sql`
      select ${paperJson} as paper
      from (${links} order by week_start desc, pmid desc offset ${offset} limit ${ROW_LIMIT}) page
      join papers p using (pmid)
      order by page.week_start desc, pmid desc`,
  );
  return buildPage(
    rows.map(({ paper }) => paper),
    offset,
  );
}

export function listPapersByOrcid(
  db: Database,
  orcid: string,
  offset: number,
): Promise<AuthorPaperPage> {
  const links = sql`select pmid, week_start from researcher_papers where orcid = ${orcid}`;
  return listLinkedPapers(db, links, offset);
}

/** Middle initials must be equal only if both `name` and the author have them. */
export function listPapersByName(
  db: Database,
  name: string,
  offset: number,
): Promise<AuthorPaperPage> {
  const links = sql`
    select distinct pmid, week_start from author_papers
    where base_name_key = strip_middle_initials(author_name_key(${name}))
      and (name_key = base_name_key or author_name_key(${name}) in (name_key, base_name_key))`;
  return listLinkedPapers(db, links, offset);
}

export async function listNewWork(
  { db, now }: Services,
  userId: string,
  offset: number,
): Promise<NewWorkPage> {
  const rows = await queryRows<{ paper: Paper; names: string[] }>(
    db,
    sql`
      with page as (
        select r.pmid, r.week_start, array_agg(f.researcher_name order by f.researcher_name) as names
        from follows f
        join researcher_papers r on r.orcid = f.researcher_orcid
        where f.user_id = ${userId} and r.week_start >= ${oldestWeekStart(now())}
          and not exists (select from papers where pmid = r.pmid and not in_feeds)
          and r.pmid not in (select pmid from hidden_papers where user_id = ${userId})
        group by r.week_start, r.pmid
        order by r.week_start desc, r.pmid desc offset ${offset} limit ${ROW_LIMIT}
      )
      select ${paperJson} as paper, names from page join papers p using (pmid)
      order by page.week_start desc, pmid desc`,
  );
  return buildPage(
    rows.map(({ paper, names }) => ({ ...paper, followedNames: names })),
    offset,
  );
}
