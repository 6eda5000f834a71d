import type { Paper, User } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { PUBMED_CALLS } from "../limits/pubmedCalls";
import { spendAllowance } from "../limits/rateLimit";
import { fetchUnheldPapers } from "../papers/fetchPapers";
import { paperJson } from "../papers/paperJson";
import type { PubmedClient } from "../pubmed/pubmedClient";
import type { Services } from "../services";
import type { Reference } from "./parseReference";

const ID_COLUMN = { pmid: sql`p.pmid`, doi: sql`lower(p.doi)`, pmcid: sql`lower(p.pmc_id)` };
const PUBMED_TAG = { doi: "aid", pmcid: "pmc" };

/** A letter and its reply can share a DOI. */
const MAX_RECORDS = 5;

async function selectStoredPapers(db: Database, { kind, ids }: Reference): Promise<Paper[]> {
  const rows = await queryRows<{ paper: Paper }>(
    db,
    sql`with matches as materialized (
          select * from papers p where ${ID_COLUMN[kind]} = any(${sql.param(ids)}))
        select ${paperJson} as paper from matches p order by p.is_notice, p.pmid limit ${MAX_RECORDS}`,
  );
  return rows.map(({ paper }) => paper);
}

async function resolvePmids(pubmed: PubmedClient, { kind, ids }: Reference): Promise<string[]> {
  if (kind === "pmid") return ids;
  const query = ids.map((id) => `"${id}"[${PUBMED_TAG[kind]}]`).join(" OR ");
  return (await pubmed.search(query, { priority: "interactive", limit: MAX_RECORDS })).pmids;
}

/** Returns [] if PubMed has no record for `reference`. Throws if the PubMed request fails. */
export async function findReference(
  services: Services,
  user: User,
  reference: Reference,
): Promise<Paper[]> {
  const stored = await selectStoredPapers(services.db, reference);
  if (stored.length > 0) return stored;
  await spendAllowance(services, PUBMED_CALLS, user.id);
  await fetchUnheldPapers(services, await resolvePmids(services.pubmed, reference), "interactive");
  // PubMed can return inexact matches, so select by `reference.ids` again.
  return selectStoredPapers(services.db, reference);
}
