import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import type { OrcidWork } from "../orcid/orcidClient";
import { fillStoredPmids } from "../orcid/resolveWorkPmids";

/**
 * Links `orcid` to the stored papers among `works`, by PMID or DOI. `works` is the whole record:
 * a paper that it no longer lists is unlinked, unless PubMed's author list has the iD.
 */
export async function linkOrcidWorks(
  db: Database,
  orcid: string,
  works: OrcidWork[],
): Promise<void> {
  const resolvedWorks = await fillStoredPmids(db, works);
  const pmids = sql.param(resolvedWorks.flatMap(({ pmid }) => pmid ?? []));
  const isUnlisted = sql`r.orcid = ${orcid} and r.listed_in_orcid and r.pmid <> all(${pmids})`;

  await db.execute(sql`
    insert into researcher_papers (orcid, pmid, week_start, listed_in_orcid)
    select ${orcid}, pmid, week_start, true from papers where pmid = any(${pmids}) order by pmid
    on conflict (pmid, orcid) do update set listed_in_orcid = true
    where not researcher_papers.listed_in_orcid`);
  await db.execute(sql`
    delete from researcher_papers r using papers p
    where ${isUnlisted} and p.pmid = r.pmid
      and not p.authors @> ${JSON.stringify([{ orcid }])}::jsonb`);
  await db.execute(sql`update researcher_papers r set listed_in_orcid = false where ${isUnlisted}`);
}
