import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { FETCH_BATCH_SIZE, type CallPriority } from "../pubmed/pubmedClient";
import type { Services } from "../services";
import { loadRowMaker } from "./paperRows";
import { storePapers } from "./storePapers";

export function inFetchBatches(pmids: string[]): string[][] {
  return Array.from({ length: Math.ceil(pmids.length / FETCH_BATCH_SIZE) }, (_, index) =>
    pmids.slice(index * FETCH_BATCH_SIZE, (index + 1) * FETCH_BATCH_SIZE),
  );
}

async function unheldNewestFirst(db: Database, pmids: string[]): Promise<string[]> {
  const rows = await queryRows<{ pmid: number }>(
    db,
    sql`select distinct wanted as pmid from unnest(${sql.param(pmids)}::integer[]) wanted
        where not exists (select from papers where pmid = wanted) order by 1 desc`,
  );
  return rows.map((row) => String(row.pmid));
}

/** Fetches, classifies and stores the papers. Gives the PMIDs that PubMed did not send. */
export async function fetchPapers(
  services: Services,
  pmids: string[],
  priority: CallPriority,
): Promise<string[]> {
  if (pmids.length === 0) return [];
  const makeRows = await loadRowMaker(services);
  const unsent: string[] = [];
  for (const batch of inFetchBatches(pmids)) {
    const { records, unreadable, missing } = await services.pubmed.fetchRecords(batch, priority);
    if (unreadable.length > 0) services.log.warn({ pmids: unreadable }, "Could not read records");
    await storePapers(services, makeRows, records);
    unsent.push(...missing);
  }
  return unsent;
}

export async function fetchUnheldPapers(
  services: Services,
  pmids: string[],
  priority: CallPriority,
): Promise<void> {
  await fetchPapers(services, await unheldNewestFirst(services.db, pmids), priority);
}
