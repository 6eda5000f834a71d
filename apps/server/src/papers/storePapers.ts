import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { papers } from "../db/schema/papers";
import { journals } from "../db/schema/taxonomy";
import { upsertRows } from "../db/upsertRows";
import { unwrapError } from "../log";
import type { PubmedRecord } from "../pubmed/record";
import type { Services } from "../services";
import { indexAuthors } from "./indexAuthors";
import type { PaperRows, RowMaker } from "./paperRows";

/** PostgreSQL's classes for a bad value, a broken constraint and a value past a limit. */
const RECORD_FAULT_CLASS = /^(22|23|54)/;

async function writeRows(db: Database, rows: PaperRows[]): Promise<void> {
  const pmids = rows.map(({ paper }) => paper.pmid);
  const distinctJournals = [...new Map(rows.map(({ journal }) => [journal.id, journal])).values()];
  await db
    .insert(journals)
    .values(distinctJournals.toSorted((a, b) => a.id.localeCompare(b.id)))
    .onConflictDoNothing();
  await db.transaction(async (tx) => {
    // A paper keeps its week, so a revision never brings it back into a feed.
    const paperRows = rows.map(({ paper }) => paper);
    await upsertRows(tx, papers, paperRows, ["weekStart", "createdOn"]);
    await tx.execute(sql`
      insert into paper_index select pmid, paper_words(papers) from papers
      where pmid = any(${sql.param(pmids)})
      on conflict (pmid) do update set words = excluded.words
      where paper_index.words <> excluded.words`);
    await indexAuthors(tx, pmids);
  });
}

/** Halves a refused batch until the record at fault stands alone, and leaves only that one out. */
async function writeAroundFaults(services: Services, rows: PaperRows[]): Promise<void> {
  if (rows.length === 0) return;
  try {
    await writeRows(services.db, rows);
  } catch (err) {
    const { code = "" } = unwrapError(err) as { code?: string };
    if (!RECORD_FAULT_CLASS.test(code)) throw err;
    if (rows.length === 1) {
      services.log.error({ err, pmid: rows[0]?.paper.pmid }, "Could not store a record");
      return;
    }
    await writeAroundFaults(services, rows.slice(0, rows.length / 2));
    await writeAroundFaults(services, rows.slice(rows.length / 2));
  }
}

/** Classifies and stores records. Safe to repeat. */
export async function storePapers(
  services: Services,
  makeRows: RowMaker,
  records: PubmedRecord[],
): Promise<void> {
  const rows = new Map<string, PaperRows>();
  for (const record of records) {
    try {
      rows.set(record.pmid, makeRows(record));
    } catch (err) {
      services.log.error({ err, pmid: record.pmid }, "Could not classify a record");
    }
  }
  await writeAroundFaults(services, [...rows.values()]);
}
