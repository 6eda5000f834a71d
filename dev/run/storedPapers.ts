import { weekStartOf } from "@lamella/contract";
import type { Database } from "@lamella/server/db/database";
import { journals } from "@lamella/server/db/schema/taxonomy";
import type { PubmedRecord } from "@lamella/server/pubmed/record";

import type { SampleJournal } from "../samples/journals";

export async function storeJournals(db: Database, rows: SampleJournal[]): Promise<void> {
  for (const row of rows) {
    await db.insert(journals).values(row).onConflictDoUpdate({ target: journals.id, set: row });
  }
}

/**
 * Gives stored papers the dates that their records have now. The server never moves a paper to
 * another week, and deleting one would take users' hides and matches with it.
 */
export async function moveStoredPapers(
  db: Database,
  records: readonly PubmedRecord[],
): Promise<void> {
  const dates = records.flatMap(({ pmid, createdOn, pubDate, indexedOn, revisedOn, issueYear }) =>
    createdOn
      ? {
          pmid,
          week_start: weekStartOf(createdOn),
          created_on: createdOn,
          pub_date: pubDate ?? createdOn,
          indexed_on: indexedOn,
          revised_on: revisedOn,
          issue_year: issueYear,
        }
      : [],
  );
  await db.$client.query(
    `with moved as (
       update papers
       set (week_start, created_on, pub_date, indexed_on, revised_on, issue_year) =
         (d.week_start, d.created_on, d.pub_date, d.indexed_on, d.revised_on, d.issue_year)
       from json_populate_recordset(null::papers, $1) d
       where papers.pmid = d.pmid and papers.created_on <> d.created_on
       returning d.pmid, d.week_start
     ), matches as (
       update search_matches m set week_start = moved.week_start
       from moved where m.pmid = moved.pmid
     )
     update researcher_papers r set week_start = moved.week_start
     from moved where r.pmid = moved.pmid`,
    [JSON.stringify(dates)],
  );
}
