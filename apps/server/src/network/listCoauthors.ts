import type { Coauthor, User } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";

const SUGGESTION_LIMIT = 30;

/** Lists the unfollowed iDs on the user's stored papers, most shared papers first. */
export async function listCoauthors(db: Database, user: User): Promise<Coauthor[]> {
  if (!user.orcidId) return [];
  return queryRows<Coauthor>(
    db,
    sql`
      with own_papers as (
        select pmid from researcher_papers where orcid = ${user.orcidId}
        union
        select pmid from publications where user_id = ${user.id}
      ),
      coauthors as (
        select orcid, count(*)::integer as paper_count, max(pmid) as latest_pmid
        from own_papers join researcher_papers using (pmid)
        where orcid <> ${user.orcidId}
          and orcid not in (select researcher_orcid from follows where user_id = ${user.id})
        group by orcid
        order by paper_count desc, latest_pmid desc, orcid limit ${SUGGESTION_LIMIT}
      )
      select c.orcid, c.paper_count as "sharedPaperCount",
        coalesce(r.institutions, '{}') as institutions,
        coalesce(
          (select author ->> 'name' from papers, jsonb_array_elements(authors) author
           where pmid = c.latest_pmid and author ->> 'orcid' = c.orcid limit 1),
          r.name) as name
      from coauthors c left join researchers r using (orcid)
      order by paper_count desc, latest_pmid desc, c.orcid`,
  );
}
