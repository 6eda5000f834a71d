import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { splitIntoBatches } from "../outside/splitIntoBatches";
import { FETCH_BATCH_SIZE, type CallPriority } from "../pubmed/pubmedClient";
import type { Services } from "../services";
import { loadRowMaker, type PaperRows } from "./paperRows";
import { classifyRecords, storeRows } from "./storePapers";

/** Full-text indexing costs more than classifying, so two connections share each batch. */
const ROWS_PER_WRITE = FETCH_BATCH_SIZE / 2;

/** Rejects only after all `operations` have settled, so that none outlives the caller's lock. */
async function waitForAll(operations: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

async function unheldNewestFirst(db: Database, pmids: string[]): Promise<string[]> {
  const rows = await queryRows<{ pmid: number }>(
    db,
    sql`select distinct wanted as pmid from unnest(${sql.param(pmids)}::integer[]) wanted
        where not exists (select from papers where pmid = wanted) order by 1 desc`,
  );
  return rows.map((row) => String(row.pmid));
}

/**
 * Fetches, classifies and stores the papers, and returns the PMIDs that PubMed did not send.
 * PostgreSQL writes each batch while this process fetches and classifies the next.
 */
export async function fetchPapers(
  services: Services,
  pmids: string[],
  priority: CallPriority,
): Promise<string[]> {
  if (pmids.length === 0) return [];
  const makeRows = await loadRowMaker(services);
  const missingPmids: string[] = [];

  async function fetchRows(batch: string[]): Promise<PaperRows[]> {
    const { records, unreadable, missing } = await services.pubmed.fetchRecords(batch, priority);
    if (unreadable.length > 0) services.log.warn({ pmids: unreadable }, "Could not read records");
    missingPmids.push(...missing);
    return classifyRecords(services, makeRows, records);
  }

  let writes: Promise<void>[] = [];
  for (const batch of splitIntoBatches(pmids, FETCH_BATCH_SIZE)) {
    const pendingRows = fetchRows(batch);
    await waitForAll([pendingRows, ...writes]);
    const rows = await pendingRows;
    writes = splitIntoBatches(rows, ROWS_PER_WRITE).map((part) => storeRows(services, part));
  }
  await waitForAll(writes);
  return missingPmids;
}

export async function fetchUnheldPapers(
  services: Services,
  pmids: string[],
  priority: CallPriority,
): Promise<void> {
  await fetchPapers(services, await unheldNewestFirst(services.db, pmids), priority);
}
