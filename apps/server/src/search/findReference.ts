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
import type { Reference } from "./readReference";

const ID_COLUMN = { pmid: sql`p.pmid`, doi: sql`lower(p.doi)`, pmcid: sql`lower(p.pmc_id)` };
const PUBMED_TAG = { doi: "aid", pmcid: "pmc" };

/** A letter and its reply can share a DOI. */
const MAX_RECORDS = 5;

async function readHeld(db: Database, { kind, ids }: Reference): Promise<Paper[]> {
  const rows = await queryRows<{ paper: Paper }>(
    db,
    sql`with held as materialized (
          select * from papers p where ${ID_COLUMN[kind]} = any(${sql.param(ids)}))
        select ${paperJson} as paper from held p order by p.is_notice, p.pmid limit ${MAX_RECORDS}`,
  );
  return rows.map(({ paper }) => paper);
}

async function askForPmids(pubmed: PubmedClient, { kind, ids }: Reference): Promise<string[]> {
  if (kind === "pmid") return ids;
  const query = ids.map((id) => `"${id}"[${PUBMED_TAG[kind]}]`).join(" OR ");
  return (await pubmed.search(query, { priority: "interactive", limit: MAX_RECORDS })).pmids;
}

/** Empty where PubMed has no such paper. Throws where PubMed can't say. */
export async function findReference(
  services: Services,
  user: User,
  reference: Reference,
): Promise<Paper[]> {
  const held = await readHeld(services.db, reference);
  if (held.length > 0) return held;
  await spendAllowance(services, PUBMED_CALLS, user.id);
  await fetchUnheldPapers(services, await askForPmids(services.pubmed, reference), "interactive");
  // PubMed matches loosely, so only a record that bears the id counts.
  return readHeld(services.db, reference);
}
