import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { papers } from "../db/schema/papers";
import { upsertRows } from "../db/upsertRows";
import { unwrapError } from "../log";
import { iterateCooperatively } from "../pubmed/iterateCooperatively";
import type { PubmedRecord } from "../pubmed/record";
import type { Services } from "../services";
import { deleteAuthorLinks, indexAuthors } from "./indexAuthors";
import type { PaperRows, RowMaker } from "./paperRows";

/** PostgreSQL's classes for a bad value, a broken constraint and a value past a limit. */
const RECORD_FAULT_CLASS = /^(22|23|54)/;

/** Inserts in id order, so that concurrent writers can't deadlock. */
async function insertNewJournals(db: Database, rows: PaperRows[]): Promise<void> {
  const journals = JSON.stringify(rows.map(({ journal }) => journal));
  await db.execute(sql`
    insert into journals (id, name, abbreviation, issns)
    select distinct on (id) *
    from jsonb_to_recordset(${journals}) as given(id text, name text, abbreviation text, issns text[])
    order by id on conflict do nothing`);
}

async function writeRows(db: Database, rows: PaperRows[]): Promise<void> {
  const pmids = rows.map(({ paper }) => paper.pmid);
  await insertNewJournals(db, rows);
  await db.transaction(async (tx) => {
    // A paper keeps its week, so a revision never brings it back into a feed.
    const paperRows = rows.map(({ paper }) => paper);
    const updatedPmids = await upsertRows(tx, papers, paperRows, ["weekStart", "createdOn"]);
    await tx.execute(sql`
      insert into paper_index select pmid, paper_words(papers) from papers
      where pmid = any(${sql.param(pmids)})
      on conflict (pmid) do update set words = excluded.words
      where paper_index.words <> excluded.words`);
    if (updatedPmids.length > 0) await deleteAuthorLinks(tx, updatedPmids);
    await indexAuthors(tx, pmids);
  });
}

/** Halves a refused batch until the record at fault stands alone, and leaves only that one out. */
export async function storeRows(services: Services, rows: PaperRows[]): Promise<void> {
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
    await storeRows(services, rows.slice(0, rows.length / 2));
    await storeRows(services, rows.slice(rows.length / 2));
  }
}

/** Returns one set of rows for each PMID. A record that a classifier fails on is logged and skipped. */
export async function classifyRecords(
  services: Services,
  makeRows: RowMaker,
  records: PubmedRecord[],
): Promise<PaperRows[]> {
  const rows = new Map<string, PaperRows>();
  for await (const record of iterateCooperatively(records)) {
    try {
      rows.set(record.pmid, makeRows(record));
    } catch (err) {
      services.log.error({ err, pmid: record.pmid }, "Could not classify a record");
    }
  }
  return [...rows.values()];
}

/** Classifies and stores records. Safe to repeat. */
export async function storePapers(
  services: Services,
  makeRows: RowMaker,
  records: PubmedRecord[],
): Promise<void> {
  await storeRows(services, await classifyRecords(services, makeRows, records));
}
