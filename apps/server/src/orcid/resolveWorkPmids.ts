import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import type { CallPriority } from "../outside/callSlots";
import { splitIntoBatches } from "../outside/splitIntoBatches";
import { fetchUnheldPapers } from "../papers/fetchPapers";
import { FETCH_BATCH_SIZE } from "../pubmed/pubmedClient";
import type { Services } from "../services";
import type { OrcidWork } from "./orcidClient";

const DOI_BATCH_SIZE = 50;
/** PubMed interprets these characters even inside quotes. */
const QUERY_SYNTAX = /["“”[\]*]/;

function listUnresolvedDois(works: OrcidWork[]): string[] {
  return [...new Set(works.flatMap(({ doi, pmid }) => (doi && !pmid ? doi : [])))];
}

/** Fills missing PMIDs from stored papers with the same DOI. Makes no PubMed request. */
export async function fillStoredPmids(db: Database, works: OrcidWork[]): Promise<OrcidWork[]> {
  const rows = await queryRows<{ doi: string; pmid: number }>(
    db,
    sql`select distinct on (lower(doi)) lower(doi) as doi, pmid from papers
        where lower(doi) = any(${sql.param(listUnresolvedDois(works))})
        order by lower(doi), removed, is_notice, pmid`,
  );
  const pmidsByDoi = new Map(rows.map(({ doi, pmid }) => [doi, String(pmid)]));
  return works.map((work) => ({
    ...work,
    pmid: work.pmid ?? pmidsByDoi.get(work.doi ?? "") ?? null,
  }));
}

/** Fills missing PMIDs by DOI and stores every work's paper. Throws if a PubMed request fails. */
export async function resolveWorkPmids(
  services: Services,
  works: OrcidWork[],
  priority: CallPriority,
): Promise<OrcidWork[]> {
  const partlyResolved = await fillStoredPmids(services.db, works);
  const pmids = partlyResolved.flatMap(({ pmid }) => pmid ?? []);
  const dois = listUnresolvedDois(partlyResolved).filter((doi) => !QUERY_SYNTAX.test(doi));
  for (const batch of splitIntoBatches(dois, DOI_BATCH_SIZE)) {
    const query = batch.map((doi) => `"${doi}"[aid]`).join(" OR ");
    const result = await services.pubmed.search(query, { priority, limit: FETCH_BATCH_SIZE });
    pmids.push(...result.pmids);
  }
  await fetchUnheldPapers(services, pmids, priority);
  // A search result doesn't say which DOI matched, and can be inexact, so match the stored DOIs.
  return fillStoredPmids(services.db, partlyResolved);
}
