import { and, eq, inArray, sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { authorPapers, researcherPapers } from "../db/schema/interests";

/** Rebuilds the links by iD and by name for `pmids`. Links from ORCID works are preserved. */
export async function indexAuthors(tx: Queryable, pmids: string[]): Promise<void> {
  await tx
    .delete(researcherPapers)
    .where(and(inArray(researcherPapers.pmid, pmids), eq(researcherPapers.listedInOrcid, false)));
  await tx.execute(sql`
    insert into researcher_papers (orcid, pmid, week_start)
    select author ->> 'orcid', pmid, week_start
    from papers, jsonb_array_elements(authors) author
    where pmid = any(${sql.param(pmids)}) and author ->> 'orcid' is not null
    on conflict do nothing`);

  await tx.delete(authorPapers).where(inArray(authorPapers.pmid, pmids));
  await tx.execute(sql`
    insert into author_papers (name_key, pmid, week_start)
    select distinct author_name_key(author ->> 'name'), pmid, week_start
    from papers, jsonb_array_elements(authors) author
    where pmid = any(${sql.param(pmids)}) and author ->> 'lastName' is not null`);
}
