import { sql } from "drizzle-orm";

import type { Queryable } from "../db/database";

/** Deletes the links by iD and by name for `pmids`. Links from ORCID works are preserved. */
export async function deleteAuthorLinks(tx: Queryable, pmids: string[]): Promise<void> {
  await tx.execute(sql`
    delete from researcher_papers where pmid = any(${sql.param(pmids)}) and not listed_in_orcid`);
  await tx.execute(sql`delete from author_papers where pmid = any(${sql.param(pmids)})`);
}

/** Links the papers `pmids` to their authors, by iD and by name. */
export async function indexAuthors(tx: Queryable, pmids: string[]): Promise<void> {
  await tx.execute(sql`
    insert into researcher_papers (orcid, pmid, week_start)
    select author ->> 'orcid', pmid, week_start
    from papers, jsonb_array_elements(authors) author
    where pmid = any(${sql.param(pmids)}) and author ->> 'orcid' is not null
    on conflict do nothing`);
  await tx.execute(sql`
    insert into author_papers (name_key, pmid, week_start)
    select distinct author_name_key(author ->> 'name'), pmid, week_start
    from papers, jsonb_array_elements(authors) author
    where pmid = any(${sql.param(pmids)}) and author ->> 'lastName' is not null`);
}
