import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { selectLibraryPapers } from "../library/readLibrary";
import type { Citation } from "./citation";

/** One collection's papers, or all saved papers without `collectionId`, most recently added first. */
export function readCitations(
  db: Database,
  userId: string,
  collectionId?: string,
): Promise<Citation[]> {
  return queryRows<Citation>(
    db,
    sql`
      select p.pmid::text, p.doi, p.pmc_id as "pmcId", p.title, p.authors, p.volume, p.issue,
        p.pages, p.retracted, p.expression_of_concern as "expressionOfConcern", p.preprint,
        p.is_book as "isBook", j.name as "journalName", j.abbreviation as "journalAbbreviation",
        coalesce(p.issue_year, extract(year from p.pub_date))::integer as year,
        (select value ->> 'text' from sync_records
          where user_id = ${userId} and kind = 'note' and key = p.pmid::text) as note
      from ${selectLibraryPapers(userId, collectionId)} library
      join papers p on p.pmid = library.pmid
      join journals j on j.id = p.journal_id
      order by library.added_at desc, p.pmid desc`,
  );
}
